import moment from 'moment';

import type { LocalDate, Timestamp } from './records';

// moment is slow without a JIT: keep these functions out of per-session loops.

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the day of `timestamp` in the device's current time zone. */
export const toLocalDate = (timestamp: Timestamp): LocalDate =>
  moment(timestamp).format(LOCAL_DATE_FORMAT);

/** Returns the first moment of `date` in the device's current time zone. */
export const getStartOfDay = (date: LocalDate): Timestamp =>
  moment(date, LOCAL_DATE_FORMAT).valueOf();

export const addDays = (date: LocalDate, dayCount: number): LocalDate =>
  moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);

/** The result is negative when `endDate` is before `startDate`. */
export const countDaysBetween = (
  startDate: LocalDate,
  endDate: LocalDate,
): number => moment.utc(endDate).diff(moment.utc(startDate), 'days');
