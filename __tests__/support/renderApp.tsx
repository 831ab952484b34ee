import { createNavigationContainerRef } from '@react-navigation/native';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { RootStackParamList, TabParamList } from '@/types/navigation';
import { RuntimeProvider } from '@components/RuntimeProvider';
import { updateSettings } from '@database/settings';
import type { RecordSet, Settings } from '@domain/records';
import { RootNavigator } from '@navigation/RootNavigator';
import type { Runtime } from '@services/runtime';
import { preferencesChanged, type Preferences } from '@store/preferencesSlice';

import { createTestRuntime } from './runtime';
import { createTestServices } from './services';

type Route = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

type Location = {
  tab?: keyof TabParamList;
  /** A screen to open above the tabs. */
  route?: Route;
};

type AppOptions = Location & {
  records?: RecordSet;
  settings?: Partial<Settings>;
  preferences?: Partial<Preferences>;
  services?: ReturnType<typeof createTestServices>;
};

/** Renders the screens on a runtime that already exists. */
export const renderScreens = async (
  runtime: Runtime,
  { tab, route }: Location = {},
) => {
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const tabsRoute = { name: 'Tabs', params: tab && { screen: tab } };

  await renderAsync(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeProvider runtime={runtime}>
          <RootNavigator
            ref={navigation}
            initialState={{ routes: route ? [tabsRoute, route] : [tabsRoute] }}
          />
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  return navigation;
};

/** Renders the whole app on SQLite, past Welcome unless `preferences` say otherwise. */
export const renderApp = async ({
  records,
  settings,
  preferences,
  services = createTestServices(),
  ...location
}: AppOptions = {}) => {
  const runtime = await createTestRuntime(services, records);
  runtime.store.dispatch(
    preferencesChanged({ hasCompletedWelcome: true, ...preferences }),
  );
  if (settings) {
    await updateSettings(runtime.database, settings);
  }
  const navigation = await renderScreens(runtime, location);
  return { ...runtime, services, navigation };
};

/** Waits for a button with the accessible `name`, and presses it. */
export const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

/** Waits for the text field with `label`, and replaces its text. */
export const fillField = async (label: string | RegExp, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);
