import Papa from 'papaparse';

import { fetchRecords } from '@database/queries';
import { deleteReed } from '@database/reedWrites';
import { saveImportedRecords } from '@database/spreadsheets';
import { markDeleted, updateRecord } from '@database/writes';
import { SHEET_KINDS } from '@domain/csv/columns';
import type { RecordSet } from '@domain/records';

import { createTestDatabase } from '../../support/database';
import {
  buildAdjustment,
  buildInstrument,
  buildMouthpiece,
  buildReedRecord,
  buildSession,
} from '../../support/records';
import { exportText, importText } from '../../support/spreadsheets';

const startedAt = Date.parse('2024-03-14T18:30:05.250Z');
const instrument = buildInstrument();
const mouthpiece = buildMouthpiece({ instrumentId: instrument.id });
const reed = buildReedRecord({ brand: 'Légère', strength: '3,5', box: 'A' });
const session = buildSession({
  reedId: reed.id,
  instrumentId: instrument.id,
  mouthpieceId: mouthpiece.id,
  startedAt,
  durationSec: 750,
  rating: 4,
});

const createJournal = (overrides: RecordSet = {}) =>
  createTestDatabase({
    instruments: [instrument],
    mouthpieces: [mouthpiece],
    reeds: [reed],
    sessions: [session],
    adjustments: [buildAdjustment({ reedId: reed.id, adjustedAt: startedAt })],
    ...overrides,
  });

const exportSessions = async (overrides?: RecordSet) =>
  exportText(await createJournal(overrides), 'sessions');

const importIntoEmptyApp = async (text: string) =>
  (await importText(await createTestDatabase(), text, {})).records;

const parseExport = (text: string) =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data;

describe('export', () => {
  it('starts with the byte-order mark that Excel needs for accents', async () => {
    expect(await exportSessions()).toMatch(/^\ufeffDate,/);
  });

  it('writes a session under readable headers', async () => {
    expect(parseExport(await exportSessions())).toMatchObject([
      {
        Date: '2024-03-14',
        'Time of day': '18:30:05',
        Reed: 'Box A #1',
        Minutes: '12.5',
        Rating: '4',
        Instrument: 'Buffet R13',
        Mouthpiece: 'Vandoren B40',
        Brand: 'Légère',
      },
    ]);
  });

  it('names a deleted mouthpiece', async () => {
    const text = await exportSessions({
      mouthpieces: [markDeleted(mouthpiece)],
    });

    expect(parseExport(text)).toMatchObject([{ Mouthpiece: 'Vandoren B40' }]);
  });

  it('leaves out the running session', async () => {
    const text = await exportSessions({
      sessions: [{ ...session, endedAt: null }],
    });

    expect(parseExport(text)).toEqual([]);
  });
});

describe.each(['=1+1', '+3', '-A', '@home', "'=quoted", '=1\n+2'])(
  'the label %j',
  label => {
    const exportLabel = () => exportSessions({ reeds: [{ ...reed, label }] });

    it('is text in a spreadsheet', async () => {
      expect(parseExport(await exportLabel())).toMatchObject([
        { Reed: `'${label}` },
      ]);
    });

    it('is unchanged after import', async () => {
      const { reeds } = await importIntoEmptyApp(await exportLabel());

      expect(reeds).toMatchObject([{ label }]);
    });
  },
);

describe('import of an export', () => {
  it('keeps notes with commas, quotes and line breaks', async () => {
    const notes = 'Warm, "dark", \n\nthen; "thin"';

    const { sessions } = await importIntoEmptyApp(
      await exportSessions({ sessions: [{ ...session, notes }] }),
    );

    expect(sessions).toMatchObject([{ notes }]);
  });

  it.each(SHEET_KINDS)('adds no %s the second time', async kind => {
    const text = await exportText(await createJournal(), kind);
    const database = await createTestDatabase();

    await importText(database, text);
    const { records } = await importText(database, text);

    expect(Object.values(records).flat()).toEqual([]);
    expect(await fetchRecords(database, kind)).toHaveLength(1);
  });

  it('creates a reed with its id and make from sessions alone', async () => {
    const { reeds } = await importIntoEmptyApp(await exportSessions());

    expect(reeds).toMatchObject([
      { id: reed.id, brand: 'Légère', strength: '3,5', box: 'A' },
    ]);
  });

  it('keeps the day of a session that was played in another time zone', async () => {
    const text = await exportSessions({
      sessions: [{ ...session, localDate: '2024-03-15' }],
    });
    setTimeZone('Pacific/Honolulu');

    const { sessions } = await importIntoEmptyApp(text);

    expect(sessions).toMatchObject([{ localDate: '2024-03-15', startedAt }]);
  });

  it.each([
    ['lasted zero seconds', { durationSec: 0 }],
    ['lasted three days', { durationSec: 3 * 86_400 }],
    [
      'was timed on a clock that is ahead',
      { startedAt: Date.parse('2999-03-14T12:00Z'), localDate: '2999-03-14' },
    ],
  ])('keeps a session that %s', async (_case, fields) => {
    const { sessions } = await importIntoEmptyApp(
      await exportSessions({ sessions: [{ ...session, ...fields }] }),
    );

    expect(sessions).toMatchObject([fields]);
  });

  it('refuses a duration that the server cannot store', async () => {
    const text = (await exportSessions()).replace(',12.5,', ',99999999,');

    const { invalidRows } = await importText(await createTestDatabase(), text);

    expect(invalidRows).toEqual([
      { lineNumber: 2, cause: 'A session can last up to 24 hours.' },
    ]);
  });

  it.each([
    { label: 'Total' },
    { openedOn: '1965-03-14' },
    { openedOn: '2999-03-14' },
    { openedOn: '2024-03-14', retiredOn: '2024-03-13' },
  ])('keeps a reed with %j', async fields => {
    const database = await createJournal({ reeds: [{ ...reed, ...fields }] });

    const { reeds } = await importIntoEmptyApp(
      await exportText(database, 'reeds'),
    );

    expect(reeds).toMatchObject([fields]);
  });

  it('reads the file after Excel has saved it again', async () => {
    const text = Papa.unparse(parseExport(await exportSessions()), {
      delimiter: ';',
    })
      .replace('2024-03-14;18:30:05', '14.03.24;18:30')
      .replace(';12.5;', ';12,5;');

    const { sessions } = await importIntoEmptyApp(text);

    expect(sessions).toMatchObject([
      { id: session.id, localDate: '2024-03-14', startedAt, durationSec: 750 },
    ]);
  });

  it.each([
    ['above', 1],
    ['below', 2],
  ])(
    'adds a row that was copied %s, id included, and given a new date',
    async (_side, lineIndex) => {
      const lines = (await exportSessions()).split('\r\n');
      lines.splice(lineIndex, 0, lines[1].replace('2024-03-14', '2024-03-15'));

      const { records } = await importText(
        await createJournal(),
        lines.join('\n'),
      );

      expect(records.sessions).toMatchObject([
        { reedId: reed.id, startedAt: Date.parse('2024-03-15T18:30:05Z') },
      ]);
    },
  );

  it('keeps an edit made since the export', async () => {
    const database = await createJournal();
    const text = await exportText(database, 'sessions');
    await updateRecord(database, 'sessions', session.id, { rating: 1 });

    await importText(database, text);

    expect(await fetchRecords(database, 'sessions')).toMatchObject([
      { rating: 1 },
    ]);
  });

  it('keeps a record that arrived after the preview', async () => {
    const previewedRecords = await importIntoEmptyApp(await exportSessions());
    const database = await createJournal({
      sessions: [{ ...session, rating: 1 }],
    });

    await saveImportedRecords(database, previewedRecords);

    expect(await fetchRecords(database, 'sessions')).toMatchObject([
      { rating: 1 },
    ]);
  });

  it('restores a deleted reed and its sessions', async () => {
    const database = await createJournal();
    const text = await exportText(database, 'sessions');
    await deleteReed(database, reed.id);

    await importText(database, text);

    expect(await fetchRecords(database, 'sessions')).toMatchObject([
      { id: session.id, reedId: reed.id, mouthpieceId: mouthpiece.id },
    ]);
  });
});
