import { Q, type Database } from '@nozbe/watermelondb';
import last from 'lodash/last';
import takeRightWhile from 'lodash/takeRightWhile';

import type { LocalDate, Session } from '@domain/records';
import {
  getLongestAsciiWord,
  matchesNotes,
  type SessionFilters,
} from '@domain/sessionSearch';
import { waitUnlessAborted } from '@utils/waitUnlessAborted';

import { countRecords, fetchRecords, IS_FINISHED } from './queries';

/** Bounds the rows that one query parses, so that touches stay responsive. */
const SESSIONS_PER_QUERY = 200;

const IS_UNRATED = Q.where('rating', null);

export type JournalStatus = { hasReeds: boolean; hasSessions: boolean };

export const fetchJournalStatus = async (
  database: Database,
): Promise<JournalStatus> => {
  const [reeds, sessions] = await Promise.all([
    fetchRecords(database, 'reeds', Q.take(1)),
    fetchRecords(database, 'sessions', IS_FINISHED, Q.take(1)),
  ]);
  return { hasReeds: reeds.length > 0, hasSessions: sessions.length > 0 };
};

export const fetchSessionsSince = (
  database: Database,
  startDate: LocalDate,
): Promise<Session[]> =>
  fetchRecords(
    database,
    'sessions',
    Q.where('local_date', Q.gte(startDate)),
    IS_FINISHED,
  );

export const countUnratedSessions = (database: Database): Promise<number> =>
  countRecords(database, 'sessions', IS_UNRATED, IS_FINISHED);

/**
 * Selects a superset of the matches, which `matchesNotes` then narrows:
 * WatermelonDB's `LIKE` cannot escape `%` or `_`, and folds only ASCII case.
 */
const buildCandidateClauses = ({
  searchText,
  isUnratedOnly,
}: SessionFilters): Q.Clause[] => {
  const notesClauses = [
    Q.where('notes', Q.notEq('')),
    Q.where('notes', Q.like(`%${getLongestAsciiWord(searchText)}%`)),
  ];
  return [
    IS_FINISHED,
    ...(isUnratedOnly ? [IS_UNRATED] : []),
    ...(searchText.trim() === '' ? [] : notesClauses),
  ];
};

/** Continues after `readSessions`. A plain offset would scan them all again. */
const buildCursorClauses = (readSessions: Session[]): Q.Clause[] => {
  const localDate = last(readSessions)?.localDate;
  return localDate === undefined
    ? []
    : [
        Q.where('local_date', Q.lte(localDate)),
        Q.skip(takeRightWhile(readSessions, { localDate }).length),
      ];
};

export type SessionPage = { sessions: Session[]; hasMore: boolean };

/** Returns the latest `maxCount` finished sessions that match `filters`. */
export const fetchSessionPage = async (
  database: Database,
  filters: SessionFilters,
  maxCount: number,
  signal?: AbortSignal,
): Promise<SessionPage> => {
  const matches: Session[] = [];
  const readSessions: Session[] = [];
  while (true) {
    const candidates = await fetchRecords(
      database,
      'sessions',
      ...buildCandidateClauses(filters),
      // With a third sort column, SQLite stops using the `local_date` index.
      Q.sortBy('local_date', Q.desc),
      Q.sortBy('started_at', Q.desc),
      ...buildCursorClauses(readSessions),
      Q.take(SESSIONS_PER_QUERY),
    );
    readSessions.push(...candidates);
    matches.push(
      ...candidates.filter(({ notes }) =>
        matchesNotes(notes, filters.searchText),
      ),
    );
    const hasMore = matches.length > maxCount;
    if (hasMore || candidates.length < SESSIONS_PER_QUERY) {
      return { sessions: matches.slice(0, maxCount), hasMore };
    }
    await waitUnlessAborted(0, signal);
  }
};
