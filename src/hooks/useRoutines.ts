import { fetchRoutines } from '@database/routines';
import type { Routine, TableName } from '@domain/records';

import { useLiveQuery, type QueryState } from './useLiveQuery';

const TABLES: TableName[] = ['routines'];

export const useRoutines = (): QueryState<Routine[]> =>
  useLiveQuery(TABLES, fetchRoutines);
