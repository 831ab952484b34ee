import assert from 'node:assert';

import { findRecord } from '@database/queries';
import { updateRecord } from '@database/writes';

import { createUniqueEmail } from '../../../dev/apiClient';
import {
  dropDatabase,
  getDatabaseUrl,
  runQuery,
} from '../../../dev/goServer/postgres';
import {
  startTestServer,
  type TestServer,
} from '../../../dev/goServer/testServer';
import { insertRecords } from '../../support/database';
import {
  countPendingChanges,
  createDevice,
  createSyncedDevice,
  fetchReedLabels,
  relaunchDevice,
  setConnected,
  signIn,
  syncDevices,
  type Device,
} from '../../support/device';
import { forEachKillPoint, killAfterWrites } from '../../support/killDevice';
import { stallNextRequest } from '../../support/network';
import { buildReedRecord } from '../../support/records';

jest.setTimeout(240_000);

const reed = buildReedRecord({ label: 'Before' });

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

/** Backs up the server's database, runs `makeChanges`, then restores the backup. */
const loseServerChanges = async (makeChanges: () => Promise<void>) => {
  const { DATABASE_URL } = server.environment;
  const name = new URL(DATABASE_URL).pathname.slice(1);
  const maintenanceUrl = getDatabaseUrl('postgres');

  await server.kill();
  await runQuery(
    maintenanceUrl,
    `CREATE DATABASE ${name}_backup TEMPLATE ${name}`,
  );
  try {
    await server.start();
    await makeChanges();
  } finally {
    await server.kill();
    await dropDatabase(DATABASE_URL);
    await runQuery(
      maintenanceUrl,
      `ALTER DATABASE ${name}_backup RENAME TO ${name}`,
    );
    await server.start();
  }
};

/** An offline device that has synced changes which the server no longer has. */
const createDeviceAheadOfServer = async (email: string): Promise<Device> => {
  const phone = await createSyncedDevice(server, email, { reeds: [reed] });
  await loseServerChanges(async () => {
    await updateRecord(phone.database, 'reeds', reed.id, { notes: 'Edited' });
    await insertRecords(phone.database, {
      reeds: [buildReedRecord({ label: 'Lost' })],
    });
    await syncDevices(phone);
    setConnected(phone, false);
    await phone.sync.requestSync();
    expect(await countPendingChanges(phone)).toBe(0);
  });
  return phone;
};

describe('after the server is restored from a backup', () => {
  it('a device sends its later version of a record again', async () => {
    const email = createUniqueEmail();
    await syncDevices(await createDeviceAheadOfServer(email));

    const { database } = await createSyncedDevice(server, email);

    expect(await findRecord(database, 'reeds', reed.id)).toMatchObject({
      notes: 'Edited',
    });
  });

  it('a device backs up its journal again to an account that the server lost', async () => {
    const email = createUniqueEmail();
    const phone = await createDevice(server, { reeds: [reed] });
    await loseServerChanges(async () => {
      await signIn(phone, server, email);
      await syncDevices(phone);
    });
    const result = await signIn(phone, server, email);
    assert(result.status === 'ownerConflict' && result.transferJournal);

    await result.transferJournal();
    await syncDevices(phone);

    const tablet = await createSyncedDevice(server, email);
    expect(await fetchReedLabels(tablet)).toEqual(['Before']);
  });

  it('nothing is lost when another device has reused the revisions, wherever the recovery is killed', () =>
    forEachKillPoint(async writeCount => {
      const email = createUniqueEmail();
      const phone = await createDeviceAheadOfServer(email);
      const reeds = ['New 1', 'New 2', 'New 3'].map(label =>
        buildReedRecord({ label }),
      );
      const tablet = await createSyncedDevice(server, email, { reeds });

      const isKilled = await killAfterWrites(phone, writeCount, () =>
        // From the pull of the first page on, it is an ordinary sync.
        Promise.race([
          stallNextRequest('/sync/pull?since=0'),
          syncDevices(phone),
        ]),
      );
      jest.spyOn(globalThis, 'fetch').mockRestore();
      const relaunched = await relaunchDevice(phone);
      await syncDevices(relaunched, tablet);

      const expected = ['Before', 'Lost', 'New 1', 'New 2', 'New 3'];
      expect(await fetchReedLabels(relaunched)).toEqual(expected);
      expect(await fetchReedLabels(tablet)).toEqual(expected);
      return isKilled;
    }));
});
