import { useCallback } from 'react';

import type { Database } from '@nozbe/watermelondb';

import { fetchEquipment } from '@database/equipment';
import { fetchRecords, findRecord } from '@database/queries';
import { fetchLatestReeds, IS_IN_ROTATION } from '@database/reedQueries';
import { fetchRoutines } from '@database/routines';
import type {
  Instrument,
  ReedRecord,
  Routine,
  TableName,
} from '@domain/records';
import { useLiveQuery, type QueryState } from '@hooks/useLiveQuery';

const TABLES: TableName[] = ['reeds', 'routines', 'instruments'];
const SUGGESTION_REED_COUNT = 300;

export type ReedEditorData = {
  /** The reed to edit or to copy; null without one, and once it is deleted. */
  sourceReed: ReedRecord | null;
  /** Newest first. */
  latestReeds: ReedRecord[];
  labelsInRotation: string[];
  routines: Routine[];
  instruments: Instrument[];
};

const fetchEditorData = async (
  database: Database,
  sourceReedId: string | undefined,
): Promise<ReedEditorData> => {
  const [sourceReed, latestReeds, reedsInRotation, routines, { instruments }] =
    await Promise.all([
      sourceReedId ? findRecord(database, 'reeds', sourceReedId) : null,
      fetchLatestReeds(database, SUGGESTION_REED_COUNT),
      fetchRecords(database, 'reeds', IS_IN_ROTATION),
      fetchRoutines(database),
      fetchEquipment(database),
    ]);
  const labelsInRotation = reedsInRotation.map(reed => reed.label);
  return { sourceReed, latestReeds, labelsInRotation, routines, instruments };
};

export const useReedEditorData = (
  sourceReedId: string | undefined,
): QueryState<ReedEditorData> =>
  useLiveQuery(
    TABLES,
    useCallback(
      database => fetchEditorData(database, sourceReedId),
      [sourceReedId],
    ),
  );
