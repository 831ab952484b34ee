import {
  act,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import times from 'lodash/times';

import { findRunningSession } from '@database/runningSession';
import { updateRecord } from '@database/writes';
import type { RecordSet } from '@domain/records';

import { setClock } from '../support/clock';
import { chooseOption } from '../support/interactions';
import {
  buildBreakInSession,
  buildInstrument,
  buildMouthpiece,
  buildRatedSessions,
  buildReedRecord,
  buildRoutine,
  buildSession,
} from '../support/records';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const routine = buildRoutine();
const clarinet = buildInstrument();
const mouthpiece = buildMouthpiece({ instrumentId: clarinet.id });
const activeReed = buildReedRecord({ label: 'Reed #2', strength: '3.5' });
const oboeReed = buildReedRecord({ label: 'Reed #10', instrument: 'oboe' });
const newReed = buildReedRecord({ label: 'Reed #20', routineId: routine.id });
const retiredReed = buildReedRecord({
  label: 'Reed #1',
  brand: 'Rigotti',
  retiredOn: '2027-01-02',
});

const buildTodaysStep = () =>
  buildBreakInSession(routine, { reedId: newReed.id, startedAt: Date.now() });

const renderReeds = async (overrides: RecordSet = {}) => {
  const app = await renderApp({
    records: {
      routines: [routine],
      instruments: [clarinet],
      mouthpieces: [mouthpiece],
      reeds: [oboeReed, activeReed, newReed, retiredReed],
      sessions: [
        ...buildRatedSessions([4, 5], {
          reedId: activeReed.id,
          mouthpieceId: mouthpiece.id,
        }),
        ...buildRatedSessions([3], { reedId: retiredReed.id }),
      ],
      ...overrides,
    },
  });
  await screen.findByRole('button', { name: 'Status' });
  return app;
};

const expectRowLabels = (expected: string[]) =>
  waitFor(() => {
    const rows = screen.queryAllByRole('button', { name: /\d+ sessions?$/ });
    expect(
      rows.map(row => within(row).getByText(/^Reed #/).props.children),
    ).toEqual(expected);
  });

const findRow = async (label: string) => {
  const buttons = await screen.findAllByRole('button', { name: label });
  // The Up next card can repeat the label, above the rows.
  return buttons[buttons.length - 1];
};

const chooseFilter = async (filterName: string, optionName: string) => {
  await pressButton(filterName);
  await chooseOption(optionName);
};

const runRowAction = async (label: string, actionName: string) =>
  fireEventAsync(await findRow(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

const findNextReedCard = (summary: string) =>
  screen.findByRole('button', { name: `Up next: ${summary}` });

beforeEach(() => {
  setClock('2027-01-08T10:00Z');
});

describe('the list', () => {
  it('shows the empty message without reeds', async () => {
    await renderApp();

    expect(
      await screen.findByText('No reeds yet – add your first reed.'),
    ).toBeVisible();
  });

  it('offers to import a spreadsheet without reeds', async () => {
    const { navigation } = await renderApp();

    await pressButton('Import a spreadsheet');

    expect(navigation.getCurrentRoute()?.name).toBe('ExportImport');
  });

  it('lists breaking-in reeds, then active ones in natural order, with Retired collapsed', async () => {
    await renderReeds();

    await expectRowLabels(['Reed #20', 'Reed #2', 'Reed #10']);
  });

  it('shows the instrument, strength, session count and average on a row', async () => {
    await renderReeds();

    const row = within(await findRow('Reed #2'));
    expect(row.getByText('Clarinet · 3.5 · 2 sessions')).toBeVisible();
    expect(row.getByLabelText('Rated 4.5 out of 5')).toBeVisible();
  });

  it('loads the figures of a retired reed when its group expands', async () => {
    await renderReeds();

    await pressButton('Retired, 1 reed');

    expect(await screen.findByText('Clarinet · 1 session')).toBeVisible();
  });

  it('renders only the first rows of 300 retired reeds', async () => {
    await renderReeds({
      reeds: times(300, () => buildReedRecord({ retiredOn: '2027-01-02' })),
    });

    await pressButton('Retired, 300 reeds');

    const rows = await screen.findAllByText('Clarinet · 0 sessions');
    expect(rows.length).toBeLessThan(50);
  });

  it('marks a breaking-in reed as due', async () => {
    await renderReeds();

    expect(await findRow('Reed #20')).toHaveTextContent(/Due today/);
  });

  it('marks a breaking-in reed as done after its step', async () => {
    await renderReeds({ sessions: [buildTodaysStep()] });

    expect(screen.getByLabelText('Done today')).toBeVisible();
  });

  it('starts a session from a row', async () => {
    const { database } = await renderReeds();

    await pressButton('Start session on Reed #10');

    await screen.findByRole('button', { name: 'Stop' });
    expect(await findRunningSession(database)).toMatchObject({
      reedId: oboeReed.id,
    });
  });

  it('retires a reed with its row action', async () => {
    await renderReeds();

    await runRowAction('Reed #2', 'Retire');
    await pressButton('Retire reed');

    expect(
      await screen.findByRole('button', { name: 'Retired, 2 reeds' }),
    ).toBeVisible();
  });

  it('unretires a reed with its row action', async () => {
    await renderReeds();
    await pressButton('Retired, 1 reed');

    await runRowAction('Reed #1', 'Unretire');

    expect(
      await screen.findByRole('button', { name: 'Start session on Reed #1' }),
    ).toBeVisible();
  });
});

describe('filters and search', () => {
  it.each([
    ['Instrument', 'Oboe', 'Reed #10'],
    ['Mouthpiece', 'Vandoren B40', 'Reed #2'],
    ['Status', 'Breaking in', 'Reed #20'],
    ['Status', 'Retired', 'Reed #1'],
  ])('%s "%s" leaves %s', async (filterName, optionName, expected) => {
    await renderReeds();

    await chooseFilter(filterName, optionName);

    await expectRowLabels([expected]);
  });

  it('stops filtering by a mouthpiece that is deleted', async () => {
    const { database } = await renderReeds();
    await chooseFilter('Mouthpiece', 'Vandoren B40');
    await expectRowLabels(['Reed #2']);

    await act(() =>
      updateRecord(database, 'mouthpieces', mouthpiece.id, { deleted: true }),
    );

    expect(await findRow('Reed #10')).toBeVisible();
  });

  it('searches retired reeds too', async () => {
    await renderReeds();

    await pressButton('Search');
    await fillField('Search reeds', 'rigotti');

    await expectRowLabels(['Reed #1']);
  });

  it('offers to clear filters that match nothing', async () => {
    await renderReeds();
    await chooseFilter('Instrument', 'Oboe');
    await chooseFilter('Status', 'Retired');

    await pressButton('Clear filters');

    expect(await findRow('Reed #2')).toBeVisible();
  });
});

describe('Up next', () => {
  it('suggests a due break-in step first', async () => {
    await renderReeds();

    expect(
      await findNextReedCard('Reed #20. Break-in day 1 of 2 · 5 min'),
    ).toBeVisible();
  });

  it('moves to the next reed on Skip', async () => {
    await renderReeds({
      sessions: [
        buildSession({
          reedId: activeReed.id,
          startedAt: Date.parse('2027-01-05T10:00Z'),
        }),
      ],
    });

    await pressButton('Skip');

    expect(await findNextReedCard('Reed #2. Rested 3 days')).toBeVisible();
  });

  it('follows the instrument filter', async () => {
    await renderReeds();

    await chooseFilter('Instrument', 'Oboe');

    expect(await findNextReedCard('Reed #10. Not played yet')).toBeVisible();
  });

  it('follows a filter on one of two clarinets', async () => {
    const bassClarinet = buildInstrument({ name: 'Bass clarinet' });
    const bassReed = buildReedRecord({
      label: 'Reed #30',
      instrumentId: bassClarinet.id,
    });
    await renderReeds({
      instruments: [clarinet, bassClarinet],
      reeds: [activeReed, bassReed],
    });

    await chooseFilter('Instrument', 'Bass clarinet');

    expect(await findNextReedCard('Reed #30. Not played yet')).toBeVisible();
  });

  it('says when the next step is due once nothing is left to play', async () => {
    await renderReeds({
      reeds: [newReed],
      sessions: [buildTodaysStep()],
    });

    expect(screen.getByText('Reed #20 is due again tomorrow.')).toBeVisible();
  });
});
