import { waitFor } from '@testing-library/react-native';

import { startSession, stopSession } from '@database/runningSession';
import { updateRecord } from '@database/writes';
import type { Session } from '@domain/records';
import type { LocalNotification } from '@services/types';
import { preferencesChanged } from '@store/preferencesSlice';

import { mockAppState } from '../support/appState';
import { setClock } from '../support/clock';
import {
  buildBreakInSession,
  buildReedRecord,
  buildRoutine,
  buildSession,
} from '../support/records';
import { createTestRuntime } from '../support/runtime';
import { createTestServices } from '../support/services';

const NOW = '2027-01-08T10:00Z';
const routine = buildRoutine();
const reed = buildReedRecord({ routineId: routine.id });

const startAlerts = async (sessions: Session[] = []) => {
  setClock(NOW);
  const setAppState = mockAppState();
  const services = createTestServices();
  const scheduled = new Map<string, LocalNotification>();
  services.notifications.scheduleNotification.mockImplementation(
    async notification => scheduled.set(notification.id, notification),
  );
  services.notifications.cancelNotification.mockImplementation(async id =>
    scheduled.delete(id),
  );
  const runtime = await createTestRuntime(services, {
    routines: [routine],
    reeds: [reed],
    sessions,
  });

  const getScheduled = () => [...scheduled.values()];
  const waitForNotifications = () =>
    waitFor(() => expect(getScheduled()).not.toEqual([]));
  const startStep = async () => {
    await startSession(runtime.database, reed.id, Date.now());
    await waitForNotifications();
  };
  const setReminderTime = (reminderTime: string | null) =>
    runtime.store.dispatch(preferencesChanged({ reminderTime }));
  const enableReminder = async () => {
    setReminderTime('18:00');
    await waitForNotifications();
  };
  return {
    ...runtime,
    services,
    setAppState,
    getScheduled,
    startStep,
    setReminderTime,
    enableReminder,
  };
};

describe('the step notification', () => {
  it('is scheduled for the target', async () => {
    const { startStep, getScheduled } = await startAlerts();

    await startStep();

    expect(getScheduled()).toMatchObject([
      {
        title: 'Time to rest Box A #1',
        body: 'You’ve reached today’s 5 minutes.',
        triggerAt: Date.parse('2027-01-08T10:05Z'),
        isSilent: false,
      },
    ]);
  });

  it('is cancelled when the session stops', async () => {
    const { database, startStep, getScheduled } = await startAlerts();
    await startStep();

    await stopSession(database, Date.now());

    await waitFor(() => expect(getScheduled()).toEqual([]));
  });

  it('turns silent while recording', async () => {
    const { startStep, getScheduled, audio } = await startAlerts();
    await startStep();

    await audio.startRecording();

    await waitFor(() =>
      expect(getScheduled()).toMatchObject([{ isSilent: true }]),
    );
  });
});

describe('the notification permission', () => {
  it('is not requested at launch', async () => {
    const { services, store } = await startAlerts();

    await waitFor(() =>
      expect(store.getState().notificationPermission).not.toBeNull(),
    );

    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested once when a step starts, even if refused', async () => {
    const { services, startStep, setAppState, store } = await startAlerts();
    services.notifications.requestPermission.mockResolvedValue({
      isGranted: false,
      canScheduleExactly: true,
    });
    const isGranted = () => store.getState().notificationPermission?.isGranted;
    await startStep();
    await waitFor(() => expect(isGranted()).toBe(false));

    setAppState('active');
    await waitFor(() => expect(isGranted()).toBe(true));

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('the daily reminder', () => {
  it('skips today once the step has counted', async () => {
    const { enableReminder, getScheduled } = await startAlerts([
      buildBreakInSession(routine, {
        reedId: reed.id,
        startedAt: Date.parse('2027-01-08T09:00Z'),
      }),
    ]);

    await enableReminder();

    expect(getScheduled()[0].triggerAt).toBe(Date.parse('2027-01-09T18:00Z'));
  });

  it('skips today while a session runs', async () => {
    const { database, enableReminder, getScheduled } = await startAlerts();
    await enableReminder();

    await startSession(database, reed.id, Date.parse('2027-01-08T17:58Z'));

    await waitFor(() =>
      expect(getScheduled()[0].triggerAt).toBe(Date.parse('2027-01-09T18:00Z')),
    );
  });

  it('is kept when the running session has been forgotten', async () => {
    const { enableReminder, getScheduled } = await startAlerts([
      buildSession({
        reedId: reed.id,
        startedAt: Date.parse('2027-01-08T09:00Z'),
        endedAt: null,
      }),
    ]);

    await enableReminder();

    expect(getScheduled()[0].triggerAt).toBe(Date.parse('2027-01-08T18:00Z'));
  });

  it('is cancelled when the last due reed retires', async () => {
    const { database, enableReminder, getScheduled } = await startAlerts();
    await enableReminder();

    await updateRecord(database, 'reeds', reed.id, { retiredOn: '2027-01-08' });

    await waitFor(() => expect(getScheduled()).toEqual([]));
  });

  it('is cancelled when it is turned off', async () => {
    const { enableReminder, setReminderTime, getScheduled } =
      await startAlerts();
    await enableReminder();

    setReminderTime(null);

    await waitFor(() => expect(getScheduled()).toEqual([]));
  });

  it('follows the time zone when the app returns to the foreground', async () => {
    const { enableReminder, setAppState, getScheduled } = await startAlerts();
    await enableReminder();

    setTimeZone('America/New_York');
    setAppState('active');

    await waitFor(() =>
      expect(getScheduled()[0].triggerAt).toBe(Date.parse('2027-01-08T23:00Z')),
    );
  });
});
