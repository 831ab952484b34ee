import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '@services/types';

import { createNativeAudioDevices } from './audio/createNativeAudioDevices';
import { createNativeConnectivity } from './connectivity';
import { createNativeDatabaseAdapter } from './databaseAdapter';
import { createNativeDocumentPicker } from './documentPicker';
import { createNativeHaptics } from './haptics';
import { NativeDatePicker } from './NativeDatePicker';
import { createNativeNotifications } from './notifications';
import { createNativeSharing } from './sharing';
import { createNativeSystemControls } from './systemControls';
import { createNativeTokenStorage } from './tokenStorage';

export const createNativeServices = (apiUrl: string): Services => {
  const keyValueStorage = createAsyncStorage('preferences');

  return {
    apiUrl,
    createDatabaseAdapter: createNativeDatabaseAdapter,
    keyValueStorage,
    tokenStorage: createNativeTokenStorage(keyValueStorage),
    connectivity: createNativeConnectivity(),
    audio: createNativeAudioDevices(),
    haptics: createNativeHaptics(),
    DatePicker: NativeDatePicker,
    notifications: createNativeNotifications(),
    system: createNativeSystemControls(),
    sharing: createNativeSharing(),
    documentPicker: createNativeDocumentPicker(),
  };
};
