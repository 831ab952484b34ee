import { Q, type Database, type Model, type Query } from '@nozbe/watermelondb';
import chunk from 'lodash/chunk';

import type { RecordByTable, TableName } from '@domain/records';

import { toRecord } from './rawRecords';

const REED_CHILD_TABLES: TableName[] = [
  'sessions',
  'recordings',
  'adjustments',
];

// WatermelonDB inlines query values, and SQLite limits a statement's length.
const MAX_IDS_PER_QUERY = 5000;

/** Lets a screen render first, and merges the transactions of one restore. */
export const DEFERRED_QUERY_DELAY_MS = 100;

export const IS_FINISHED = Q.where('ended_at', Q.notEq(null));

/**
 * Excludes deleted records and the children of a deleted reed. Such a child
 * exists when one device logs a session while another deletes its reed.
 */
const buildVisibleQuery = (
  database: Database,
  table: TableName,
  clauses: Q.Clause[],
): Query<Model> => {
  const reedClauses = REED_CHILD_TABLES.includes(table)
    ? [Q.on('reeds', 'is_deleted', false)]
    : [];
  return database
    .get(table)
    .query(...clauses, Q.where('is_deleted', false), ...reedClauses);
};

// Raw rows skip WatermelonDB's model cache, which would grow with the history.
const runQuery = async <T extends TableName>(
  table: T,
  query: Query<Model>,
): Promise<RecordByTable[T][]> => {
  const rows = await query.unsafeFetchRaw();
  return rows.map(row => toRecord(table, row));
};

export const fetchRecords = <T extends TableName>(
  database: Database,
  table: T,
  ...clauses: Q.Clause[]
): Promise<RecordByTable[T][]> =>
  runQuery(table, buildVisibleQuery(database, table, clauses));

export const fetchRecordsIncludingDeleted = <T extends TableName>(
  database: Database,
  table: T,
  ...clauses: Q.Clause[]
): Promise<RecordByTable[T][]> =>
  runQuery(table, database.get(table).query(...clauses));

/** Selects like `fetchRecords`, without parsing any row. */
export const fetchRecordIds = (
  database: Database,
  table: TableName,
  ...clauses: Q.Clause[]
): Promise<string[]> => buildVisibleQuery(database, table, clauses).fetchIds();

export const countRecords = (
  database: Database,
  table: TableName,
  ...clauses: Q.Clause[]
): Promise<number> => buildVisibleQuery(database, table, clauses).fetchCount();

/** Resolves to null when the record is missing or deleted. */
export const findRecord = async <T extends TableName>(
  database: Database,
  table: T,
  id: string,
): Promise<RecordByTable[T] | null> => {
  const [record] = await fetchRecords(database, table, Q.where('id', id));
  return record ?? null;
};

/** Runs `fetchChunk` on as many `ids` at a time as one query can hold. */
export const fetchInChunks = async <T>(
  ids: string[],
  fetchChunk: (idChunk: string[]) => Promise<T[]>,
): Promise<T[]> => {
  const results = await Promise.all(
    chunk(ids, MAX_IDS_PER_QUERY).map(fetchChunk),
  );
  return results.flat();
};

/** Omits missing and deleted records, and does not keep the order of `ids`. */
export const fetchRecordsByIds = <T extends TableName>(
  database: Database,
  table: T,
  ids: string[],
): Promise<RecordByTable[T][]> =>
  fetchInChunks(ids, idChunk =>
    fetchRecords(database, table, Q.where('id', Q.oneOf(idChunk))),
  );
