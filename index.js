// Defines `crypto.getRandomValues`, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { API_URL } from '@env';

import { createNativeServices } from '@services/native/createNativeServices';
import { resolveApiUrl } from '@services/native/resolveApiUrl';

import { App } from './App';
import { name as appName } from './app.json';

const services = createNativeServices(resolveApiUrl(API_URL));

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
