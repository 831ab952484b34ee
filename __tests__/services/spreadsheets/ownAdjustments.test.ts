import { fetchRecords } from '@database/queries';
import { MAX_NOTES_LENGTH } from '@domain/limits';

import { createTestDatabase } from '../../support/database';
import { importText } from '../../support/spreadsheets';

const buildSheet = (description: string, notes = '') =>
  `Date,Reed,Work done,Notes\n2024-03-14,#1,${description},${notes}`;

it('adds a sheet of adjustments once', async () => {
  const database = await createTestDatabase();

  await importText(database, buildSheet('Clipped'));
  await importText(database, buildSheet('Clipped'));

  expect(await fetchRecords(database, 'adjustments')).toMatchObject([
    { type: 'clipping', localDate: '2024-03-14' },
  ]);
});

it.each([
  ['wire work', 'wire', ''],
  ['Light sanding', 'sanding', 'Light sanding'],
  ['Scraped rails and tip', 'scraping', 'Scraped rails and tip'],
  ['Balanced left rail', 'other', 'Balanced left rail'],
])('reads %j as %s, with the notes %j', async (description, type, notes) => {
  const { records } = await importText(
    await createTestDatabase(),
    buildSheet(description),
  );

  expect(records.adjustments).toMatchObject([{ type, notes }]);
});

it('reports a description that takes the notes past their limit', async () => {
  const { invalidRows } = await importText(
    await createTestDatabase(),
    buildSheet('Balanced', 'a'.repeat(MAX_NOTES_LENGTH)),
  );

  expect(invalidRows).toEqual([
    {
      lineNumber: 2,
      cause: 'This row has more than 10,000 characters of notes.',
    },
  ]);
});
