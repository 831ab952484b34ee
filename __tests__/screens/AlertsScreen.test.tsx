import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import type { NotificationPermission } from '@services/types';

import { mockAppState } from '../support/appState';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestServices, GRANTED } from '../support/services';

const openAlerts = (overrides: Partial<NotificationPermission> = {}) => {
  const services = createTestServices();
  const permission = { ...GRANTED, ...overrides };
  services.notifications.getPermission.mockResolvedValue(permission);
  services.notifications.requestPermission.mockResolvedValue(permission);
  return renderApp({ services, route: { name: 'Alerts' } });
};

const enableReminder = async () =>
  userEvent.press(
    await screen.findByRole('switch', { name: /Daily reminder/ }),
  );

it('asks for permission when the reminder is turned on', async () => {
  const { services } = await openAlerts({ isGranted: false });

  await enableReminder();

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('stores the chosen reminder time', async () => {
  const { store } = await openAlerts();
  await enableReminder();

  await pressButton(/^Remind me at/);
  fireEvent(
    screen.getByTestId('date-picker'),
    'change',
    new Date('2027-01-08T07:30'),
  );
  await pressButton('Done');

  expect(store.getState().preferences.reminderTime).toBe('07:30');
});

it('opens the phone’s settings when permission stays refused', async () => {
  const { services } = await openAlerts({ isGranted: false });

  await pressButton('Turn on notifications');

  await waitFor(() =>
    expect(services.system.openAppSettings).toHaveBeenCalled(),
  );
});

it('removes the notice once permission is given in the phone’s settings', async () => {
  const setAppState = mockAppState();
  const { services } = await openAlerts({ isGranted: false });
  await screen.findByText('Notifications are off');

  services.notifications.getPermission.mockResolvedValue(GRANTED);
  await act(async () => setAppState('active'));

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen(),
  );
});

it('offers the alarm setting when alerts may be late', async () => {
  const { services } = await openAlerts({ canScheduleExactly: false });

  await pressButton('Allow alarms');

  expect(services.notifications.openExactAlarmSettings).toHaveBeenCalled();
});
