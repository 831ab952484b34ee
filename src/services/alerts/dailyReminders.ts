import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import {
  concatMap,
  distinctUntilChanged,
  map,
  of,
  switchMap,
  type Observable,
} from 'rxjs';

import { observeQuery } from '@database/observeQuery';
import { fetchReedsInRotation, REED_TABLES } from '@database/reedQueries';
import {
  planReminders,
  REMINDER_DAY_COUNT,
  type Reminder,
} from '@domain/reminders';
import { observeState } from '@store/observeState';
import { logError } from '@utils/logError';

import type { CoreRuntime } from '../runtime';
import type { Notifications } from '../types';

/** Emits the upcoming reminders, and again whenever they change. */
export const observeReminders = ({
  database,
  store,
}: CoreRuntime): Observable<Reminder[]> =>
  observeState(store, state => state.preferences.reminderTime).pipe(
    switchMap(reminderTime =>
      reminderTime
        ? observeQuery(database, REED_TABLES, fetchReedsInRotation).pipe(
            map(reeds => planReminders(reeds, reminderTime, Date.now())),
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
