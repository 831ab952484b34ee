import { act, screen, waitFor } from '@testing-library/react-native';

import { countRecords, findRecord } from '@database/queries';
import { deleteReed } from '@database/reedWrites';
import { updateRecord } from '@database/writes';
import type { RecordSet, Settings } from '@domain/records';

import { setClock } from '../support/clock';
import { chooseOption } from '../support/interactions';
import {
  buildAdjustment,
  buildBreakInSession,
  buildInstrument,
  buildMouthpiece,
  buildRatedSessions,
  buildReedRecord,
  buildRoutine,
  buildSession,
} from '../support/records';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { getRunningFields } from '../support/sessions';

const HOUR_SEC = 3600;
const reed = buildReedRecord({ notes: 'Golden cane' });
const reedId = reed.id;

const renderDetail = (records: RecordSet = {}, settings?: Partial<Settings>) =>
  renderApp({
    records: { reeds: [reed], ...records },
    settings,
    route: { name: 'ReedDetail', params: { reedId } },
  });

beforeEach(() => {
  setClock('2027-01-08T10:00Z');
});

describe('figures and tabs', () => {
  it('shows the days since the last session', async () => {
    await renderDetail({
      sessions: [
        buildSession({ reedId, startedAt: Date.parse('2027-01-05T22:00Z') }),
      ],
    });

    expect(await screen.findByText(/rested 3 days/)).toBeVisible();
  });

  it('renders only the first rows of a history of 200 sessions', async () => {
    await renderDetail({
      sessions: buildRatedSessions(Array(200).fill(4), { reedId }),
    });

    const rows = await screen.findAllByText(/· 10 min$/);
    expect(rows.length).toBeLessThan(50);
  });

  it('shows a dash for the average of an unplayed reed', async () => {
    await renderDetail();

    expect(await screen.findByLabelText('Average: —')).toBeVisible();
  });

  it('charts only the rated sessions', async () => {
    await renderDetail({
      sessions: buildRatedSessions([3, null, 5], { reedId }),
    });

    expect(
      await screen.findByRole('img', {
        name: /2 ratings, average 4.0, first 3, latest 5/,
      }),
    ).toBeVisible();
  });

  it('marks an unrated session in the history', async () => {
    await renderDetail({ sessions: [buildSession({ reedId })] });

    expect(await screen.findByText('Needs rating')).toBeVisible();
  });

  it('labels the start time of a session without details', async () => {
    await renderDetail({ sessions: [buildSession({ reedId })] });

    expect(await screen.findByText(/^Started at \d/)).toBeVisible();
  });

  it('names a deleted mouthpiece among the setups', async () => {
    const instrument = buildInstrument();
    const mouthpiece = buildMouthpiece({
      instrumentId: instrument.id,
      deleted: true,
    });
    await renderDetail({
      instruments: [instrument],
      mouthpieces: [mouthpiece],
      sessions: buildRatedSessions([4, 5], {
        reedId,
        instrumentId: instrument.id,
        mouthpieceId: mouthpiece.id,
      }),
    });

    await chooseOption('Setups');

    expect(screen.getByText('Buffet R13 · Vandoren B40')).toBeVisible();
    expect(screen.getByText('2 sessions · 20 min')).toBeVisible();
  });

  it('keeps a completed break-in in the history after its routine is deleted', async () => {
    const routine = buildRoutine({ deleted: true });
    await renderDetail({
      routines: [routine],
      reeds: [{ ...reed, routineId: routine.id }],
      sessions: [buildBreakInSession(routine, { reedId, stepCount: 1 })],
    });

    expect(await screen.findByText('Broken in')).toBeVisible();
  });

  it('shows the notes', async () => {
    await renderDetail();

    await chooseOption('Notes');

    expect(screen.getByText('Golden cane')).toBeVisible();
  });

  it('edits the notes without leaving the reed', async () => {
    await renderDetail();
    await chooseOption('Notes');

    await pressButton('Edit notes');
    await fillField('Notes', 'Darker now');
    await pressButton('Save notes');

    expect(await screen.findByText('Darker now')).toBeVisible();
  });

  it('leads back to Reeds when another device deletes the reed', async () => {
    const { database } = await renderDetail();
    await screen.findByRole('heading', { name: reed.label });

    await act(() => deleteReed(database, reedId));
    await pressButton('Back to Reeds');

    expect(await screen.findByRole('heading', { name: 'Reeds' })).toBeVisible();
  });
});

describe('break-in', () => {
  const routine = buildRoutine();
  const records = {
    routines: [routine],
    reeds: [{ ...reed, routineId: routine.id }],
    sessions: [buildBreakInSession(routine, { reedId })],
  };

  it('shows the next step', async () => {
    await renderDetail(records);

    expect(await screen.findByText('Day 2 of 2, step 2 of 2')).toBeVisible();
  });

  it('makes the reed active when it is ended early', async () => {
    await renderDetail(records);

    await pressButton('End break-in now');
    await pressButton('End break-in');

    expect(await screen.findByText('Active')).toBeVisible();
  });
});

describe('retirement', () => {
  it('explains a hint from low ratings', async () => {
    await renderDetail({
      sessions: buildRatedSessions([2, 2, 3, 2, 2], { reedId }),
    });

    expect(
      await screen.findByText('Last 5 ratings average 2.2, below your 2.5'),
    ).toBeVisible();
  });

  it('shows no life left beside a retire hint', async () => {
    const sessions = buildRatedSessions([1, 1, 1, 1, 1], { reedId });
    await renderDetail({ sessions }, { retireMaxHours: 10 });

    await screen.findByText('Time to retire');

    expect(screen.queryByText('Life left')).toBeNull();
  });

  it('shows hours just over the limit as more than the limit', async () => {
    const sessions = buildRatedSessions([5, 5, 5, 5, 5], {
      reedId,
      durationSec: 2 * HOUR_SEC + 1,
    });
    await renderDetail({ sessions }, { retireMaxHours: 10 });

    expect(
      await screen.findByText('Played for 10.1 h, over your limit of 10 h'),
    ).toBeVisible();
  });

  it('adds the date and the reason to the history', async () => {
    await renderDetail();

    await pressButton('Retire');
    await chooseOption('Chipped');
    await pressButton('Retire reed');

    expect(await screen.findByText('Today · Chipped')).toBeVisible();
  });

  it('makes a retired reed active on Unretire', async () => {
    await renderDetail({ reeds: [{ ...reed, retiredOn: '2027-01-02' }] });

    await pressButton('Unretire');

    expect(await screen.findByText('Active')).toBeVisible();
  });
});

describe('life left', () => {
  const buildJournal = (retiredHours: number[]) => {
    const retiredReeds = retiredHours.map(() =>
      buildReedRecord({ retiredOn: '2027-01-02' }),
    );
    return {
      reeds: [reed, ...retiredReeds],
      sessions: [
        buildSession({ reedId, durationSec: 9 * HOUR_SEC }),
        ...retiredReeds.map(({ id }, index) =>
          buildSession({
            reedId: id,
            durationSec: retiredHours[index] * HOUR_SEC,
          }),
        ),
      ],
    };
  };

  it('compares the hours with the median of three retired reeds', async () => {
    await renderDetail(buildJournal([10, 12, 20]));

    expect(
      await screen.findByText(/9 h of a typical 12 h.* 3 retired reeds/),
    ).toBeVisible();
  });

  it('recalculates when a session moves off a retired reed', async () => {
    const journal = buildJournal([10, 12, 20, 30]);
    const { database } = await renderDetail(journal);
    await screen.findByText(/a typical 16 h/);

    const longestSession = journal.sessions[4];
    await act(() =>
      updateRecord(database, 'sessions', longestSession.id, { reedId }),
    );

    expect(await screen.findByText(/a typical 12 h/)).toBeVisible();
  });

  it('uses the hours limit with only two retired reeds', async () => {
    await renderDetail(buildJournal([10, 12]), { retireMaxHours: 30 });

    expect(
      await screen.findByText('Played 9 h of your 30 h limit.'),
    ).toBeVisible();
  });
});

describe('adjustments', () => {
  const sessions = buildRatedSessions([2, 3, 5], { reedId });
  const adjustment = buildAdjustment({
    reedId,
    adjustedAt: sessions[2].startedAt - 1,
  });

  it('logs one into the history', async () => {
    await renderDetail();

    await pressButton('Log an adjustment');
    await chooseOption('Clipping');
    await fillField('Notes', 'Half a millimetre');
    await pressButton('Save adjustment');

    expect(
      await screen.findByRole('button', { name: 'Clipping' }),
    ).toHaveTextContent(/Today · Half a millimetre/);
  });

  it('shows the average rating before and after', async () => {
    await renderDetail({ sessions, adjustments: [adjustment] });

    expect(
      await screen.findByRole('button', { name: 'Sanding' }),
    ).toHaveTextContent(/before 2.5.*after 5.0/);
  });

  it('keeps the day of one logged in another time zone when its note changes', async () => {
    const { database } = await renderDetail({
      adjustments: [{ ...adjustment, localDate: '2027-01-03' }],
    });

    await pressButton('Sanding');
    await fillField('Notes', 'Flattened the back');
    await pressButton('Save adjustment');

    await screen.findByRole('button', { name: /Flattened the back/ });
    expect(
      await findRecord(database, 'adjustments', adjustment.id),
    ).toMatchObject({ localDate: '2027-01-03' });
  });

  it('keeps a field that another device changed during the edit', async () => {
    const { database } = await renderDetail({ adjustments: [adjustment] });
    await pressButton('Sanding');
    await fillField('Notes', 'Flattened the back');
    await act(() =>
      updateRecord(database, 'adjustments', adjustment.id, {
        type: 'scraping',
      }),
    );
    await screen.findByRole('radio', { name: 'Scraping', checked: true });

    await pressButton('Save adjustment');

    expect(
      await screen.findByRole('button', { name: /Flattened the back/ }),
    ).toHaveTextContent(/Scraping/);
  });

  it('saves the edit of one that another device deleted meanwhile', async () => {
    const { database } = await renderDetail({ adjustments: [adjustment] });
    await pressButton('Sanding');
    await fillField('Notes', 'Flattened the back');
    await act(() =>
      updateRecord(database, 'adjustments', adjustment.id, { deleted: true }),
    );
    await waitFor(() =>
      expect(screen.queryByLabelText('Delete adjustment')).toBeNull(),
    );

    await pressButton('Save adjustment');

    expect(
      await screen.findByRole('button', { name: /Flattened the back/ }),
    ).toBeVisible();
  });

  it('deletes one after a confirmation', async () => {
    const { database } = await renderDetail({ adjustments: [adjustment] });

    await pressButton('Sanding');
    await pressButton('Delete adjustment');
    await pressButton('Delete');

    await screen.findByRole('button', { name: 'Start Session' });
    expect(await countRecords(database, 'adjustments')).toBe(0);
  });
});

describe('during a session on the reed', () => {
  const buildRunningSession = () =>
    buildSession({ reedId, ...getRunningFields(600) });

  it('does not offer Retire', async () => {
    await renderDetail({ sessions: [buildRunningSession()] });
    await screen.findByRole('button', { name: 'Open Session' });

    expect(screen.queryByRole('button', { name: 'Retire' })).toBeNull();
  });

  it('offers Open Session although the reed is retired', async () => {
    await renderDetail({
      reeds: [{ ...reed, retiredOn: '2027-01-08' }],
      sessions: [buildRunningSession()],
    });

    expect(
      await screen.findByRole('button', { name: 'Open Session' }),
    ).toBeVisible();
  });
});
