import { fetchDefaultSetup } from '@database/defaultSetup';
import type { Mouthpiece, RecordSet } from '@domain/records';

import { createTestDatabase } from '../support/database';
import {
  buildInstrument,
  buildMouthpiece,
  buildReedRecord,
  buildSession,
} from '../support/records';

const reed = buildReedRecord({ instrument: 'clarinet' });
const bass = buildInstrument({ name: 'Bass', type: 'clarinet' });
const soprano = buildInstrument({ name: 'Soprano', type: 'clarinet' });
const saxophone = buildInstrument({ type: 'tenor_sax' });
const bassMouthpiece = buildMouthpiece({ instrumentId: bass.id });
const sopranoMouthpiece = buildMouthpiece({ instrumentId: soprano.id });
const saxophoneMouthpiece = buildMouthpiece({ instrumentId: saxophone.id });

const buildSessionOn = ({ id, instrumentId }: Mouthpiece, date: string) =>
  buildSession({
    reedId: reed.id,
    instrumentId,
    mouthpieceId: id,
    startedAt: Date.parse(date),
  });

const createJournal = (overrides: RecordSet = {}) =>
  createTestDatabase({
    reeds: [reed],
    instruments: [bass, soprano, saxophone],
    mouthpieces: [bassMouthpiece, sopranoMouthpiece, saxophoneMouthpiece],
    sessions: [
      buildSessionOn(bassMouthpiece, '2027-01-01'),
      buildSessionOn(sopranoMouthpiece, '2027-01-02'),
      buildSessionOn(saxophoneMouthpiece, '2027-01-03'),
    ],
    ...overrides,
  });

it('returns the setup last used with the reed’s instrument type', async () => {
  const database = await createJournal();

  expect(await fetchDefaultSetup(database, reed)).toMatchObject({
    instrumentId: soprano.id,
    mouthpieceId: sopranoMouthpiece.id,
  });
});

it('prefers the instrument that the reed is assigned to', async () => {
  const database = await createJournal();

  expect(
    await fetchDefaultSetup(database, { ...reed, instrumentId: bass.id }),
  ).toMatchObject({ instrumentId: bass.id, mouthpieceId: bassMouthpiece.id });
});

it('skips a deleted instrument', async () => {
  const database = await createJournal({
    instruments: [bass, { ...soprano, deleted: true }],
  });

  expect((await fetchDefaultSetup(database, reed)).instrumentId).toBe(bass.id);
});

it('skips a deleted mouthpiece', async () => {
  const database = await createJournal({
    mouthpieces: [{ ...sopranoMouthpiece, deleted: true }],
  });

  expect((await fetchDefaultSetup(database, reed)).mouthpieceId).toBeNull();
});
