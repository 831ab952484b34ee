import { useCallback } from 'react';

import type { Database } from '@nozbe/watermelondb';

import { fetchAdjustments } from '@database/adjustments';
import {
  EQUIPMENT_TABLES,
  fetchEquipment,
  type Equipment,
} from '@database/equipment';
import { fetchRecordsIncludingDeleted } from '@database/queries';
import { findReed, REED_TABLES } from '@database/reedQueries';
import type { Adjustment, Routine, TableName } from '@domain/records';
import type { Reed } from '@domain/reed';

import { useLiveQuery, type QueryState } from './useLiveQuery';

const TABLES: TableName[] = [
  ...REED_TABLES,
  ...EQUIPMENT_TABLES,
  'adjustments',
];

export type ReedDetail = {
  reed: Reed;
  routine: Routine | null;
  adjustments: Adjustment[];
  equipment: Equipment;
};

const findReedDetail = async (
  database: Database,
  reedId: string,
): Promise<ReedDetail | null> => {
  const [reed, routines, adjustments, equipment] = await Promise.all([
    findReed(database, reedId),
    // The history still names a routine that was deleted after the break-in.
    fetchRecordsIncludingDeleted(database, 'routines'),
    fetchAdjustments(database, reedId),
    fetchEquipment(database),
  ]);
  const routine = routines.find(({ id }) => id === reed?.routineId) ?? null;
  return reed && { reed, routine, adjustments, equipment };
};

/** The data is null once the reed is deleted, here or on another device. */
export const useReedDetail = (reedId: string): QueryState<ReedDetail | null> =>
  useLiveQuery(
    TABLES,
    useCallback(database => findReedDetail(database, reedId), [reedId]),
  );
