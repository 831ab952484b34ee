import { NEVER, skip } from 'rxjs';

import { countRecords } from '@database/queries';
import { startSession, stopSession } from '@database/runningSession';
import { updateRecord } from '@database/writes';
import { observeSyncTriggers } from '@services/sync/syncTriggers';

import {
  createFakeServer,
  type FakeServer,
} from '../../../dev/fakeServer/createFakeServer';
import { waitUntil } from '../../../dev/utils/waitUntil';
import { mockAppState } from '../../support/appState';
import { failNextWrite } from '../../support/database';
import {
  countPendingChanges,
  createSyncedDevice,
  fetchReedLabels,
  relaunchDevice,
  setConnected,
  syncDevices,
  type Device,
} from '../../support/device';
import { buildReedRecord } from '../../support/records';

const EMAIL = 'player@example.com';
const reed = buildReedRecord({ label: 'Original' });

let server: FakeServer;
let phone: Device;
let tablet: Device;
let setAppState: ReturnType<typeof mockAppState>;

beforeEach(async () => {
  setAppState = mockAppState();
  server = await createFakeServer();
  phone = await createSyncedDevice(server, EMAIL, { reeds: [reed] });
  tablet = await createSyncedDevice(server, EMAIL);
});

afterEach(() => server.close());

const editOnPhone = () =>
  updateRecord(phone.database, 'reeds', reed.id, { label: 'Edited' });

const waitForTabletChange = async () => {
  await waitUntil(
    'a change on the tablet',
    async () => !(await fetchReedLabels(tablet)).includes('Original'),
  );
  return fetchReedLabels(tablet);
};

const failPhoneEdit = async () => {
  server.setFault({ status: 500, pathPrefix: '/sync' });
  await editOnPhone();
  await syncDevices(phone);
};

describe('an edit reaches the other device by itself', () => {
  it('shortly after the write', async () => {
    await editOnPhone();

    expect(await waitForTabletChange()).toEqual(['Edited']);
  });

  it('on reconnecting', async () => {
    setConnected(phone, false);
    await editOnPhone();

    setConnected(phone, true);

    expect(await waitForTabletChange()).toEqual(['Edited']);
  });

  it('at the next launch', async () => {
    phone.dispose();
    await editOnPhone();

    await relaunchDevice(phone);

    expect(await waitForTabletChange()).toEqual(['Edited']);
  });

  it('when that device returns to the foreground', async () => {
    setAppState('background');
    await syncDevices(tablet);
    await editOnPhone();
    await syncDevices(phone);

    setAppState('active');

    expect(await waitForTabletChange()).toEqual(['Edited']);
  });
});

describe('a failed sync', () => {
  it('leaves the change queued', async () => {
    await failPhoneEdit();

    expect(await countPendingChanges(phone)).toBe(1);
  });

  it('is repeated by "Sync now"', async () => {
    await failPhoneEdit();
    server.clearFault();

    await phone.sync.syncNow();

    expect(await countPendingChanges(phone)).toBe(0);
  });

  it('is repeated after a delay', async () => {
    await failPhoneEdit();
    const onTrigger = jest.fn();
    jest.useFakeTimers();

    const subscription = observeSyncTriggers(phone, NEVER)
      .pipe(skip(1))
      .subscribe(onTrigger);
    jest.advanceTimersByTime(300_000);
    subscription.unsubscribe();
    jest.useRealTimers();

    expect(onTrigger).toHaveBeenCalledTimes(1);
  });

  it('stores a pulled edit once the disk has space again', async () => {
    setConnected(tablet, false);
    await tablet.sync.requestSync();
    await editOnPhone();
    await syncDevices(phone);
    failNextWrite(tablet.database);

    await syncDevices(tablet, tablet);

    expect(await fetchReedLabels(tablet)).toEqual(['Edited']);
  });
});

describe('a session', () => {
  beforeEach(async () => {
    await startSession(phone.database, reed.id, Date.now());
    await syncDevices(phone, tablet);
  });

  it('stays on its device while it runs', async () => {
    expect(await countRecords(tablet.database, 'sessions')).toBe(0);
  });

  it('is sent once it has ended', async () => {
    await stopSession(phone.database, Date.now());
    await syncDevices(phone, tablet);

    expect(await countRecords(tablet.database, 'sessions')).toBe(1);
  });
});
