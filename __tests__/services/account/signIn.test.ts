import assert from 'node:assert';

import { fetchSettings, updateSettings } from '@database/settings';

import {
  createFakeServer,
  type FakeServer,
} from '../../../dev/fakeServer/createFakeServer';
import { insertRecords } from '../../support/database';
import {
  createDevice,
  createSyncedDevice,
  fetchReedLabels,
  relaunchDevice,
  signIn,
  syncDevices,
} from '../../support/device';
import { buildReedRecord } from '../../support/records';

const EMAIL = 'player@example.com';
const OTHER_EMAIL = 'other@example.com';

let server: FakeServer;

beforeEach(async () => {
  server = await createFakeServer();
});

afterEach(() => server.close());

describe('the first sign-in', () => {
  it('takes the account’s settings over later ones on the device', async () => {
    const tablet = await createSyncedDevice(server, EMAIL);
    await updateSettings(tablet.database, { accent: 'teal' });
    await syncDevices(tablet);
    const phone = await createDevice(server);
    await updateSettings(phone.database, { accent: 'purple' });

    await signIn(phone, server, EMAIL);
    await syncDevices(phone);

    expect(await fetchSettings(phone.database)).toMatchObject({
      accent: 'teal',
    });
  });

  it('backs up the device’s settings when the account has none', async () => {
    const phone = await createDevice(server);
    await updateSettings(phone.database, { accent: 'purple' });
    await signIn(phone, server, EMAIL);
    await syncDevices(phone);

    const tablet = await createSyncedDevice(server, EMAIL);

    expect(await fetchSettings(tablet.database)).toMatchObject({
      accent: 'purple',
    });
  });

  it('is needed again after a reinstall that kept the keystore', async () => {
    const { services } = await createSyncedDevice(server, EMAIL);
    const reinstalled = await createDevice(server);
    reinstalled.services.tokenStorage = services.tokenStorage;

    const { store } = await relaunchDevice(reinstalled);

    expect(store.getState().account).toEqual({ owner: null, profile: null });
  });
});

describe('signing in after the refresh token was refused', () => {
  const createRefusedDevice = async () => {
    const device = await createSyncedDevice(server, EMAIL, {
      reeds: [buildReedRecord({ label: 'Synced' })],
    });
    server.endAuthSessions();
    await syncDevices(device);
    await insertRecords(device.database, {
      reeds: [buildReedRecord({ label: 'Unsynced' })],
    });
    return device;
  };

  it('backs up the waiting changes for the same account', async () => {
    const device = await createRefusedDevice();

    await signIn(device, server, EMAIL);
    await syncDevices(device);

    expect(
      await fetchReedLabels(await createSyncedDevice(server, EMAIL)),
    ).toEqual(['Synced', 'Unsynced']);
  });

  it('asks first for another account, and says what would be lost', async () => {
    const device = await createRefusedDevice();

    expect(await signIn(device, server, OTHER_EMAIL)).toMatchObject({
      status: 'ownerConflict',
      owner: { email: EMAIL },
      pending: { changeCount: 1 },
    });
  });

  it('offers no transfer of the journal to another email address', async () => {
    const device = await createRefusedDevice();

    expect(await signIn(device, server, OTHER_EMAIL)).toMatchObject({
      transferJournal: null,
    });
  });

  it('keeps the journal out of the other account until the player answers', async () => {
    const device = await createRefusedDevice();
    await signIn(device, server, OTHER_EMAIL);

    const relaunched = await relaunchDevice(device);
    await syncDevices(relaunched);

    expect(await fetchReedLabels(relaunched)).toEqual(['Synced', 'Unsynced']);
    expect(
      await fetchReedLabels(await createSyncedDevice(server, OTHER_EMAIL)),
    ).toEqual([]);
  });

  it('replaces the journal with the other account’s when confirmed', async () => {
    const device = await createRefusedDevice();
    await createSyncedDevice(server, OTHER_EMAIL, {
      reeds: [buildReedRecord({ label: 'Other' })],
    });
    const result = await signIn(device, server, OTHER_EMAIL);
    assert(result.status === 'ownerConflict');

    await result.replaceJournal();
    await syncDevices(device);

    expect(await fetchReedLabels(device)).toEqual(['Other']);
  });
});
