import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import * as historyQueries from '@database/historyQueries';
import { startSession, stopSession } from '@database/runningSession';
import { updateRecord } from '@database/writes';
import type { Session } from '@domain/records';

import { setClock } from '../support/clock';
import { insertRecords } from '../support/database';
import { chooseOption } from '../support/interactions';
import {
  buildMouthpiece,
  buildRatedSessions,
  buildReedRecord,
  buildSession,
} from '../support/records';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const V12 = { brand: 'Vandoren', cut: 'V12', strength: '3.5' };
const deletedMouthpiece = buildMouthpiece({ name: 'B40', deleted: true });
const activeReed = buildReedRecord({ ...V12, label: 'Reed A' });
const retiredReed = buildReedRecord({
  ...V12,
  label: 'Reed B',
  retiredOn: '2026-07-01',
});

const ratedSession = buildSession({
  reedId: activeReed.id,
  mouthpieceId: deletedMouthpiece.id,
  startedAt: Date.parse('2027-01-04T10:00Z'),
  durationSec: 1800,
  rating: 5,
  notes: 'Humidity 80%',
});
const unratedSession = buildSession({
  reedId: activeReed.id,
  startedAt: Date.parse('2027-01-08T09:00Z'),
  durationSec: 600,
  notes: 'Stuffy',
});
const oldSession = buildSession({
  reedId: retiredReed.id,
  startedAt: Date.parse('2026-06-01T10:00Z'),
  durationSec: 9000,
  rating: 2,
});

const renderJournal = (
  sessions: Session[] = [ratedSession, unratedSession, oldSession],
) =>
  renderApp({
    tab: 'Journal',
    records: {
      mouthpieces: [deletedMouthpiece],
      reeds: [activeReed, retiredReed],
      sessions,
    },
  });

const openTab = (name: string) =>
  userEvent.press(screen.getByRole('tab', { name }));

const leaveJournal = async () => {
  await openTab('Reeds');
  await screen.findByText('Up next');
};

const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

const expectImage = async (name: string) =>
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();

beforeEach(() => {
  setClock('2027-01-08T12:00Z');
});

describe('without sessions', () => {
  it.each([
    ['Add a reed', [], 'ReedEditor'],
    ['Add a session', [activeReed], 'SessionEditor'],
  ])('offers "%s" as the next step', async (label, reeds, routeName) => {
    const { navigation } = await renderApp({
      tab: 'Journal',
      records: { reeds },
    });

    await pressButton(label);

    expect(navigation.getCurrentRoute()?.name).toBe(routeName);
  });
});

describe('Overview', () => {
  it('describes the bars of this week', async () => {
    await renderJournal();

    await expectImage('Playing time by day. Monday: 30 min. Friday: 10 min.');
  });

  it('describes the last 20 weeks', async () => {
    await renderJournal();

    await expectImage(
      'Practice calendar. You played in 1 of 20 weeks, most in the week of 4 Jan: 40 min.',
    );
  });

  it('describes empty charts when every session is older', async () => {
    await renderJournal([oldSession]);

    await expectImage('Playing time by day. No sessions.');
    await expectImage('Practice calendar. No sessions.');
  });

  it('shows the lifespan and rating of a make over all history', async () => {
    await renderJournal();

    await expectText('Vandoren V12 · 3.5');
    await expectText('2.5 h');
    await expectImage('Rated 3.5 out of 5');
  });

  it('shows a make without a lifespan after one session', async () => {
    await renderJournal([unratedSession]);

    await expectText('Clarinet · 1 reed');
  });

  it('shows the rating of a mouthpiece, even a deleted one', async () => {
    await renderJournal();

    await expectText('B40');
    await expectImage('Rated 5.0 out of 5');
  });

  it('retries a history that failed to load', async () => {
    jest
      .spyOn(historyQueries, 'fetchHistoryStatistics')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderJournal();

    await pressButton('Try again');

    await expectText('2.5 h');
  });

  it('reads no history for a session played on another tab', async () => {
    const fetchSpy = jest.spyOn(historyQueries, 'fetchHistoryStatistics');
    const { database } = await renderJournal();
    await expectText('2.5 h');
    await leaveJournal();
    fetchSpy.mockClear();

    await act(() => startSession(database, activeReed.id, Date.now()));
    await act(() => stopSession(database, Date.now()));

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('shows a session saved while another tab had focus', async () => {
    const { database } = await renderJournal([ratedSession]);
    await expectText('Clarinet · 1 reed');
    await leaveJournal();
    await act(() => insertRecords(database, { sessions: [oldSession] }));

    await openTab('Journal');

    await expectText('2.5 h');
  });
});

describe('Sessions', () => {
  const renderSessions = async (sessions?: Session[]) => {
    const app = await renderJournal(sessions);
    await chooseOption('Sessions');
    return app;
  };

  const expectDays = (expected: string[]) =>
    waitFor(() => {
      const headings = screen.getAllByRole('heading');
      expect(headings.map(heading => heading.props.children)).toEqual([
        'Journal',
        ...expected,
      ]);
    });

  const showUnrated = async () =>
    userEvent.press(
      await screen.findByRole('checkbox', { name: 'Needs rating · 1' }),
    );

  it('lists the days, latest first', async () => {
    await renderSessions();

    await expectDays(['Today', 'Mon 4 Jan', 'Mon 1 Jun 2026']);
  });

  it('opens a session in the editor', async () => {
    const { navigation } = await renderSessions();

    await pressButton(/Reed B · 2 h 30 min/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'SessionEditor',
      params: { sessionId: oldSession.id },
    });
  });

  it('searches notes for plain text', async () => {
    await renderSessions();

    await fillField('Search notes', '%');

    await expectDays(['Mon 4 Jan']);
  });

  it('clears a search that matches nothing', async () => {
    await renderSessions();

    await fillField('Search notes', '_');
    await pressButton('Show all sessions');

    await expectDays(['Today', 'Mon 4 Jan', 'Mon 1 Jun 2026']);
  });

  it('narrows the list to sessions that need a rating', async () => {
    await renderSessions();

    await showUnrated();

    await expectDays(['Today']);
  });

  it('says so when the last unrated session is rated', async () => {
    const { database } = await renderSessions();
    await showUnrated();

    await act(() =>
      updateRecord(database, 'sessions', unratedSession.id, { rating: 4 }),
    );

    await expectText('Every session is rated');
  });

  it('loads the next page at the end of the list', async () => {
    const firstPage = buildRatedSessions(Array(100).fill(4), {
      reedId: activeReed.id,
    });
    await renderSessions([...firstPage, oldSession]);
    await expectText('Mon 4 Jan');
    expect(screen.queryByText('Mon 1 Jun 2026')).not.toBeOnTheScreen();

    await waitFor(async () => {
      const [row] = screen.getAllByText('Reed A · 10 min');
      await fireEventAsync.scroll(row, {
        nativeEvent: { contentOffset: { x: 0, y: 100_000 } },
      });
      expect(screen.getByText('Mon 1 Jun 2026')).toBeOnTheScreen();
    });
  });
});
