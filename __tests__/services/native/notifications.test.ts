import type { LocalNotification, Notifications } from '@services/types';

const buildNotification = (
  overrides: Partial<LocalNotification> = {},
): LocalNotification => ({
  id: 'target',
  channel: 'stepTarget',
  title: 'Target reached',
  body: 'Box A #1',
  triggerAt: Date.UTC(2100, 0),
  isSilent: false,
  ...overrides,
});

/** The library reads the platform at import, so each call loads it again. */
const loadNotifications = (platform: 'android' | 'ios') => {
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    createChannels: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    cancelTriggerNotification: jest.fn().mockResolvedValue(null),
  };
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const notifications: Notifications =
    require('@services/native/notifications').createNativeNotifications();
  return { nativeModule, notifications };
};

const scheduleNotification = async (
  platform: 'android' | 'ios',
  overrides: Partial<LocalNotification> = {},
) => {
  const { nativeModule, notifications } = loadNotifications(platform);
  await notifications.scheduleNotification(buildNotification(overrides));

  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  const channel = nativeModule.createChannels.mock.lastCall?.[0].find(
    ({ id }: { id: string }) => id === notification.android.channelId,
  );
  return { notification, trigger, channel };
};

describe('scheduling', () => {
  test.each(['android', 'ios'] as const)(
    'sets the trigger time on %s',
    async platform => {
      const triggerAt = Date.UTC(2100, 5);

      const { trigger } = await scheduleNotification(platform, { triggerAt });

      expect(trigger.timestamp).toBe(triggerAt);
    },
  );

  test('replaces an earlier notification with none when the time is past', async () => {
    const { nativeModule, notifications } = loadNotifications('ios');

    await notifications.scheduleNotification(
      buildNotification({ triggerAt: Date.UTC(2020, 0) }),
    );

    expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith(
      'target',
    );
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('cancels after a schedule call that is still pending', async () => {
    const { nativeModule, notifications } = loadNotifications('ios');

    await Promise.all([
      notifications.scheduleNotification(buildNotification()),
      notifications.cancelNotification('target'),
    ]);

    const [scheduleOrder] =
      nativeModule.createTriggerNotification.mock.invocationCallOrder;
    const [cancelOrder] =
      nativeModule.cancelTriggerNotification.mock.invocationCallOrder;
    expect(cancelOrder).toBeGreaterThan(scheduleOrder);
  });

  test.each([
    ['android', '&lt;b&gt; &amp; 2'],
    ['ios', '<b> & 2'],
  ] as const)(
    'keeps markup in a label as text on %s',
    async (platform, expected) => {
      const { notification } = await scheduleNotification(platform, {
        title: '<b> & 2',
        body: '<b> & 2',
      });

      expect(notification).toMatchObject({ title: expected, body: expected });
    },
  );
});

describe('sound', () => {
  test.each(['stepTarget', 'dailyReminder'] as const)(
    'the Android channel %s has a sound',
    async id => {
      const { channel } = await scheduleNotification('android', {
        channel: id,
      });

      expect(channel).toMatchObject({ id, sound: 'default' });
    },
  );

  test('a silent Android notification only vibrates', async () => {
    const { channel } = await scheduleNotification('android', {
      isSilent: true,
    });

    expect(channel.vibration).toBe(true);
    expect(channel.sound).toBeUndefined();
  });

  test.each([
    { isSilent: false, expected: 'default' },
    { isSilent: true, expected: 'silence.wav' },
  ])(
    'iOS plays $expected when isSilent is $isSilent',
    async ({ isSilent, expected }) => {
      const { notification } = await scheduleNotification('ios', { isSilent });

      expect(notification.ios.sound).toBe(expected);
    },
  );
});

describe('permission', () => {
  test.each([
    { authorizationStatus: -1, isGranted: false },
    { authorizationStatus: 0, isGranted: false },
    { authorizationStatus: 1, isGranted: true },
  ])(
    'iOS status $authorizationStatus gives isGranted $isGranted',
    async ({ authorizationStatus, isGranted }) => {
      const { nativeModule, notifications } = loadNotifications('ios');
      nativeModule.requestPermission.mockResolvedValue({
        authorizationStatus,
        ios: { authorizationStatus },
      });

      expect(await notifications.requestPermission()).toEqual({
        isGranted,
        canScheduleExactly: true,
      });
    },
  );

  test('reports that Android denies exact alarms', async () => {
    const { nativeModule, notifications } = loadNotifications('android');
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      android: { alarm: 0 },
    });

    expect(await notifications.getPermission()).toEqual({
      isGranted: true,
      canScheduleExactly: false,
    });
  });
});
