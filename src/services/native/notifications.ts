import { Platform } from 'react-native';

import escape from 'lodash/escape';
import notifee, {
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import type {
  AndroidChannel,
  Notification,
  NotificationSettings,
} from 'react-native-notify-kit';

import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@services/types';

/** Android fixes the sound per channel, so silent notifications have their own. */
const SILENT_CHANNEL_ID = 'vibrationOnly';

const ANDROID_CHANNELS: AndroidChannel[] = [
  {
    id: 'stepTarget',
    name: 'Break-in target reached',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  {
    id: 'dailyReminder',
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  {
    id: SILENT_CHANNEL_ID,
    name: 'Alerts while recording',
    importance: AndroidImportance.HIGH,
    vibration: true,
  },
];

/** iOS vibrates only for a notification that has a sound. */
const IOS_SILENT_SOUND = 'silence.wav';

const toPermission = ({
  authorizationStatus,
  android,
}: NotificationSettings): NotificationPermission => ({
  isGranted: authorizationStatus === AuthorizationStatus.AUTHORIZED,
  canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
});

/** On Android the library parses a title and a body as HTML. */
const escapeText = (text: string): string =>
  Platform.OS === 'android' ? escape(text) : text;

const toNativeNotification = ({
  id,
  channel,
  title,
  body,
  isSilent,
}: LocalNotification): Notification => ({
  id,
  title: escapeText(title),
  body: escapeText(body),
  android: {
    channelId: isSilent ? SILENT_CHANNEL_ID : channel,
    smallIcon: 'ic_notification',
    // Android 7 has no channels, and reads this instead.
    defaults: [isSilent ? AndroidDefaults.VIBRATE : AndroidDefaults.ALL],
  },
  ios: { sound: isSilent ? IOS_SILENT_SOUND : 'default' },
});

export const createNativeNotifications = (): Notifications => {
  // A press only opens the app, but the library warns without a handler.
  notifee.onBackgroundEvent(async () => {});

  // Cancelling awaits this too, so that it cannot overtake a schedule call.
  const channelCreation = notifee.createChannels(ANDROID_CHANNELS);

  return {
    getPermission: async () =>
      toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermission(
        await notifee.requestPermission({ badge: false, carPlay: false }),
      ),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    scheduleNotification: async notification => {
      await channelCreation;
      if (notification.triggerAt <= Date.now()) {
        await notifee.cancelTriggerNotification(notification.id);
        return;
      }
      await notifee.createTriggerNotification(
        toNativeNotification(notification),
        { type: TriggerType.TIMESTAMP, timestamp: notification.triggerAt },
      );
    },
    cancelNotification: async id => {
      await channelCreation;
      await notifee.cancelTriggerNotification(id);
    },
  };
};
