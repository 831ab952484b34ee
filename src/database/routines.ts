import type { Database } from '@nozbe/watermelondb';

import type { Routine } from '@domain/records';
import { countRoutineReeds } from '@domain/routine';
import { compareLabels } from '@domain/text';

import { fetchRecords } from './queries';
import { fetchReedsInRotation } from './reedQueries';

export type RoutineUsage = {
  routine: Routine;
  /** The reeds now breaking in on the routine. */
  reedCount: number;
};

/** Returns the routines in natural name order. */
export const fetchRoutines = async (database: Database): Promise<Routine[]> => {
  const routines = await fetchRecords(database, 'routines');
  return routines.sort((first, second) =>
    compareLabels(first.name, second.name),
  );
};

export const fetchRoutineUsages = async (
  database: Database,
): Promise<RoutineUsage[]> => {
  const [routines, reeds] = await Promise.all([
    fetchRoutines(database),
    fetchReedsInRotation(database),
  ]);
  return routines.map(routine => ({
    routine,
    reedCount: countRoutineReeds(routine.id, reeds),
  }));
};
