import {
  formatDuration,
  formatExactDuration,
  formatHours,
  formatTimer,
} from '@utils/formatDuration';

const HOUR_SEC = 3600;

it.each([
  [59, '59 s'],
  [45 * 60, '45 min'],
  [75 * 60, '1 h 15 min'],
  [25 * HOUR_SEC, '25 h'],
  [130 * HOUR_SEC, '130 h'],
])('formats a total of %i s as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [402, '06:42'],
  [25 * HOUR_SEC + 61, '25:01:01'],
])('formats a timer at %i s as "%s"', (durationSec, expected) => {
  expect(formatTimer(durationSec)).toBe(expected);
});

it('keeps the seconds of an exact duration', () => {
  expect(formatExactDuration(612)).toBe('10 min 12 s');
});

it.each([
  [6.54, '6.5'],
  [18, '18'],
  [1250.4, '1,250'],
])('formats %d hours as "%s"', (hours, expected) => {
  expect(formatHours(hours)).toBe(expected);
});
