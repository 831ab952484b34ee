import type { Services } from '@services/types';

import { createBrowserAudioDevices } from './services/audio/createBrowserAudioDevices';
import { BrowserDatePicker } from './services/BrowserDatePicker';
import { createBrowserConnectivity } from './services/connectivity';
import { createBrowserDatabaseAdapter } from './services/databaseAdapter';
import { createBrowserDocumentPicker } from './services/documentPicker';
import { createBrowserHaptics } from './services/haptics';
import { createBrowserKeyValueStorage } from './services/keyValueStorage';
import { createBrowserNotifications } from './services/notifications';
import { createBrowserSharing } from './services/sharing';
import { createBrowserSystemControls } from './services/systemControls';
import { createBrowserTokenStorage } from './services/tokenStorage';

export const createBrowserServices = (): Services => ({
  // Vite proxies this path to the server.
  apiUrl: `${window.location.origin}/api`,
  createDatabaseAdapter: createBrowserDatabaseAdapter,
  keyValueStorage: createBrowserKeyValueStorage(),
  tokenStorage: createBrowserTokenStorage(),
  connectivity: createBrowserConnectivity(),
  audio: createBrowserAudioDevices(),
  haptics: createBrowserHaptics(),
  DatePicker: BrowserDatePicker,
  notifications: createBrowserNotifications(),
  system: createBrowserSystemControls(),
  sharing: createBrowserSharing(),
  documentPicker: createBrowserDocumentPicker(),
});
