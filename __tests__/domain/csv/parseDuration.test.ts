import { parseDuration } from '@domain/csv/cells/parseDuration';

const context = { header: 'Duration', clockUnit: 'hours' } as const;

it.each([
  ['45', 2700],
  ['12.5', 750],
  ['12,5', 750],
  ['4.5E+01', 2700],
  ['45 min', 2700],
  ['45 Mins.', 2700],
  ['1 h 15 min', 4500],
  ['1h15', 4500],
  ['1,5 hours', 5400],
  ['10 min 12 s', 612],
  ['90 sec', 90],
  ['1:15', 4500],
  ['0:45:30', 2730],
])('reads %s as %i seconds', (text, expected) => {
  expect(parseDuration(text, context)).toBe(expected);
});

it.each(['-5', 'about 45', '30-45', '1:75', 'NaN', '#VALUE!', '.'])(
  'refuses %s',
  text => {
    expect(parseDuration(text, context)).toBeNull();
  },
);

it('reads 1:15 as minutes and seconds when the sheet counts that way', () => {
  expect(parseDuration('1:15', { ...context, clockUnit: 'minutes' })).toBe(75);
});

it.each([
  ['Hours', 7200],
  ['Time (h)', 7200],
  ['Duration (sec)', 2],
  ['Length', 120],
])('reads 2 under the header %s as %i seconds', (header, expected) => {
  expect(parseDuration('2', { ...context, header })).toBe(expected);
});

it.each([
  ['Seconds', 1800],
  ['Hours', 6480],
])('reads 1,800 under the header %s as %i seconds', (header, expected) => {
  expect(parseDuration('1,800', { ...context, header })).toBe(expected);
});
