import { Q, type Database } from '@nozbe/watermelondb';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import type { ReedRecord, TableName } from '@domain/records';
import { buildReed, type Reed } from '@domain/reed';
import { compareLabels } from '@domain/text';

import {
  fetchInChunks,
  fetchRecords,
  fetchRecordsByIds,
  findRecord,
} from './queries';
import { fetchSettings } from './settings';

/** The tables that a `Reed` is calculated from. */
export const REED_TABLES: TableName[] = [
  'reeds',
  'sessions',
  'routines',
  'settings',
];

export const IS_IN_ROTATION = Q.where('retired_on', null);
export const IS_RETIRED = Q.where('retired_on', Q.notEq(null));

/** Returns stored reeds in natural label order, without reading sessions. */
export const fetchReedRecords = async (
  database: Database,
  ...clauses: Q.Clause[]
): Promise<ReedRecord[]> => {
  const records = await fetchRecords(database, 'reeds', ...clauses);
  return records.sort((first, second) =>
    compareLabels(first.label, second.label),
  );
};

/** Reads every session of `records`, so pass only the reeds that are shown. */
export const hydrateReeds = async (
  database: Database,
  records: ReedRecord[],
): Promise<Reed[]> => {
  const [sessions, routines, rules] = await Promise.all([
    fetchInChunks(
      records.map(record => record.id),
      ids =>
        fetchRecords(database, 'sessions', Q.where('reed_id', Q.oneOf(ids))),
    ),
    fetchRecords(database, 'routines'),
    fetchSettings(database),
  ]);
  const sessionsByReedId = groupBy(sessions, 'reedId');
  return records.map(record =>
    buildReed(record, {
      routine: routines.find(routine => routine.id === record.routineId),
      sessions: sessionsByReedId[record.id] ?? [],
      rules,
    }),
  );
};

/** Returns the breaking-in and active reeds in natural label order. */
export const fetchReedsInRotation = async (
  database: Database,
): Promise<Reed[]> =>
  hydrateReeds(database, await fetchReedRecords(database, IS_IN_ROTATION));

/** Resolves to null when the reed is missing or deleted. */
export const findReed = async (
  database: Database,
  reedId: string,
): Promise<Reed | null> => {
  const records = await fetchRecords(database, 'reeds', Q.where('id', reedId));
  const [reed] = await hydrateReeds(database, records);
  return reed ?? null;
};

/** Returns the reed of the latest session, which may since have retired. */
export const findLastPlayedReed = async (
  database: Database,
): Promise<ReedRecord | null> => {
  const [session] = await fetchRecords(
    database,
    'sessions',
    Q.sortBy('started_at', Q.desc),
    Q.take(1),
  );
  return session ? findRecord(database, 'reeds', session.reedId) : null;
};

/** Returns the ids of the reeds that have a session on `mouthpieceId`. */
export const fetchMouthpieceReedIds = (
  database: Database,
  mouthpieceId: string | null,
): Promise<string[]> =>
  database
    .get('reeds')
    .query(
      Q.on('sessions', [
        Q.where('mouthpiece_id', mouthpieceId),
        Q.where('is_deleted', false),
      ]),
    )
    .fetchIds();

/** Returns up to `maxCount` stored reeds, newest first. */
export const fetchLatestReeds = (
  database: Database,
  maxCount: number,
): Promise<ReedRecord[]> =>
  fetchRecords(
    database,
    'reeds',
    Q.sortBy('created_at', Q.desc),
    Q.take(maxCount),
  );

export const fetchLabelsByReedId = async (
  database: Database,
  records: { reedId: string }[],
): Promise<Map<string, string>> => {
  const reedIds = uniq(records.map(record => record.reedId));
  const reeds = await fetchRecordsByIds(database, 'reeds', reedIds);
  return new Map(reeds.map(reed => [reed.id, reed.label]));
};
