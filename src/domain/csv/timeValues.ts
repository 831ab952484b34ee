import type { LocalDate, Timestamp } from '../records';

import { toLocalTimestamp } from './cells/parseDate';
import type { TimeValues } from './columns';
import { RowError } from './errors';

const NOON_SEC = 12 * 3600;

/** Half a day, plus the largest offset that a time zone has from UTC. */
const MAX_DISTANCE_FROM_NOON_MS = (12 + 14) * 3_600_000;

/** `localDate` is the stored day; the time of day is in the device's time zone. */
export const toTimeValues = (
  timestamp: Timestamp,
  localDate: LocalDate,
): TimeValues => {
  const time = new Date(timestamp);
  return {
    date: { localDate },
    timeOfDaySec:
      time.getHours() * 3600 + time.getMinutes() * 60 + time.getSeconds(),
    timestamp,
  };
};

const isOnDateInAnyZone = (timestamp: Timestamp, date: LocalDate): boolean =>
  Math.abs(timestamp - Date.parse(`${date}T12:00:00Z`)) <=
  MAX_DISTANCE_FROM_NOON_MS;

/**
 * Returns when a row that lasts `durationSec` started. The timestamp of an
 * exported row wins unless the player has changed the date. A row without a
 * time starts at noon, or earlier if it would otherwise end after `now`.
 */
export const resolveStartTime = (
  { id, date, ...values }: TimeValues & { id: string | null },
  durationSec: number,
  now: Timestamp,
): Timestamp => {
  const timestamp = (id ? values.timestamp : null) ?? date.timestamp;
  const timeOfDaySec = values.timeOfDaySec ?? date.timeOfDaySec;
  const isExact =
    timestamp !== undefined && isOnDateInAnyZone(timestamp, date.localDate);
  const earliestStart = isExact
    ? timestamp
    : toLocalTimestamp(date.localDate, timeOfDaySec ?? 0);

  // An exported row, which has an `id`, can come from a clock that is ahead.
  if (earliestStart > now && !id) {
    throw new RowError('The date is in the future.');
  }
  return isExact || timeOfDaySec !== undefined
    ? earliestStart
    : Math.min(
        toLocalTimestamp(date.localDate, NOON_SEC),
        now - durationSec * 1000,
      );
};
