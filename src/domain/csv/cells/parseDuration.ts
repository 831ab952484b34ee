/** The unit before the colon of a duration such as `1:15`. */
export type ClockUnit = 'hours' | 'minutes';

const HOUR_SEC = 3600;
const MINUTE_SEC = 60;
const MAX_CLOCK_HOURS = 24;

const DECIMAL = '(\\d+(?:[.,]\\d+)?|[.,]\\d+)';
const PLAIN_NUMBER = new RegExp(`^${DECIMAL}(?:e[+-]\\d+)?$`, 'i');
const WITH_UNITS = new RegExp(
  `^(?:${DECIMAL}h(?:ours?|rs?)?)?(?:${DECIMAL}(?:m(?:inutes?|ins?)?|'|$))?(?:${DECIMAL}s(?:econds?|ecs?)?)?\\.?$`,
  'i',
);
const GROUPED_THOUSANDS = /^\d\d?[.,]\d{3}$/;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;

const toNumber = (text: string = '0'): number => Number(text.replace(',', '.'));

const toSeconds = (
  hours?: string,
  minutes?: string,
  seconds?: string,
): number =>
  Math.round(
    toNumber(hours) * HOUR_SEC +
      toNumber(minutes) * MINUTE_SEC +
      toNumber(seconds),
  );

const getHeaderUnitSec = (header: string): number => {
  if (/hour|\bh(rs?)?\b/i.test(header)) {
    return HOUR_SEC;
  }
  return /sec|\(s\)/i.test(header) && !/min/i.test(header) ? 1 : MINUTE_SEC;
};

/** The units that `text` can start with; empty unless it is like `1:15`. */
export const listClockUnits = (text: string): ClockUnit[] => {
  const [, first, , third] = CLOCK.exec(text) ?? [];
  if (!first || third) {
    return [];
  }
  return Number(first) > MAX_CLOCK_HOURS ? ['minutes'] : ['hours', 'minutes'];
};

/**
 * Returns the seconds of `45`, `12,5`, `45 min`, `1 h 15`, `1:15` or `1:15:00`.
 * A plain number is in minutes, unless `header` names another unit.
 * Only in seconds is `1,800` a whole number.
 */
export const parseDuration = (
  text: string,
  { header, clockUnit }: { header: string; clockUnit: ClockUnit },
): number | null => {
  if (PLAIN_NUMBER.test(text)) {
    const unitSec = getHeaderUnitSec(header);
    return unitSec === 1 && GROUPED_THOUSANDS.test(text)
      ? Number(text.replace(/[.,]/, ''))
      : Math.round(toNumber(text) * unitSec);
  }
  const [, first, second, third] = CLOCK.exec(text) ?? [];
  if (first) {
    return third || clockUnit === 'hours'
      ? toSeconds(first, second, third)
      : toSeconds('0', first, second);
  }
  const [, hours, minutes, seconds] =
    WITH_UNITS.exec(text.replace(/\s/g, '')) ?? [];
  return hours || minutes || seconds
    ? toSeconds(hours, minutes, seconds)
    : null;
};
