import { range } from 'd3-array';

import {
  countUnratedSessions,
  fetchJournalStatus,
  fetchSessionPage,
  fetchSessionsSince,
} from '@database/journalQueries';
import type { Session } from '@domain/records';
import { NO_SESSION_FILTERS } from '@domain/sessionSearch';

import { createTestDatabase } from '../support/database';
import { buildReedRecord, buildSession } from '../support/records';

const reed = buildReedRecord();

const createJournal = (sessions: Partial<Session>[]) =>
  createTestDatabase({
    reeds: [reed],
    sessions: sessions.map(fields =>
      buildSession({ reedId: reed.id, ...fields }),
    ),
  });

describe('a running session', () => {
  const createRunningJournal = () => createJournal([{ endedAt: null }]);

  it('is not the first session of the journal', async () => {
    expect(await fetchJournalStatus(await createRunningJournal())).toEqual({
      hasReeds: true,
      hasSessions: false,
    });
  });

  it('does not need a rating yet', async () => {
    expect(await countUnratedSessions(await createRunningJournal())).toBe(0);
  });

  it('is not listed', async () => {
    const database = await createRunningJournal();

    const page = await fetchSessionPage(database, NO_SESSION_FILTERS, 10);

    expect(page.sessions).toEqual([]);
  });
});

describe('fetchSessionsSince', () => {
  it('includes the start date and nothing earlier', async () => {
    const database = await createJournal([
      { localDate: '2026-08-23' },
      { localDate: '2026-08-24' },
    ]);

    expect(await fetchSessionsSince(database, '2026-08-24')).toMatchObject([
      { localDate: '2026-08-24' },
    ]);
  });
});

describe('paging', () => {
  it('orders by stored day, then by start time, latest first', async () => {
    const database = await createJournal([
      { localDate: '2027-01-05', startedAt: 1 },
      { localDate: '2027-01-04', startedAt: 2 },
      { localDate: '2027-01-05', startedAt: 3 },
    ]);

    const page = await fetchSessionPage(database, NO_SESSION_FILTERS, 10);

    expect(page.sessions.map(session => session.startedAt)).toEqual([3, 1, 2]);
  });

  it.each([
    [200, true],
    [399, true],
    [400, false],
  ])('returns %i of 400 sessions once each', async (maxCount, hasMore) => {
    const database = await createJournal(
      range(400).map(index => ({ localDate: `2027-01-0${(index % 3) + 1}` })),
    );

    const page = await fetchSessionPage(database, NO_SESSION_FILTERS, maxCount);

    expect(new Set(page.sessions.map(({ id }) => id)).size).toBe(maxCount);
    expect(page.hasMore).toBe(hasMore);
  });
});

describe('searching', () => {
  const searchNotes = async (allNotes: string[], searchText: string) => {
    const database = await createJournal(
      allNotes.map((notes, index) => ({ notes, startedAt: index })),
    );
    const filters = { ...NO_SESSION_FILTERS, searchText };
    const { sessions } = await fetchSessionPage(database, filters, 20);
    return sessions.map(session => session.notes);
  };

  it.each([
    ['STUFFY', 'A bit stuffy', 'Bright'],
    ['%', 'Humidity 80%', 'Humidity 80'],
    ['80% h', '80% humidity', '80s humidity'],
    ['take_2', 'See take_2', 'See take 2'],
    ["won't", 'It won’t speak', 'It wont speak'],
    ['won’t', "It won't speak", 'It wont speak'],
    ['"dark"', 'Teacher said “dark”', 'Teacher said dark'],
    ['(pp', 'Fine (pp too)', 'Fine pp too'],
    ['\\', 'A\\B', 'AB'],
    ['LÉGÈRE', 'Like a Légère', 'Like a Legere'],
    ['трость', 'Трость мягкая', 'Мягкая'],
    ['good 👍', 'Good 👍', 'Good 👎'],
    [' long tones ', 'Long\ntones', 'Long low tones'],
  ])('finds %j in %j and not in %j', async (searchText, match, otherNotes) => {
    expect(await searchNotes([match, otherNotes], searchText)).toEqual([match]);
  });

  it('lists sessions without notes for a blank search', async () => {
    expect(await searchNotes([''], '  ')).toEqual(['']);
  });

  it('finds a match behind several batches of other notes', async () => {
    const allNotes = ['80%', ...range(450).map(() => 'Bright')];

    expect(await searchNotes(allNotes, '%')).toEqual(['80%']);
  });
});
