import min from 'lodash/min';
import range from 'lodash/range';
import moment from 'moment';

import { formatCount } from '@utils/formatNumber';

import { addDays, toLocalDate } from './calendar';
import type { LocalDate, Session, Timestamp } from './records';
import type { Reed } from './reed';
import { selectDueReeds } from './rotation';
import { isSessionStale } from './session';

/** Reminders are scheduled ahead because the app may not run on those days. */
export const REMINDER_DAY_COUNT = 14;

export const DEFAULT_REMINDER_TIME = '18:00';

export type Reminder = { triggerAt: Timestamp; message: string };

/** Returns the time of day of `timestamp` as `HH:mm`. */
export const toReminderTime = (timestamp: Timestamp): string =>
  moment(timestamp).format('HH:mm');

export const getReminderTimestamp = (
  date: LocalDate,
  reminderTime: string,
): Timestamp => moment(`${date}T${reminderTime}`).valueOf();

const describeDueReeds = (reeds: Reed[], date: LocalDate): string => {
  const [firstReed, ...otherReeds] = selectDueReeds(reeds, date);
  const otherCount = formatCount(otherReeds.length, 'other reed');
  return otherReeds.length === 0
    ? `${firstReed.label} is due today.`
    : `${firstReed.label} and ${otherCount} are due today.`;
};

/**
 * Returns a reminder at `reminderTime` for each day from the first on which one
 * of `reeds` is due. A reed stays due until its step counts.
 */
export const planReminders = (
  reeds: Reed[],
  reminderTime: string,
  now: Timestamp,
): Reminder[] => {
  const today = toLocalDate(now);
  const firstDueOn = min(
    reeds.flatMap(({ breakIn }) => (breakIn ? [breakIn.dueOn ?? today] : [])),
  );
  if (firstDueOn === undefined) {
    return [];
  }

  const firstDate = firstDueOn > today ? firstDueOn : today;
  return range(REMINDER_DAY_COUNT)
    .map(dayOffset => addDays(firstDate, dayOffset))
    .map(date => ({
      triggerAt: getReminderTimestamp(date, reminderTime),
      message: describeDueReeds(reeds, date),
    }))
    .filter(({ triggerAt }) => triggerAt > now);
};

/**
 * Omits the reminders that could sound during `runningSession` or its recording.
 * Later ones stay, in case the timer is forgotten.
 */
export const omitRemindersDuring = (
  runningSession: Session | null,
  reminders: Reminder[],
): Reminder[] =>
  reminders.filter(
    ({ triggerAt }) =>
      !runningSession || isSessionStale(runningSession.startedAt, triggerAt),
  );
