import type { ReactElement } from 'react';

import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Notice } from '@components/Notice';

import { OFFLINE_MESSAGE } from './messages';

export const OfflineNotice = (): ReactElement => (
  <Notice icon={WifiOff} message={OFFLINE_MESSAGE} />
);
