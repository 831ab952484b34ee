import { COLUMNS_BY_KIND, SHEET_KINDS } from '@domain/csv/columns';
import {
  assignColumn,
  matchColumns,
  suggestColumnMatch,
} from '@domain/csv/matchColumns';

it.each(SHEET_KINDS)('matches every exported column of %s', kind => {
  const entries = Object.entries(COLUMNS_BY_KIND[kind]);

  expect(suggestColumnMatch(entries.map(([, { header }]) => header))).toEqual({
    kind,
    indexByField: Object.fromEntries(
      entries.map(([field], index) => [field, index]),
    ),
  });
});

it.each([
  'DATE, reed ,MINUTES,rating',
  'Date played,Name,Duration,Stars',
  'date_played,Label,Time (min),Rating (1–5)',
])('matches the session headers %s', headers => {
  expect(suggestColumnMatch(headers.split(','))).toEqual({
    kind: 'sessions',
    indexByField: { date: 0, label: 1, durationSec: 2, rating: 3 },
  });
});

it.each([
  ['Name,Brand,Strength,Date,Notes', 'reeds'],
  ['Date,Reed,Brand,Strength,Minutes', 'sessions'],
  ['Date,Time,Reed,Work done', 'adjustments'],
])('takes %s for a sheet of %s', (headers, expected) => {
  expect(suggestColumnMatch(headers.split(',')).kind).toBe(expected);
});

it('reads Time as the time of day when another column has the duration', () => {
  expect(matchColumns(['Time', 'Minutes'], 'sessions').indexByField).toEqual({
    timeOfDaySec: 0,
    durationSec: 1,
  });
});

it('keeps one field for a column and one column for a field', () => {
  const match = matchColumns(['Reed', 'Notes'], 'reeds');

  expect(assignColumn(match, 1, 'label').indexByField).toEqual({ label: 1 });
});

it('does not read the length of a double reed as a duration', () => {
  expect(matchColumns(['Length (mm)'], 'sessions').indexByField).toEqual({});
});

it('reads Reed type as the cut', () => {
  expect(matchColumns(['Reed type'], 'reeds').indexByField).toEqual({ cut: 0 });
});
