import { createUniqueEmail } from '../../../dev/apiClient';
import {
  createFakeServer,
  type FakeServer,
} from '../../../dev/fakeServer/createFakeServer';
import {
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
import { buildReedRecord } from '../../support/records';

jest.setTimeout(180_000);

let server: FakeServer;

beforeEach(async () => {
  server = await createFakeServer();
});

afterEach(() => server.close());

const buildJournal = (label: string) => ({
  reeds: [buildReedRecord({ label })],
});

/** Signs in, and agrees to replace another account's journal. */
const switchAccount = async (device: Device, email: string) => {
  const result = await signIn(device, server, email);
  if (result.status === 'ownerConflict') {
    await result.replaceJournal();
  }
};

/** A synced device that makes no more writes of its own. */
const createIdleDevice = async (email: string, label: string) => {
  const device = await createSyncedDevice(server, email, buildJournal(label));
  setConnected(device, false);
  await device.sync.requestSync();
  return device;
};

describe('a kill after any write of the first sign-in and sync', () => {
  it('loses neither the device’s records nor the account’s', () =>
    forEachKillPoint(async writeCount => {
      const email = createUniqueEmail();
      const tablet = await createIdleDevice(email, 'Tablet');
      const phone = await createDevice(server, buildJournal('Phone'));

      const isKilled = await killAfterWrites(phone, writeCount, async () => {
        await signIn(phone, server, email);
        await syncDevices(phone);
      });
      const relaunched = await relaunchDevice(phone);
      await signIn(relaunched, server, email);
      await syncDevices(relaunched, tablet);

      expect(await fetchReedLabels(relaunched)).toEqual(['Phone', 'Tablet']);
      expect(await fetchReedLabels(tablet)).toEqual(['Phone', 'Tablet']);
      return isKilled;
    }));
});

describe.each([
  {
    name: 'a sign-out',
    operation: (device: Device) => device.account.signOut(),
    ownLabels: ['Own'],
  },
  {
    name: 'an account deletion',
    operation: (device: Device) => device.account.deleteAccount(),
    ownLabels: [],
  },
  { name: 'an account switch', operation: switchAccount, ownLabels: ['Own'] },
])('a kill after any write of $name', ({ operation, ownLabels }) => {
  it.each([
    { nextAccount: 'own', expected: ownLabels },
    { nextAccount: 'other', expected: ['Other'] },
  ] as const)(
    'gives the $nextAccount account exactly its records',
    ({ nextAccount, expected }) =>
      forEachKillPoint(async writeCount => {
        const emails = { own: createUniqueEmail(), other: createUniqueEmail() };
        const device = await createIdleDevice(emails.own, 'Own');
        await createIdleDevice(emails.other, 'Other');

        const isKilled = await killAfterWrites(device, writeCount, () =>
          operation(device, emails.other),
        );
        const relaunched = await relaunchDevice(device);
        await syncDevices(relaunched);
        await switchAccount(relaunched, emails[nextAccount]);
        await syncDevices(relaunched);

        expect(await fetchReedLabels(relaunched)).toEqual(expected);
        return isKilled;
      }),
  );
});

describe('a kill while a sign-out erases the audio', () => {
  it('lets the next launch finish the sign-out', async () => {
    const device = await createIdleDevice(createUniqueEmail(), 'Own');
    await new Promise<void>(resolve => {
      device.account.addEraseHandler(() => new Promise(() => resolve()));
      device.account.signOut();
    });

    const { store } = await relaunchDevice(device);

    expect(store.getState()).toMatchObject({
      account: { owner: null, profile: null },
      preferences: { hasCompletedWelcome: false },
    });
  });
});
