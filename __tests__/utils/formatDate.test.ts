import { formatDateTime, formatDay } from '@utils/formatDate';

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-05', 'Tue 5 Jan'],
  ['2026-12-02', 'Wed 2 Dec 2026'],
])('formats %s as "%s" on 8 January 2027', (date, expected) => {
  expect(formatDay(date, '2027-01-08')).toBe(expected);
});

it('joins the day and the time with "at"', () => {
  const timestamp = new Date(2027, 0, 5, 5, 41).getTime();

  expect(formatDateTime(timestamp, '2027-01-08')).toMatch(
    /^Tue 5 Jan at 0?5:41/,
  );
});
