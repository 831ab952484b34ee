import { useCallback } from 'react';

import type { Database } from '@nozbe/watermelondb';
import { useIsFocused } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useDispatch } from 'react-redux';

import {
  EQUIPMENT_TABLES,
  fetchEquipment,
  type Equipment,
} from '@database/equipment';
import { countRecords, fetchRecordsByIds } from '@database/queries';
import { hydrateReeds, REED_TABLES } from '@database/reedQueries';
import { toggleComparedReed } from '@domain/comparison';
import type { Reed } from '@domain/reed';
import { useAppSelector } from '@hooks/useAppSelector';
import { useLiveQuery, type QueryState } from '@hooks/useLiveQuery';
import { preferencesChanged } from '@store/preferencesSlice';

const TABLES = [...REED_TABLES, ...EQUIPMENT_TABLES];

export type ComparisonData = {
  /** The selected reeds that exist, in order of selection. */
  reeds: Reed[];
  missingIds: string[];
  totalReedCount: number;
  equipment: Equipment;
};

const fetchComparisonData = async (
  database: Database,
  reedIds: string[],
): Promise<ComparisonData> => {
  const [records, totalReedCount, equipment] = await Promise.all([
    fetchRecordsByIds(database, 'reeds', reedIds),
    countRecords(database, 'reeds'),
    fetchEquipment(database),
  ]);
  const reeds = await hydrateReeds(database, records);
  return {
    reeds: sortBy(reeds, reed => reedIds.indexOf(reed.id)),
    missingIds: reedIds.filter(id => !reeds.some(reed => reed.id === id)),
    totalReedCount,
    equipment,
  };
};

type Comparison = {
  query: QueryState<ComparisonData>;
  /** Excludes deleted reeds, so that they do not count towards the limit. */
  selectedIds: string[];
  toggleReed: (reedId: string) => void;
};

export const useComparison = (): Comparison => {
  const dispatch = useDispatch();
  const storedIds = useAppSelector(state => state.preferences.comparedReedIds);
  const query = useLiveQuery(
    TABLES,
    useCallback(
      database => fetchComparisonData(database, storedIds),
      [storedIds],
    ),
    { isEnabled: useIsFocused() },
  );
  const missingIds = query.status === 'ready' ? query.data.missingIds : [];
  const selectedIds = storedIds.filter(id => !missingIds.includes(id));

  const toggleReed = (reedId: string): void => {
    const comparedReedIds = toggleComparedReed(selectedIds, reedId);
    dispatch(preferencesChanged({ comparedReedIds }));
  };

  return { query, selectedIds, toggleReed };
};
