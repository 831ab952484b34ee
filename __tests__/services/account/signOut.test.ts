import { hasAnyRecord } from '@database/allRecords';
import { startSession } from '@database/runningSession';
import { storeDraft } from '@services/audio/draftStorage';

import { createApiClient } from '../../../dev/apiClient';
import {
  createFakeServer,
  type FakeServer,
} from '../../../dev/fakeServer/createFakeServer';
import { waitUntil } from '../../../dev/utils/waitUntil';
import { failNextWrite, insertRecords } from '../../support/database';
import {
  createSyncedDevice,
  fetchReedLabels,
  setConnected,
  signIn,
  syncDevices,
  type Device,
} from '../../support/device';
import { addLocalFile } from '../../support/mediaDevices';
import { interceptNextRequest, stallNextRequest } from '../../support/network';
import {
  buildRecording,
  buildReedRecord,
  buildSession,
} from '../../support/records';

const EMAIL = 'player@example.com';
const reed = buildReedRecord({ label: 'Synced' });
const session = buildSession({ reedId: reed.id });
const recording = buildRecording({ reedId: reed.id, sessionId: session.id });

let server: FakeServer;
let device: Device;

beforeEach(async () => {
  server = await createFakeServer();
  device = await createSyncedDevice(server, EMAIL, {
    reeds: [reed],
    sessions: [session],
  });
});

afterEach(() => server.close());

describe('signing out with everything backed up', () => {
  it('removes the journal and the tokens from the device', async () => {
    await device.account.signOut();

    expect(await hasAnyRecord(device.database)).toBe(false);
    expect(await device.services.tokenStorage.readTokens()).toBeNull();
  });

  it('does not wait for audio that only another device can upload', async () => {
    await createSyncedDevice(server, EMAIL, { recordings: [recording] });
    await syncDevices(device);

    expect(await device.account.signOut()).toEqual({ status: 'signedOut' });
  });

  it('lets other features erase their data', async () => {
    const eraseAudio = jest.fn().mockResolvedValue(undefined);
    device.account.addEraseHandler(eraseAudio);

    await device.account.signOut();

    expect(eraseAudio).toHaveBeenCalledTimes(1);
  });

  it('revokes the tokens on the server', async () => {
    const client = createApiClient(server.url, device.auth.getAccessToken());
    const getStatus = async () =>
      (await client.sendRequest('GET', '/profile')).status;

    await device.account.signOut();
    await waitUntil('the revocation', async () => (await getStatus()) !== 200);

    expect(await getStatus()).toBe(401);
  });

  it('restores everything at the next sign-in', async () => {
    await device.account.signOut();

    await signIn(device, server, EMAIL);
    await syncDevices(device);

    expect(await fetchReedLabels(device)).toEqual(['Synced']);
  });

  it('does not wait for a sync that gets no response', async () => {
    await Promise.race([stallNextRequest('/sync/pull'), syncDevices(device)]);

    expect(await device.account.signOut()).toEqual({ status: 'signedOut' });
  });

  it('keeps nothing of a page that arrives meanwhile', async () => {
    setConnected(device, false);
    const tablet = await createSyncedDevice(server, EMAIL, {
      reeds: [buildReedRecord()],
    });
    tablet.dispose();
    await tablet.sync.requestSync();

    await new Promise(resolve => {
      interceptNextRequest('/sync/pull', async sendRequest => {
        const body = await (await sendRequest()).text();
        resolve(device.account.signOut());
        return new Response(body);
      });
      setConnected(device, true);
    });
    await syncDevices(device);

    expect(await hasAnyRecord(device.database)).toBe(false);
  });

  it('stays signed in with the journal when the removal fails', async () => {
    setConnected(device, false);
    await device.sync.requestSync();
    failNextWrite(device.database);

    await expect(device.account.signOut()).rejects.toThrow();
    await syncDevices(device);

    expect(await fetchReedLabels(device)).toEqual(['Synced']);
    expect(device.store.getState().account.profile).not.toBeNull();
  });
});

describe('signing out with something not backed up', () => {
  it('keeps the journal, and counts the unsynced changes', async () => {
    setConnected(device, false);
    await insertRecords(device.database, {
      reeds: [buildReedRecord({ label: 'Unsynced' })],
    });

    const result = await device.account.signOut();

    expect(result).toMatchObject({
      status: 'notBackedUp',
      pending: { changeCount: 1 },
    });
    expect(await fetchReedLabels(device)).toEqual(['Synced', 'Unsynced']);
  });

  it('counts a recording whose audio is not uploaded', async () => {
    await insertRecords(device.database, { recordings: [recording] });
    await syncDevices(device);
    setConnected(device, false);
    await addLocalFile(device, recording);

    expect(await device.account.signOut()).toMatchObject({
      pending: { changeCount: 0, recordingCount: 1 },
    });
  });

  it('counts a recording that is not saved yet', async () => {
    await storeDraft(device.services.keyValueStorage, recording);

    expect(await device.account.signOut()).toMatchObject({
      status: 'notBackedUp',
      pending: { changeCount: 0, recordingCount: 1 },
    });
  });

  it('reports a running session', async () => {
    await startSession(device.database, reed.id, Date.now());
    await syncDevices(device);

    expect(await device.account.signOut()).toMatchObject({
      pending: { changeCount: 0, hasRunningSession: true },
    });
  });

  it('discards only the unsynced changes when forced', async () => {
    setConnected(device, false);
    await device.sync.requestSync();
    await insertRecords(device.database, {
      reeds: [buildReedRecord({ label: 'Unsynced' })],
    });

    await device.account.forceSignOut();
    await signIn(device, server, EMAIL);
    await syncDevices(device);

    expect(await fetchReedLabels(device)).toEqual(['Synced']);
  });
});

describe('deleting the account', () => {
  it('removes the journal from the device and the server', async () => {
    await device.account.deleteAccount();

    expect(await hasAnyRecord(device.database)).toBe(false);
    expect(
      await fetchReedLabels(await createSyncedDevice(server, EMAIL)),
    ).toEqual([]);
  });

  it('keeps the journal unless the server confirms', async () => {
    server.setFault({ status: 503, pathPrefix: '/account' });

    await expect(device.account.deleteAccount()).rejects.toThrow();

    expect(await fetchReedLabels(device)).toEqual(['Synced']);
  });
});
