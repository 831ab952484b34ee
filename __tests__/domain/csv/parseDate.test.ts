import {
  listDateOrders,
  parseDateTime,
  parseTimeOfDay,
} from '@domain/csv/cells/parseDate';

it.each([
  '2026-03-14',
  '2026/3/14',
  '14/03/2026',
  '3/14/26',
  '14.03.2026',
  '14. 3. 2026',
  '14-Mar-26',
  '14 March 2026',
  '14th March, 2026',
  'Mar. 14, 2026',
  'Saturday, March 14th 2026',
  '3/14/2026 6:30 PM',
  '2026/03/14 6:30:05 PM EST',
  '2026/03/14 6:30:05 PM GMT+1',
  '14 Mar 2026 at 18:30',
  '2026-03-14T23:30:00-08:00',
  '2026-03-14T23:30:00.000+0100',
])('reads %s as 14 March 2026', text => {
  expect(parseDateTime(text, 'dayFirst')?.localDate).toBe('2026-03-14');
});

it.each([
  '2026-02-29',
  '31/04/2026',
  '13/13/2026',
  '0/3/2026',
  '14 Foo 2026',
  '14 March',
  '0026-03-14',
  '46095',
  'Total',
])('refuses the date %s', text => {
  expect(parseDateTime(text, 'dayFirst')).toBeNull();
});

it.each([
  ['dayFirst', '2026-04-03'],
  ['monthFirst', '2026-03-04'],
] as const)('reads 03/04/2026 %s as %s', (order, expected) => {
  expect(parseDateTime('03/04/2026', order)?.localDate).toBe(expected);
});

it('gives the exact time of a date with an offset', () => {
  expect(
    parseDateTime('2026-03-14T23:30:00-08:00', 'dayFirst')?.timestamp,
  ).toBe(Date.parse('2026-03-15T07:30Z'));
});

it.each([
  ['03/04/2026', ['dayFirst', 'monthFirst']],
  ['3.4.26 18:30', ['dayFirst', 'monthFirst']],
  ['14/03/2026', ['dayFirst']],
  ['03/14/2026', ['monthFirst']],
  ['04/04/2026', []],
  ['2026-03-04', []],
])('lists the orders of %s as %j', (text, expected) => {
  expect(listDateOrders(text)).toEqual(expected);
});

it.each([
  ['18:30', 66_600],
  ['18:30:05', 66_605],
  ['6:30 PM', 66_600],
  ['6pm', 64_800],
  ['12:15 am', 900],
  ['24:00', null],
  ['13:00 pm', null],
  ['18', null],
])('reads the time %s as %s seconds', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});
