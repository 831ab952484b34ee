import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@domain/csv/parseSheet';
import { readSheet } from '@services/spreadsheets';

import { createTestDatabase } from '../../support/database';
import {
  buildPickedFile,
  buildSessionSheet,
  importText,
} from '../../support/spreadsheets';

const TABLE = [
  ['Date', 'Reed', 'Minutes', 'Rating', 'Notes'],
  ['2026-03-02', 'Légère', '45.0', '4', '"Warm, ""dark""; stuffy"'],
  ['2026-03-14', 'A #2', '12.5', '3.0', ''],
];

const joinTable = (delimiter: string, lineEnding = '\n') =>
  TABLE.map(cells => cells.join(delimiter)).join(lineEnding);

const CLEAN_TEXT = joinTable(',');
const DECIMAL_COMMA_TEXT = joinTable(';').replaceAll('.', ',');

const spellDates = (replacement: string) =>
  CLEAN_TEXT.replace(/2026-03-(\d\d)/g, replacement);

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T09:00Z'));
});

it.each([
  ['commas', CLEAN_TEXT],
  ['semicolons', joinTable(';')],
  ['tabs', joinTable('\t')],
  ['a space after each comma', joinTable(', ')],
  ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
  [
    'a byte-order mark before a quote',
    CLEAN_TEXT.replace('Date', '\ufeff"Date"'),
  ],
  ['CRLF line endings', joinTable(',', '\r\n')],
  ['CR line endings', joinTable(',', '\r')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
  ['empty rows', `\n${joinTable(',', '\n\n,,,,\n  \n')}\n\n`],
  ['a title', `My reeds, spring 2026\n\n${joinTable('\t')}`],
  ['a known name above the header', `Name:,Ana\n${CLEAN_TEXT}`],
  [
    'labelled details above the header',
    `Name:,Ana,Instrument:,Oboe\n${CLEAN_TEXT}`,
  ],
  ['a code fence', ['```csv', CLEAN_TEXT, '```'].join('\n')],
  ['decimal commas', DECIMAL_COMMA_TEXT],
  ['decimal commas and a title', `Oboe, cor, d’amore\n${DECIMAL_COMMA_TEXT}`],
  ['day-first dates', spellDates('$1/03/2026')],
  ['month-first dates', spellDates('3/$1/26')],
  ['month names', spellDates('$1 Mar 2026')],
])('reads a file with %s', async (_form, text) => {
  const { newRows, invalidRows } = await importText(
    await createTestDatabase(),
    text,
  );

  expect([...newRows, ...invalidRows]).toMatchObject([
    {
      reedLabel: 'Légère',
      record: {
        localDate: '2026-03-02',
        durationSec: 2700,
        rating: 4,
        notes: 'Warm, "dark"; stuffy',
      },
    },
    {
      reedLabel: 'A #2',
      record: { localDate: '2026-03-14', durationSec: 750, rating: 3 },
    },
  ]);
});

it.each([
  ['Windows-1252 text', 'notUtf8', Buffer.from(CLEAN_TEXT, 'latin1')],
  ['UTF-16 text', 'notUtf8', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
  ['an empty file', 'noRows', ''],
  ['a header without rows', 'noRows', buildSessionSheet()],
  ['rows without a header', 'noHeader', '2026-03-02,A,45,4'],
])('refuses %s as %s', async (_form, reason, content) => {
  await expect(readSheet(buildPickedFile(content))).rejects.toMatchObject({
    reason,
  });
});

it('names the line of an unclosed quote', async () => {
  const text = buildSessionSheet('2026-03-02,"A,45,4', '2026-03-03,B,45,4');

  await expect(readSheet(buildPickedFile(text))).rejects.toMatchObject({
    reason: 'unbalancedQuote',
    lineNumber: 2,
  });
});

it('numbers lines as a spreadsheet does', async () => {
  const { rows } = await readSheet(
    buildPickedFile('Title\n\nReed,Notes\nA,"one\ntwo"\n\nB,'),
  );

  expect(rows.map(row => row.lineNumber)).toEqual([4, 6]);
});

it('refuses a file above the size limit without reading it', async () => {
  const file = {
    fileName: 'Large.csv',
    sizeBytes: MAX_IMPORT_BYTES + 1,
    readBytes: jest.fn(),
  };

  await expect(readSheet(file)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('accepts a sheet at the row limit', async () => {
  const file = buildPickedFile(`Reed${'\nA'.repeat(MAX_IMPORT_ROWS)}\n\n`);

  expect((await readSheet(file)).rows).toHaveLength(MAX_IMPORT_ROWS);
});

it('refuses a sheet above the row limit', async () => {
  const file = buildPickedFile(`Reed${'\nA'.repeat(MAX_IMPORT_ROWS + 1)}`);

  await expect(readSheet(file)).rejects.toMatchObject({
    reason: 'tooManyRows',
  });
});
