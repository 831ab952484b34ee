import { REED_TABLES } from '@database/reedQueries';
import { fetchRoutineUsages, type RoutineUsage } from '@database/routines';

import { useLiveQuery, type QueryState } from './useLiveQuery';

export const useRoutineUsages = (): QueryState<RoutineUsage[]> =>
  useLiveQuery(REED_TABLES, fetchRoutineUsages);
