import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { fetchRecords } from '@database/queries';
import type { InstrumentType, RecordSet, Session } from '@domain/records';

import { mockAppState } from '../support/appState';
import { setClock } from '../support/clock';
import { chooseOption } from '../support/interactions';
import {
  buildBreakInSession,
  buildInstrument,
  buildMouthpiece,
  buildReedRecord,
  buildRoutine,
} from '../support/records';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { getRunningFields } from '../support/sessions';
import { createTickRecorder } from '../support/timerTick';

const routine = buildRoutine();
const reed = buildReedRecord({ routineId: routine.id });
const instrument = buildInstrument();

const buildStep = (overrides: Partial<Session>) =>
  buildBreakInSession(routine, {
    reedId: reed.id,
    instrumentId: instrument.id,
    ...overrides,
  });

const openSession = (elapsedSec: number, records: RecordSet = {}) =>
  renderApp({
    records: {
      routines: [routine],
      reeds: [reed],
      instruments: [instrument],
      sessions: [buildStep(getRunningFields(elapsedSec))],
      ...records,
    },
    route: { name: 'Session' },
  });

const findButton = (name: string) => screen.findByRole('button', { name });

beforeEach(() => {
  setClock('2027-01-08T10:00Z');
});

describe('the timer', () => {
  it('shows 20 minutes more after the phone was locked for 20 minutes', async () => {
    const setAppState = mockAppState();
    await openSession(60);
    const timer = await screen.findByRole('timer');

    await act(async () => setAppState('background'));
    setClock('2027-01-08T10:20Z');
    await act(async () => setAppState('active'));

    expect(timer).toHaveTextContent('21:00');
  });

  it('stores the session as soon as it is stopped', async () => {
    const { database } = await openSession(75);

    await pressButton('Stop');
    await screen.findByText('How did it play?');

    expect(await fetchRecords(database, 'sessions')).toMatchObject([
      { durationSec: 75, endedAt: Date.now(), rating: null },
    ]);
  });

  it('says so when no session runs', async () => {
    await openSession(0, { sessions: [] });

    expect(await screen.findByText('No session is running')).toBeOnTheScreen();
  });
});

describe('a tick', () => {
  const recordSecondTick = async () => {
    const recordTick = createTickRecorder();
    const { database } = await openSession(0);
    await findButton('Instrument: Buffet R13');
    await recordTick(database, 1);
    return recordTick(database, 2);
  };

  it('renders only the timer and its meter', async () => {
    const { renderedTexts } = await recordSecondTick();

    expect(new Set(renderedTexts)).toEqual(
      new Set([
        'Day 1 of 2, step 1 of 2',
        '00:02',
        'of 5 min · counts at 4:00',
      ]),
    );
  });

  it('writes nothing', async () => {
    expect((await recordSecondTick()).writeCount).toBe(0);
  });
});

describe('a break-in step', () => {
  it('fills the meter towards the target', async () => {
    await openSession(150);

    expect(
      await screen.findByRole('progressbar', { name: 'Step progress bar' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  it('becomes an ordinary session when the switch is turned off', async () => {
    const { database } = await openSession(60);

    await userEvent.press(
      await screen.findByRole('switch', { name: 'Break-in session' }),
    );
    await screen.findByText(/^Started at/);

    expect(await fetchRecords(database, 'sessions')).toMatchObject([
      { isBreakIn: false, targetDurationSec: null },
    ]);
  });

  it('is switched off after the reed is given another routine', async () => {
    const otherRoutine = buildRoutine();

    await openSession(60, {
      routines: [routine, otherRoutine],
      reeds: [{ ...reed, routineId: otherRoutine.id }],
    });

    expect(
      await screen.findByRole('switch', { name: 'Break-in session' }),
    ).not.toBeChecked();
  });

  it('has no meter once a step has counted today', async () => {
    await openSession(0, {
      sessions: [
        buildStep({ startedAt: Date.parse('2027-01-08T09:00Z') }),
        buildStep({ stepIndex: 1, ...getRunningFields(60) }),
      ],
    });

    await screen.findByText('Today’s step is done');

    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('the setup', () => {
  const openSessionOn = (type: InstrumentType) =>
    openSession(0, {
      reeds: [{ ...reed, instrument: type }],
      instruments: [{ ...instrument, type }],
    });

  it('selects a mouthpiece added during the session', async () => {
    await openSession(0);

    await pressButton('Mouthpiece');
    await pressButton('Add mouthpiece');
    await fillField('Name', 'BD5');
    await pressButton('Save mouthpiece');

    expect(await findButton('Mouthpiece: BD5')).toBeOnTheScreen();
  });

  it('selects an instrument added during the session', async () => {
    await openSession(0);

    await pressButton('Instrument: Buffet R13');
    await pressButton('Add instrument');
    await fillField('Name', 'Bass');
    await pressButton('Save instrument');

    expect(await findButton('Instrument: Bass')).toBeOnTheScreen();
  });

  it('changes the mouthpiece with the instrument', async () => {
    const bass = buildInstrument({ name: 'Bass' });
    await openSession(0, {
      instruments: [instrument, bass],
      mouthpieces: [buildMouthpiece({ name: 'B50', instrumentId: bass.id })],
    });

    await pressButton('Instrument: Buffet R13');
    await chooseOption('Bass');

    expect(await findButton('Mouthpiece: B50')).toBeOnTheScreen();
  });

  it('offers a bocal for a bassoon', async () => {
    await openSessionOn('bassoon');

    expect(await findButton('Bocal')).toBeOnTheScreen();
  });

  it('hides the mouthpiece for an oboe that has none', async () => {
    await openSessionOn('oboe');

    await findButton('Instrument: Buffet R13');

    expect(screen.queryByRole('button', { name: 'Mouthpiece' })).toBeNull();
  });
});

describe('after six hours', () => {
  const chooseEndTime = async (time: string) => {
    await pressButton(/^End time/);
    fireEvent(screen.getByTestId('date-picker'), 'change', new Date(time));
    await pressButton('Done');
  };

  it('stores the end time that the player gives', async () => {
    await openSession(7 * 3600);

    await chooseEndTime('2027-01-08T03:40Z');
    await pressButton('Stop at this time');

    expect(await screen.findByText('Box A #1 · 40 min')).toBeOnTheScreen();
  });

  it('refuses an end time in the future', async () => {
    await openSession(7 * 3600);

    await chooseEndTime('2027-01-08T11:00Z');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A session can’t end in the future.',
    );
  });

  it('keeps the whole time when the player has only just finished', async () => {
    await openSession(7 * 3600);

    await pressButton('I’ve only just finished');

    expect(await screen.findByText('Box A #1 · 7 h')).toBeOnTheScreen();
  });
});
