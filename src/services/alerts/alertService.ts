import { AppState } from 'react-native';

import {
  BehaviorSubject,
  concatMap,
  filter,
  merge,
  retry,
  shareReplay,
  switchMap,
  take,
  type Observable,
} from 'rxjs';

import { notificationPermissionLoaded } from '@store/notificationPermissionSlice';
import { logError } from '@utils/logError';

import type { CoreRuntime } from '../runtime';
import type { NotificationPermission } from '../types';

import { observeReminders, syncReminderNotifications } from './dailyReminders';
import {
  keepScreenAwake,
  observeStepAlert,
  syncStepNotification,
  vibrateAtTarget,
} from './stepAlerts';

const QUERY_RETRY_DELAY_MS = 1000;

export type AlertService = {
  /** Prompts unless the player has answered. Resolves to true if granted. */
  requestPermission: () => Promise<boolean>;
  dispose: () => void;
};

/** Keeps notifications, vibration and keep-awake in step with the journal. */
export const createAlertService = (core: CoreRuntime): AlertService => {
  const { haptics, notifications, system } = core.services;
  const refreshRequests = new BehaviorSubject<void>(undefined);

  const refreshAlerts = async (
    permission: Promise<NotificationPermission>,
  ): Promise<void> => {
    try {
      core.store.dispatch(notificationPermissionLoaded(await permission));
    } catch (error) {
      logError('Reading the notification permission failed', error);
    }
    refreshRequests.next();
  };

  const requestPermission = async (): Promise<boolean> => {
    await refreshAlerts(notifications.requestPermission());
    return core.store.getState().notificationPermission?.isGranted === true;
  };

  const resubscribeOnRefresh = <T>(source: Observable<T>): Observable<T> =>
    refreshRequests.pipe(
      switchMap(() => source.pipe(retry({ delay: QUERY_RETRY_DELAY_MS }))),
      shareReplay({ bufferSize: 1, refCount: true }),
    );

  const stepAlerts = resubscribeOnRefresh(observeStepAlert(core));
  const reminderPlans = resubscribeOnRefresh(observeReminders(core));
  const subscription = merge(
    // Once per launch: on Android, the prompt itself changes `AppState`.
    stepAlerts.pipe(filter(Boolean), take(1), concatMap(requestPermission)),
    syncStepNotification(core, stepAlerts),
    vibrateAtTarget(haptics, stepAlerts),
    keepScreenAwake(system, stepAlerts),
    syncReminderNotifications(notifications, reminderPlans),
  ).subscribe();

  // The permission, the day and the time zone can change in the background.
  const appStateListener = AppState.addEventListener('change', state => {
    if (state === 'active') {
      refreshAlerts(notifications.getPermission());
    }
  });
  refreshAlerts(notifications.getPermission());

  return {
    requestPermission,
    dispose: () => {
      appStateListener.remove();
      subscription.unsubscribe();
    },
  };
};
