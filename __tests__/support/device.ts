import { v4 as createUuid } from 'uuid';

import { fetchRecords } from '@database/queries';
import { fetchUnsyncedRecords } from '@database/unsyncedRecords';
import type { RecordSet } from '@domain/records';
import { preferencesChanged } from '@store/preferencesSlice';

import type { ServerHandle } from '../../dev/apiClient';

import { createSqliteFactory } from './database';
import { createTestRuntime } from './runtime';
import { createTestServices } from './services';

type TestServices = ReturnType<typeof createTestServices>;

afterEach(() => {
  jest.spyOn(globalThis, 'fetch').mockRestore();
  jest.spyOn(Date, 'now').mockRestore();
});

const launchDevice = async (services: TestServices, records?: RecordSet) => ({
  ...(await createTestRuntime(services, records)),
  services,
});

export type Device = Awaited<ReturnType<typeof launchDevice>>;

/** A fresh install: the whole runtime, on a database that outlives it. */
export const createDevice = (server: ServerHandle, records?: RecordSet) =>
  launchDevice(
    {
      ...createTestServices(),
      apiUrl: server.url,
      createDatabaseAdapter: createSqliteFactory(
        `file:${createUuid()}?mode=memory&cache=shared`,
      ),
    },
    records,
  );

/** Launches the app again, with only what `device` had stored. */
export const relaunchDevice = (device: Device) => {
  device.dispose();
  return launchDevice(device.services);
};

export const setConnected = (
  { services }: { services: Pick<TestServices, 'connectivity'> },
  isConnected: boolean,
) => services.connectivity.setConnection({ isConnected, isWifi: isConnected });

export const signIn = async (
  { account }: Pick<Device, 'account'>,
  server: ServerHandle,
  email: string,
) => {
  await account.requestLoginCode(email);
  return account.signIn(email, await server.takeLoginCode(email));
};

/** A device that has signed in with `records`, and has finished syncing. */
export const createSyncedDevice = async (
  server: ServerHandle,
  email: string,
  records: RecordSet = {},
) => {
  const device = await createDevice(server, records);
  await signIn(device, server, email);
  device.store.dispatch(preferencesChanged({ hasCompletedWelcome: true }));
  await device.sync.requestSync();
  return device;
};

/** Connects and syncs each of `devices`, in order. */
export const syncDevices = async (...devices: Device[]) => {
  for (const device of devices) {
    setConnected(device, true);
    await device.sync.requestSync();
  }
};

export const fetchReedLabels = async ({ database }: Pick<Device, 'database'>) =>
  (await fetchRecords(database, 'reeds')).map(reed => reed.label).sort();

export const countPendingChanges = async ({ database }: Device) =>
  (await fetchUnsyncedRecords(database)).length;
