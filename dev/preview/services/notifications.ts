import type { NotificationPermission, Notifications } from '@services/types';

/** About 24.8 days. `setTimeout` fires at once for a longer delay. */
const MAX_DELAY_MS = 2 ** 31 - 1;

const getPermission = async (): Promise<NotificationPermission> => ({
  isGranted: Notification.permission === 'granted',
  canScheduleExactly: true,
});

/** Uses timers, so a reload drops the scheduled notifications. */
export const createBrowserNotifications = (): Notifications => {
  const timeoutIds = new Map<string, number>();

  const clearNotificationTimeout = (id: string): void => {
    window.clearTimeout(timeoutIds.get(id));
    timeoutIds.delete(id);
  };

  return {
    getPermission,
    requestPermission: async () => {
      await Notification.requestPermission();
      return getPermission();
    },
    // `canScheduleExactly` is always true, so there is no setting to open.
    openExactAlarmSettings: async () => {},
    scheduleNotification: async ({ id, title, body, triggerAt, isSilent }) => {
      clearNotificationTimeout(id);
      const delayMs = triggerAt - Date.now();
      if (delayMs > 0 && delayMs <= MAX_DELAY_MS) {
        const showNotification = (): Notification =>
          new Notification(title, { body, tag: id, silent: isSilent });
        timeoutIds.set(id, window.setTimeout(showNotification, delayMs));
      }
    },
    cancelNotification: async id => clearNotificationTimeout(id),
  };
};
