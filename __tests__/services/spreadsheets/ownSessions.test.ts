import type { Database } from '@nozbe/watermelondb';

import { countRecords } from '@database/queries';
import { updateRecord } from '@database/writes';

import { createTestDatabase, insertRecords } from '../../support/database';
import { buildInstrument } from '../../support/records';
import {
  buildSessionSheet,
  importText,
  previewText,
} from '../../support/spreadsheets';

const NOW = Date.parse('2027-01-08T09:00Z');
const ROW = '2026-03-14,A,45,4';

let database: Database;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  database = await createTestDatabase();
});

const importRows = (...rows: string[]) =>
  importText(database, buildSessionSheet(...rows));

describe('questions', () => {
  it.each([
    ['no date proves the order', ['03/04/2026,A,45,4']],
    [
      'dates prove both orders',
      ['14/03/2026,A,5,4', '03/14/2026,A,5,4', '03/04/2026,A,5,4'],
    ],
  ])('asks about day and month when %s', async (_case, rows) => {
    expect(await previewText(database, buildSessionSheet(...rows))).toEqual({
      topic: 'dateOrder',
      example: '03/04/2026',
    });
  });

  it('asks whether 1:15 starts with hours or minutes', async () => {
    expect(
      await previewText(database, buildSessionSheet('2026-03-14,A,1:15,4')),
    ).toEqual({ topic: 'clockUnit', example: '1:15' });
  });

  it('reads 1:15 as minutes and seconds beside 45:00', async () => {
    const { records } = await importRows(
      '2026-03-14,A,1:15,4',
      '2026-03-15,A,45:00,4',
    );

    expect(records.sessions).toMatchObject([
      { durationSec: 75 },
      { durationSec: 2700 },
    ]);
  });

  it('asks for the instrument of unknown reeds only', async () => {
    await importRows(ROW);

    expect(
      await previewText(database, buildSessionSheet(ROW, '2026-03-15,B,45,4')),
    ).toEqual({ topic: 'instrument', reedLabels: ['B'] });
  });
});

describe('duplicates', () => {
  it('makes two sessions of two identical rows', async () => {
    await importRows(ROW, ROW);

    expect(await countRecords(database, 'sessions')).toBe(2);
  });

  it('adds only the rows that a sheet has gained', async () => {
    await importRows(ROW, ROW);

    const { newRows } = await importRows('2026-03-14,A,45,2', ROW, ROW, ROW);

    expect(newRows.map(row => row.lineNumber)).toEqual([2, 5]);
  });

  it('recognises a row in another time zone', async () => {
    await importRows('2026-03-14 18:30,A,45,4');
    setTimeZone('Asia/Tokyo');

    expect(
      (await importRows('2026-03-14 18:30,A,45,4')).duplicateRows,
    ).toHaveLength(1);
  });

  it('recognises a session that was rated since', async () => {
    const { records } = await importRows('2026-03-14,A,45,');
    await updateRecord(database, 'sessions', records.sessions[0].id, {
      rating: 5,
    });

    expect((await importRows('2026-03-14,A,45,')).duplicateRows).toHaveLength(
      1,
    );
  });

  it('adds a deleted session again', async () => {
    const { records } = await importRows(ROW);
    await updateRecord(database, 'sessions', records.sessions[0].id, {
      deleted: true,
    });

    expect((await importRows(ROW)).newRows).toHaveLength(1);
  });
});

describe('invalid rows', () => {
  it.each([
    [
      'soon,B,45,4',
      'Date “soon” isn’t a date such as 2026-03-14 or 14 Mar 2026.',
    ],
    ['2027-01-09,B,45,4', 'The date is in the future.'],
    ['2027-01-08 08:30,B,45,4', 'A session can’t end in the future.'],
    ['2026-03-14,,45,4', 'Reed is empty.'],
    [`2026-03-14,${'B'.repeat(31)},45,4`, 'is longer than 30 characters.'],
    ['2026-03-14,B,0,4', 'A session has to end after it starts.'],
    ['2026-03-14,B,1441,4', 'A session can last up to 24 hours.'],
    ['2026-03-14,B,45,7', 'Rating “7” isn’t a whole number from 1 to 5.'],
    ['Total,,45,', 'This is a row of totals.'],
    ['2026-03-14,B,12,5,4', 'more cells than there are column names'],
  ])('reports %s with its line and cause', async (row, cause) => {
    const { invalidRows } = await importRows(ROW, row);

    expect(invalidRows).toEqual([
      { lineNumber: 3, cause: expect.stringContaining(cause) },
    ]);
  });

  it('creates no reed for an invalid row', async () => {
    const { records } = await importRows(ROW, '2026-03-14,B,0,4');

    expect(records.reeds).toMatchObject([{ label: 'A' }]);
  });
});

it('reads a dash as no rating', async () => {
  const { records } = await importRows('2026-03-14,A,45,-');

  expect(records.sessions).toMatchObject([{ rating: null }]);
});

it('ends today’s session without a time no later than now', async () => {
  const { records } = await importRows('2027-01-08,A,45,4');

  expect(records.sessions).toMatchObject([{ endedAt: NOW }]);
});

it('uses the player’s instrument of the reed’s type', async () => {
  const instrument = buildInstrument();
  await insertRecords(database, { instruments: [instrument] });

  const { records } = await importRows(ROW);

  expect(records).toMatchObject({
    instruments: [],
    sessions: [{ instrumentId: instrument.id }],
  });
});

it('writes everything in one batch', async () => {
  const batch = jest.spyOn(database.adapter, 'batch');

  await importRows(ROW, '2026-03-15,B,45,4');

  expect(batch).toHaveBeenCalledTimes(1);
});
