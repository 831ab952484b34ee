import { fetchReedsInRotation, REED_TABLES } from '@database/reedQueries';
import type { Reed } from '@domain/reed';

import { useLiveQuery, type QueryState } from './useLiveQuery';

export const useReedsInRotation = (): QueryState<Reed[]> =>
  useLiveQuery(REED_TABLES, fetchReedsInRotation);
