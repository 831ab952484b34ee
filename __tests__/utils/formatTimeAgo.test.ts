import { formatTimeAgo } from '@utils/formatTimeAgo';

const now = Date.parse('2027-01-08T12:00:00Z');

it.each([
  ['2027-01-08T12:05:00Z', 'Just now'],
  ['2027-01-08T11:59:01Z', 'Just now'],
  ['2027-01-08T11:00:01Z', '59 min ago'],
  ['2027-01-08T11:00:00Z', '1 h ago'],
  ['2027-01-07T12:00:00Z', 'Yesterday'],
  ['2027-01-05T12:00:00Z', 'Tue 5 Jan'],
])('formats %s as "%s"', (isoTimestamp, expected) => {
  expect(formatTimeAgo(Date.parse(isoTimestamp), now)).toBe(expected);
});
