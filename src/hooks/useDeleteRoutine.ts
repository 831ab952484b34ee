import type { RoutineUsage } from '@database/routines';
import { updateRecord } from '@database/writes';
import { formatRoutineUsage } from '@domain/routine';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** Returns a function that deletes an unused routine after a confirmation. */
export const useDeleteRoutine = (
  onDeleted?: () => void,
): ((usage: RoutineUsage) => Promise<void>) => {
  const { database } = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();

  return useAction(async ({ routine, reedCount }: RoutineUsage) => {
    if (reedCount > 0) {
      showToast(`${formatRoutineUsage(reedCount)} It can’t be deleted yet.`);
      return;
    }
    const isConfirmed = await confirm({
      title: `Delete ${routine.name}?`,
      message: 'Reeds that you broke in with it keep their sessions.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateRecord(database, 'routines', routine.id, { deleted: true });
      onDeleted?.();
    }
  }, 'Couldn’t delete that. Please try again.').run;
};
