import {
  EQUIPMENT_TABLES,
  fetchEquipment,
  type Equipment,
} from '@database/equipment';
import type { QueryFunction } from '@database/observeQuery';
import { countRecords } from '@database/queries';
import {
  fetchReedsInRotation,
  findLastPlayedReed,
  IS_RETIRED,
  REED_TABLES,
} from '@database/reedQueries';
import type { ReedRecord } from '@domain/records';
import type { Reed } from '@domain/reed';
import { useLiveQuery, type QueryState } from '@hooks/useLiveQuery';

const TABLES = [...REED_TABLES, ...EQUIPMENT_TABLES];

export type ReedOverview = {
  reedsInRotation: Reed[];
  retiredCount: number;
  lastPlayedReed: ReedRecord | null;
  equipment: Equipment;
};

const fetchOverview: QueryFunction<ReedOverview> = async database => {
  const [reedsInRotation, retiredCount, lastPlayedReed, equipment] =
    await Promise.all([
      fetchReedsInRotation(database),
      countRecords(database, 'reeds', IS_RETIRED),
      findLastPlayedReed(database),
      fetchEquipment(database),
    ]);
  return { reedsInRotation, retiredCount, lastPlayedReed, equipment };
};

/** What the first paint needs. It counts retired reeds without reading them. */
export const useReedOverview = (): QueryState<ReedOverview> =>
  useLiveQuery(TABLES, fetchOverview);
