import { useIsFocused } from '@react-navigation/native';

import { fetchMedianLifespans } from '@database/lifespanQueries';
import { getExpectedLifespan, type ExpectedLifespan } from '@domain/lifespan';
import type { ReedRecord, TableName } from '@domain/records';
import { getLifespanKey } from '@domain/reedMake';

import { useAppSelector } from './useAppSelector';
import { useLiveQuery } from './useLiveQuery';

const TABLES: TableName[] = ['reeds', 'sessions'];

/** Returns null for a retired reed, and until the medians have loaded. */
export type LifespanLookup = (reed: ReedRecord) => ExpectedLifespan | null;

/** Queries only while the screen has focus, so not during Session or Wrap-up. */
export const useExpectedLifespans = (): LifespanLookup => {
  const retireMaxHours = useAppSelector(state => state.settings.retireMaxHours);
  const query = useLiveQuery(TABLES, fetchMedianLifespans, {
    isEnabled: useIsFocused(),
  });

  return reed => {
    if (query.status !== 'ready' || reed.retiredOn !== null) {
      return null;
    }
    const medianLifespan = query.data.get(getLifespanKey(reed)) ?? null;
    return getExpectedLifespan(medianLifespan, retireMaxHours);
  };
};
