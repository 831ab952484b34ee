import type { Database } from '@nozbe/watermelondb';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import {
  concatMap,
  distinctUntilChanged,
  of,
  switchMap,
  type Observable,
} from 'rxjs';

import { observeQuery } from '@database/observeQuery';
import { fetchReedsInRotation, REED_TABLES } from '@database/reedQueries';
import { findRunningSession } from '@database/runningSession';
import {
  omitRemindersDuring,
  planReminders,
  REMINDER_DAY_COUNT,
  type Reminder,
} from '@domain/reminders';
import { observeState } from '@store/observeState';
import { logError } from '@utils/logError';

import type { CoreRuntime } from '../runtime';
import type { Notifications } from '../types';

const fetchReminders = async (
  database: Database,
  reminderTime: string,
): Promise<Reminder[]> => {
  const reeds = await fetchReedsInRotation(database);
  return omitRemindersDuring(
    await findRunningSession(database),
    planReminders(reeds, reminderTime, Date.now()),
  );
};

/** Emits the upcoming reminders, and again whenever they change. */
export const observeReminders = ({
  database,
  store,
}: CoreRuntime): Observable<Reminder[]> =>
  observeState(store, state => state.preferences.reminderTime).pipe(
    switchMap(reminderTime =>
      reminderTime
        ? observeQuery(database, REED_TABLES, () =>
            fetchReminders(database, reminderTime),
          )
        : of([]),
    ),
    distinctUntilChanged<Reminder[]>(isEqual),
  );

// Ids are indexes, so that a launch replaces whatever an earlier one scheduled.
const replaceReminders = (
  notifications: Notifications,
  reminders: Reminder[],
): Promise<void[]> =>
  Promise.all(
    range(REMINDER_DAY_COUNT).map(index => {
      const id = `daily-reminder-${index}`;
      const reminder = reminders.at(index);
      return reminder
        ? notifications.scheduleNotification({
            id,
            channel: 'dailyReminder',
            title: 'Time for a break-in step',
            body: reminder.message,
            triggerAt: reminder.triggerAt,
            isSilent: false,
          })
        : notifications.cancelNotification(id);
    }),
  );

export const syncReminderNotifications = (
  notifications: Notifications,
  reminderPlans: Observable<Reminder[]>,
): Observable<unknown> =>
  reminderPlans.pipe(
    concatMap(reminders =>
      replaceReminders(notifications, reminders).catch(error =>
        logError('Updating the daily reminders failed', error),
      ),
    ),
  );
