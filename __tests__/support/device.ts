import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { fetchRecords } from '@database/queries';
import { fetchPendingBackup } from '@database/unsyncedRecords';
import type { RecordSet } from '@domain/records';
import { createRuntime } from '@services/runtime';

import type { ServerHandle } from '../../dev/apiClient';

import { createSqliteFactory, insertRecords } from './database';
import { createTestServices } from './services';

type TestServices = ReturnType<typeof createTestServices>;

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
  jest.spyOn(globalThis, 'fetch').mockRestore();
  jest.spyOn(Date, 'now').mockRestore();
});

const launchDevice = async (services: TestServices) => {
  const runtime = await createRuntime(services);
  cleanups.push(runtime.dispose);
  return { ...runtime, services };
};

export type Device = Awaited<ReturnType<typeof launchDevice>>;

/** A fresh install: the app's whole runtime on its own SQLite file. */
export const createDevice = async (
  server: ServerHandle,
  records: RecordSet = {},
) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'reedwell-device-'));
  cleanups.push(() => rmSync(directory, { recursive: true }));
  const device = await launchDevice({
    ...createTestServices(),
    apiUrl: server.url,
    createDatabaseAdapter: createSqliteFactory(
      path.join(directory, 'journal.db'),
    ),
  });
  await insertRecords(device.database, records);
  return device;
};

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
  (await fetchPendingBackup(database)).changeCount;
