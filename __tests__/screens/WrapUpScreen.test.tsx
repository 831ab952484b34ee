import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fetchRecords, findRecord } from '@database/queries';
import { findRunningSession } from '@database/runningSession';
import { updateRecord } from '@database/writes';
import type { ReedRecord, Session } from '@domain/records';

import { mockAppState } from '../support/appState';
import { setClock } from '../support/clock';
import { failNextWrite } from '../support/database';
import { chooseOption, pressButtonTwice } from '../support/interactions';
import {
  buildBreakInSession,
  buildReedRecord,
  buildRoutine,
} from '../support/records';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const routine = buildRoutine();
const reed = buildReedRecord({ label: 'Box B #2', routineId: routine.id });
const nextReed = buildReedRecord({ label: 'Box B #3', routineId: routine.id });

const openWrapUp = async ({
  durationSec = 300,
  otherReeds = [] as ReedRecord[],
  otherSessions = [] as Session[],
} = {}) => {
  setClock('2027-01-08T10:00Z');
  const session = buildBreakInSession(routine, {
    reedId: reed.id,
    startedAt: Date.parse('2027-01-08T09:50Z'),
    durationSec,
  });
  const { database, navigation } = await renderApp({
    records: {
      routines: [routine],
      reeds: [reed, ...otherReeds],
      sessions: [session, ...otherSessions],
    },
    route: { name: 'WrapUp', params: { sessionId: session.id } },
  });
  return {
    database,
    sessionId: session.id,
    fetchSession: () => findRecord(database, 'sessions', session.id),
    waitUntilClosed: () =>
      waitFor(() =>
        expect(navigation.getCurrentRoute()?.name).not.toBe('WrapUp'),
      ),
  };
};

describe('saving', () => {
  it('stores the rating and notes', async () => {
    const { fetchSession, waitUntilClosed } = await openWrapUp();

    await chooseOption('4 stars');
    await fillField('Notes', 'Freer today');
    await pressButton('Save session');
    await waitUntilClosed();

    expect(await fetchSession()).toMatchObject({
      rating: 4,
      notes: 'Freer today',
    });
  });

  it('needs a rating', async () => {
    await openWrapUp();

    await pressButton('Save session');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Choose a rating to save this session.',
    );
  });

  it('retires the reed when that is ticked', async () => {
    const { database, waitUntilClosed } = await openWrapUp();

    await chooseOption('1 star');
    await userEvent.press(
      screen.getByRole('checkbox', { name: 'Retire this reed' }),
    );
    await pressButton('Save session');
    await waitUntilClosed();

    expect(await fetchRecords(database, 'reeds')).toMatchObject([
      { retiredOn: '2027-01-08' },
    ]);
  });

  it('keeps the notes on screen when the write fails', async () => {
    const { database } = await openWrapUp();
    await chooseOption('4 stars');
    await fillField('Notes', 'Freer today');

    failNextWrite(database);
    await pressButton('Save session');
    await screen.findByText('Couldn’t save that. Please try again.');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Freer today');
  });
});

describe('leaving without saving', () => {
  it('keeps typed notes', async () => {
    const { fetchSession, waitUntilClosed } = await openWrapUp();

    await fillField('Notes', 'Stuffy');
    await pressButton('Minimise');
    await waitUntilClosed();

    expect(await fetchSession()).toMatchObject({
      rating: null,
      notes: 'Stuffy',
    });
  });

  it('keeps a rating that another device stored meanwhile', async () => {
    const { database, sessionId, fetchSession, waitUntilClosed } =
      await openWrapUp();
    await fillField('Notes', 'Stuffy');

    await act(() =>
      updateRecord(database, 'sessions', sessionId, { rating: 4 }),
    );
    await screen.findByRole('radio', { name: '4 stars', checked: true });
    await pressButton('Minimise');
    await waitUntilClosed();

    expect(await fetchSession()).toMatchObject({ rating: 4, notes: 'Stuffy' });
  });

  it('stores typed notes when the app goes to the background', async () => {
    const setAppState = mockAppState();
    const { fetchSession } = await openWrapUp();
    await fillField('Notes', 'Stuffy');

    await act(async () => setAppState('background'));

    await waitFor(async () =>
      expect((await fetchSession())?.notes).toBe('Stuffy'),
    );
  });

  it('asks first when the notes cannot be stored', async () => {
    const { database } = await openWrapUp();
    await fillField('Notes', 'Stuffy');

    failNextWrite(database);
    await pressButton('Minimise');

    expect(
      await screen.findByText('Leave without your rating and notes?'),
    ).toBeOnTheScreen();
  });

  it('deletes a discarded session after a confirmation', async () => {
    const { fetchSession, waitUntilClosed } = await openWrapUp();
    await fillField('Notes', 'Started by mistake');

    await pressButton('Discard');
    await pressButton('Discard session');
    await waitUntilClosed();

    expect(await fetchSession()).toBeNull();
  });
});

describe('the step outcome', () => {
  it('names the next step after one that counted', async () => {
    await openWrapUp();

    expect(
      await screen.findByText('Next: 5 minutes, tomorrow'),
    ).toBeOnTheScreen();
  });

  it('says why a short step did not count', async () => {
    await openWrapUp({ durationSec: 239 });

    expect(
      await screen.findByText('It needs at least 4 min in one session.'),
    ).toBeOnTheScreen();
  });

  it('says why a second step on one day did not count', async () => {
    const earlierStep = buildBreakInSession(routine, {
      reedId: reed.id,
      startedAt: Date.parse('2027-01-08T08:00Z'),
    });

    await openWrapUp({ otherSessions: [earlierStep] });

    expect(
      await screen.findByText('Only one step counts each day.'),
    ).toBeOnTheScreen();
  });

  it('follows a corrected duration', async () => {
    await openWrapUp({ durationSec: 180 });

    await pressButton(/Correct duration/);
    await fillField('Minutes', '4');
    await pressButton('Save duration');

    expect(await screen.findByText('Step 1 done')).toBeOnTheScreen();
  });
});

describe('while another reed is due', () => {
  it('starts that reed', async () => {
    const { database } = await openWrapUp({ otherReeds: [nextReed] });

    await chooseOption('4 stars');
    await pressButton('Save and start Box B #3');
    await screen.findByRole('heading', { name: 'Box B #3' });

    expect((await findRunningSession(database))?.reedId).toBe(nextReed.id);
  });

  it('starts one session when tapped twice', async () => {
    const { database, waitUntilClosed } = await openWrapUp({
      otherReeds: [nextReed],
    });

    await chooseOption('4 stars');
    await pressButtonTwice('Save and start Box B #3');
    await waitUntilClosed();

    expect(await fetchRecords(database, 'sessions')).toHaveLength(2);
  });
});
