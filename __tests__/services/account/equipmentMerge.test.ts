import { fetchEquipment } from '@database/equipment';
import { findRecord } from '@database/queries';
import type { Instrument, Mouthpiece } from '@domain/records';

import {
  createFakeServer,
  type FakeServer,
} from '../../../dev/fakeServer/createFakeServer';
import { insertRecords } from '../../support/database';
import {
  createDevice,
  createSyncedDevice,
  signIn,
  syncDevices,
} from '../../support/device';
import {
  buildInstrument,
  buildMouthpiece,
  buildReedRecord,
  buildSession,
} from '../../support/records';

const EMAIL = 'player@example.com';
const accountInstrument = buildInstrument({ name: 'Clarinet' });
const accountMouthpiece = buildMouthpiece({
  name: 'B40',
  instrumentId: accountInstrument.id,
});

let server: FakeServer;

beforeEach(async () => {
  server = await createFakeServer();
});

afterEach(() => server.close());

/** Signs in a phone with its own equipment. Returns the other device's database. */
const joinAccount = async (
  instrumentFields: Partial<Instrument> = {},
  mouthpieceFields: Partial<Mouthpiece> = {},
) => {
  const tablet = await createSyncedDevice(server, EMAIL, {
    instruments: [accountInstrument],
    mouthpieces: [accountMouthpiece],
  });
  const instrument = buildInstrument({ name: 'clarinet', ...instrumentFields });
  const instrumentId = instrument.id;
  const mouthpiece = buildMouthpiece({
    name: 'B40',
    instrumentId,
    ...mouthpieceFields,
  });
  const reed = buildReedRecord({ instrumentId });
  const session = buildSession({
    reedId: reed.id,
    instrumentId,
    mouthpieceId: mouthpiece.id,
  });
  const phone = await createDevice(server);
  await insertRecords(phone.database, {
    instruments: [instrument],
    mouthpieces: [mouthpiece],
    reeds: [reed],
    sessions: [session],
  });

  await signIn(phone, server, EMAIL);
  await syncDevices(phone, tablet);
  return { database: tablet.database, reed, session };
};

it('keeps one copy of equipment that the account already has', async () => {
  const { database } = await joinAccount();

  expect(await fetchEquipment(database)).toMatchObject({
    instruments: [{ id: accountInstrument.id }],
    mouthpieces: [{ id: accountMouthpiece.id }],
  });
});

it('moves a session to the account’s equipment', async () => {
  const { database, session } = await joinAccount();

  expect(await findRecord(database, 'sessions', session.id)).toMatchObject({
    instrumentId: accountInstrument.id,
    mouthpieceId: accountMouthpiece.id,
  });
});

it('moves an assigned reed to the account’s instrument', async () => {
  const { database, reed } = await joinAccount();

  expect(await findRecord(database, 'reeds', reed.id)).toMatchObject({
    instrumentId: accountInstrument.id,
  });
});

it('moves a new mouthpiece to the account’s instrument', async () => {
  const { database } = await joinAccount({}, { name: 'BD5' });

  expect((await fetchEquipment(database)).mouthpieces).toMatchObject([
    { name: 'B40' },
    { name: 'BD5', instrumentId: accountInstrument.id },
  ]);
});

it.each<Partial<Instrument>>([{ name: 'Bass clarinet' }, { type: 'other' }])(
  'keeps a different instrument: %j',
  async fields => {
    const { database } = await joinAccount(fields);

    expect((await fetchEquipment(database)).instruments).toHaveLength(2);
  },
);
