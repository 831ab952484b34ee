import { act, screen } from '@testing-library/react-native';

import { fetchRecords } from '@database/queries';
import { findRunningSession } from '@database/runningSession';

import { setClock } from '../support/clock';
import { chooseOption, pressButtonTwice } from '../support/interactions';
import { buildReedRecord, buildSession } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { getRunningFields } from '../support/sessions';

const STALE_SEC = 7 * 3600;
const START_SECOND_REED = 'Start session on Box A #2';
const firstReed = buildReedRecord({ label: 'Box A #1' });
const secondReed = buildReedRecord({ label: 'Box A #2' });
const reeds = [firstReed, secondReed];

const openReedsDuringSession = (elapsedSec = 600) => {
  setClock('2027-01-08T10:00Z');
  const session = buildSession({
    reedId: firstReed.id,
    ...getRunningFields(elapsedSec),
  });
  return renderApp({ records: { reeds, sessions: [session] } });
};

const findHeading = (name: string) => screen.findByRole('heading', { name });

describe('Start', () => {
  it('stores one session when tapped twice', async () => {
    const { database } = await renderApp({ records: { reeds } });

    await pressButtonTwice(START_SECOND_REED);
    await screen.findByText(/^Started at/);

    expect(await fetchRecords(database, 'sessions')).toHaveLength(1);
  });

  it('gives haptic feedback', async () => {
    const { services } = await renderApp({ records: { reeds } });

    await pressButton(START_SECOND_REED);
    await screen.findByText(/^Started at/);

    expect(services.haptics.triggerFeedback).toHaveBeenCalledWith('start');
  });
});

describe('Start during another session', () => {
  it('keeps that session when "Stop current session?" is declined', async () => {
    const { database } = await openReedsDuringSession();

    await pressButton(START_SECOND_REED);
    await findHeading('Stop current session?');
    await pressButton('Keep playing');

    expect((await findRunningSession(database))?.reedId).toBe(firstReed.id);
  });

  it('runs the new session behind the Wrap-up of the old one', async () => {
    const { database } = await openReedsDuringSession();

    await pressButton(START_SECOND_REED);
    await pressButton('Stop and start new');
    await screen.findByText('Box A #1 · 10 min');

    expect((await findRunningSession(database))?.reedId).toBe(secondReed.id);
  });

  it('shows the new session once the old one is saved', async () => {
    await openReedsDuringSession();
    await pressButton(START_SECOND_REED);
    await pressButton('Stop and start new');

    await chooseOption('4 stars');
    await pressButton('Save session');

    expect(await screen.findByText(/^Started at/)).toBeOnTheScreen();
  });

  it('asks for the end time of a session older than six hours', async () => {
    await openReedsDuringSession(STALE_SEC);

    await pressButton(START_SECOND_REED);
    await pressButton('Set end time');

    expect(await findHeading('When did you stop?')).toBeOnTheScreen();
  });
});

describe('the bar above the tabs', () => {
  it('shows the elapsed time', async () => {
    await openReedsDuringSession();

    expect(await screen.findByRole('timer')).toHaveTextContent('10:00');
  });

  it('flags a session older than six hours', async () => {
    await openReedsDuringSession(STALE_SEC);

    expect(await screen.findByLabelText(/^Fix end time/)).toBeOnTheScreen();
  });

  it('says that the microphone is recording', async () => {
    const { audio } = await openReedsDuringSession();

    await act(() => audio.startRecording());

    expect(
      await screen.findByRole('button', { name: /Box A #1, recording$/ }),
    ).toHaveTextContent(/Recording/);
  });

  it('opens Wrap-up on Stop', async () => {
    await openReedsDuringSession();

    await pressButton('Stop');

    expect(await findHeading('How did it play?')).toBeOnTheScreen();
  });

  it('asks for the end time of a session older than six hours', async () => {
    await openReedsDuringSession(STALE_SEC);

    await pressButton('Stop');

    expect(await findHeading('When did you stop?')).toBeOnTheScreen();
  });
});
