import isEqual from 'lodash/isEqual';
import {
  combineLatest,
  concatMap,
  distinctUntilChanged,
  EMPTY,
  filter,
  finalize,
  map,
  of,
  startWith,
  switchMap,
  tap,
  timer,
  type Observable,
} from 'rxjs';

import { observeQuery } from '@database/observeQuery';
import { findReed, REED_TABLES } from '@database/reedQueries';
import { planStepAlert, type StepAlert } from '@domain/stepAlert';
import { observeState } from '@store/observeState';
import { selectIsRecording } from '@store/recordingSlice';
import { logError } from '@utils/logError';

import type { CoreRuntime } from '../runtime';
import type { Haptics, SystemControls } from '../types';

const NOTIFICATION_ID = 'step-target';

/** A timer that fires later than this was suspended in the background. */
const MAX_TIMER_DELAY_MS = 2000;

type StepAlerts = Observable<StepAlert | null>;

/** Emits the alert of the running session, or null while there is none. */
export const observeStepAlert = ({
  database,
  store,
}: CoreRuntime): StepAlerts =>
  observeState(store, state => state.runningSession).pipe(
    switchMap(session =>
      session
        ? observeQuery(database, REED_TABLES, async () => {
            const reed = await findReed(database, session.reedId);
            return reed && planStepAlert(session, reed);
          })
        : of(null),
    ),
    distinctUntilChanged<StepAlert | null>(isEqual),
  );

export const syncStepNotification = (
  { services: { notifications }, store }: CoreRuntime,
  stepAlerts: StepAlerts,
): Observable<unknown> =>
  combineLatest([stepAlerts, observeState(store, selectIsRecording)]).pipe(
    concatMap(([alert, isRecording]) => {
      const update = alert
        ? notifications.scheduleNotification({
            id: NOTIFICATION_ID,
            channel: 'stepTarget',
            title: alert.title,
            body: alert.message,
            triggerAt: alert.triggerAt,
            isSilent: isRecording,
          })
        : notifications.cancelNotification(NOTIFICATION_ID);
      return update.catch(error =>
        logError('Updating the step notification failed', error),
      );
    }),
  );

/** Needs no notification permission, but works only in the foreground. */
export const vibrateAtTarget = (
  haptics: Haptics,
  stepAlerts: StepAlerts,
): Observable<unknown> =>
  stepAlerts.pipe(
    switchMap(alert =>
      alert && alert.triggerAt > Date.now()
        ? timer(new Date(alert.triggerAt)).pipe(
            filter(() => Date.now() - alert.triggerAt < MAX_TIMER_DELAY_MS),
          )
        : EMPTY,
    ),
    tap(() => haptics.triggerFeedback('targetReached')),
  );

export const keepScreenAwake = (
  system: SystemControls,
  stepAlerts: StepAlerts,
): Observable<unknown> =>
  stepAlerts.pipe(
    switchMap(alert =>
      alert && alert.keepAwakeUntil > Date.now()
        ? timer(new Date(alert.keepAwakeUntil)).pipe(
            map(() => false),
            startWith(true),
          )
        : of(false),
    ),
    distinctUntilChanged(),
    tap(isEnabled => system.setKeepAwake(isEnabled)),
    finalize(() => system.setKeepAwake(false)),
  );
