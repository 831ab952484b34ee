import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage, TokenStorage } from '@services/types';

const KEYCHAIN_ENTRY = { service: 'app.reedwell.tokens' };
const KEYCHAIN_USERNAME = 'tokens';

/**
 * The iOS keychain outlives the app's other data. An entry without this marker
 * belongs to an earlier installation.
 */
const INSTALLATION_MARKER_KEY = 'keychainInstallationMarker';

const clearTokens = async (): Promise<void> => {
  await resetGenericPassword(KEYCHAIN_ENTRY);
};

export const createNativeTokenStorage = (
  keyValueStorage: KeyValueStorage,
): TokenStorage => ({
  readTokens: async () => {
    if ((await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await clearTokens();
      return null;
    }
    const credentials = await getGenericPassword(KEYCHAIN_ENTRY);
    return credentials ? credentials.password : null;
  },
  writeTokens: async serializedTokens => {
    await setGenericPassword(KEYCHAIN_USERNAME, serializedTokens, {
      ...KEYCHAIN_ENTRY,
      // Readable while the phone is locked, and never restored to another one.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  clearTokens,
});
