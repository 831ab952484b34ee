import { createNativeTokenStorage } from '@services/native/tokenStorage';

import { createMemoryStorage } from '../../support/services';

const mockEntries = new Map();
let mockWriteError: Error | null;

jest.mock('react-native-keychain/lib/commonjs/NativeKeychainManager', () => ({
  getGenericPasswordForOptions: async (options: { service: string }) =>
    mockEntries.get(options.service) ?? false,
  setGenericPasswordForOptions: async (
    options: { service: string },
    username: string,
    password: string,
  ) => {
    if (mockWriteError) {
      throw mockWriteError;
    }
    mockEntries.set(options.service, { ...options, username, password });
    return { service: options.service, storage: 'keychain' };
  },
  resetGenericPasswordForOptions: async (options: { service: string }) => {
    mockEntries.delete(options.service);
    return true;
  },
}));

/** Each call has empty app data and the same keychain, like a reinstallation. */
const createInstallation = () =>
  createNativeTokenStorage(createMemoryStorage());

beforeEach(() => {
  mockEntries.clear();
  mockWriteError = null;
});

test('reads the tokens that it wrote', async () => {
  const storage = createInstallation();

  await storage.writeTokens('tokens');

  expect(await storage.readTokens()).toBe('tokens');
});

test('reads null after the tokens are cleared', async () => {
  const storage = createInstallation();
  await storage.writeTokens('tokens');

  await storage.clearTokens();

  expect(await storage.readTokens()).toBeNull();
});

test('discards the tokens of an earlier installation', async () => {
  await createInstallation().writeTokens('tokens');

  expect(await createInstallation().readTokens()).toBeNull();
  expect(mockEntries.size).toBe(0);
});

test('keeps the tokens on this device, readable while it is locked', async () => {
  await createInstallation().writeTokens('tokens');

  expect([...mockEntries.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
});

test('rejects when the keystore refuses a write', async () => {
  mockWriteError = Object.assign(new Error('Could not access Keystore'), {
    code: 'E_STORAGE_ACCESS_ERROR',
  });

  await expect(createInstallation().writeTokens('tokens')).rejects.toBe(
    mockWriteError,
  );
});
