import type { ReactElement } from 'react';

import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useDispatch } from 'react-redux';

import type { RootScreenProps } from '@/types/navigation';
import { DateField } from '@components/DateField';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { Notice } from '@components/Notice';
import { Screen } from '@components/Screen';
import { SectionHeader } from '@components/SectionHeader';
import { SwitchRow } from '@components/SwitchRow';
import {
  DEFAULT_REMINDER_TIME,
  getReminderTimestamp,
  toReminderTime,
} from '@domain/reminders';
import { useAction } from '@hooks/useAction';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRuntime } from '@hooks/useRuntime';
import { useToday } from '@hooks/useToday';
import { preferencesChanged } from '@store/preferencesSlice';

const SETTINGS_FAILURE_MESSAGE = 'Couldn’t open your phone’s settings.';

const PermissionNotice = (): ReactElement | null => {
  const { alerts, services } = useRuntime();
  const permission = useAppSelector(state => state.notificationPermission);
  const enableNotifications = useAction(async () => {
    // After a refusal the system no longer prompts.
    if (!(await alerts.requestPermission())) {
      await services.system.openAppSettings();
    }
  }, SETTINGS_FAILURE_MESSAGE);
  const enableExactAlarms = useAction(
    services.notifications.openExactAlarmSettings,
    SETTINGS_FAILURE_MESSAGE,
  );

  if (permission?.isGranted === false) {
    return (
      <Notice
        icon={BellOff}
        title="Notifications are off"
        message="Without them, Reedwell can’t remind you, or alert you while your phone is locked."
        action={{
          label: 'Turn on notifications',
          onPress: enableNotifications.run,
        }}
      />
    );
  }
  if (permission?.canScheduleExactly === false) {
    return (
      <Notice
        icon={ClockAlert}
        title="Alerts may arrive late"
        message="Allow alarms and reminders for Reedwell, so that a step ends on the minute."
        action={{ label: 'Allow alarms', onPress: enableExactAlarms.run }}
      />
    );
  }
  return null;
};

export const AlertsScreen = ({
  navigation,
}: RootScreenProps<'Alerts'>): ReactElement => {
  const { alerts } = useRuntime();
  const dispatch = useDispatch();
  const today = useToday();
  const reminderTime = useAppSelector(state => state.preferences.reminderTime);

  const setReminderTime = (time: string | null): void => {
    dispatch(preferencesChanged({ reminderTime: time }));
  };

  const toggleReminder = (isOn: boolean): void => {
    setReminderTime(isOn ? DEFAULT_REMINDER_TIME : null);
    if (isOn) {
      alerts.requestPermission();
    }
  };

  return (
    <Screen title="Alerts" onBack={navigation.goBack}>
      <PermissionNotice />
      <SectionHeader title="Reminder" />
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title="Daily reminder"
          subtitle="Only on days when a reed is due a break-in step"
          value={reminderTime !== null}
          onChange={toggleReminder}
        />
      </ListGroup>
      {reminderTime !== null && (
        <DateField
          label="Remind me at"
          mode="time"
          value={new Date(getReminderTimestamp(today, reminderTime))}
          onChange={date => setReminderTime(toReminderTime(date.getTime()))}
        />
      )}
      <SectionHeader title="During a break-in step" />
      <ListGroup>
        <ListRow
          icon={Vibrate}
          title="Your phone vibrates at the target"
          isTitleBold={false}
          subtitle="It makes no sound while you record."
        />
        <ListRow
          icon={Sun}
          title="The screen stays awake"
          isTitleBold={false}
          subtitle="You can follow the timer from your stand."
        />
      </ListGroup>
    </Screen>
  );
};
