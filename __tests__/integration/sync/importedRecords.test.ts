import { countRecords } from '@database/queries';
import { SHEET_KINDS } from '@domain/csv/columns';
import { MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from '@domain/limits';

import { createUniqueEmail } from '../../../dev/apiClient';
import { createSyncedDevice, syncDevices } from '../../support/device';
import {
  buildAdjustment,
  buildInstrument,
  buildReedRecord,
  buildSession,
} from '../../support/records';
import { exportText, importText } from '../../support/spreadsheets';
import { getSharedServer } from '../support/sharedServer';

const server = getSharedServer();

/** Imports `sheets` into a new account, and counts what a second device restores. */
const importAndRestore = async (sheets: string[]) => {
  const email = createUniqueEmail();
  const phone = await createSyncedDevice(server, email);
  for (const sheet of sheets) {
    await importText(phone.database, sheet);
  }
  await syncDevices(phone);

  const { database } = await createSyncedDevice(server, email);
  return {
    rejected: phone.store.getState().backup.rejectedCount,
    reeds: await countRecords(database, 'reeds'),
    sessions: await countRecords(database, 'sessions'),
    adjustments: await countRecords(database, 'adjustments'),
    instruments: await countRecords(database, 'instruments'),
    mouthpieces: await countRecords(database, 'mouthpieces'),
  };
};

it('backs up every record imported from a player’s own sheets', async () => {
  const label = '🎷'.repeat(MAX_LABEL_LENGTH);
  const notes = '🎷'.repeat(MAX_NOTES_LENGTH);

  const counts = await importAndRestore([
    `Reed,Opened,Retired,Reason\n${label},14 Mar 1965,yes,Tip\u0000 split`,
    `ID,Date,Reed,Minutes,Instrument,Mouthpiece,Notes\n7,2024-03-14,A,0.33,Alto,C*,${notes}`,
    `Date,Reed,Work done\n14 Mar 1965,${label},Balanced the rails`,
  ]);

  expect(counts).toEqual({
    rejected: 0,
    reeds: 2,
    sessions: 1,
    adjustments: 1,
    instruments: 1,
    mouthpieces: 1,
  });
});

it('backs up an imported export whose ids another account also holds', async () => {
  const instrument = buildInstrument();
  const reed = buildReedRecord();
  const { database } = await createSyncedDevice(server, createUniqueEmail(), {
    instruments: [instrument],
    reeds: [reed],
    sessions: [
      buildSession({
        reedId: reed.id,
        instrumentId: instrument.id,
        durationSec: 3 * 86_400,
      }),
    ],
    adjustments: [buildAdjustment({ reedId: reed.id })],
  });

  const counts = await importAndRestore(
    await Promise.all(SHEET_KINDS.map(kind => exportText(database, kind))),
  );

  expect(counts).toEqual({
    rejected: 0,
    reeds: 1,
    sessions: 1,
    adjustments: 1,
    instruments: 1,
    mouthpieces: 0,
  });
});
