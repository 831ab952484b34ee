import { updateRecord } from '@database/writes';
import type { Instrument, Mouthpiece } from '@domain/records';
import { useAction } from '@hooks/useAction';
import { useConfirm } from '@hooks/useConfirm';
import { useRuntime } from '@hooks/useRuntime';

const MESSAGES = {
  instruments:
    'You won’t be able to choose it, or anything listed under it, again. Past sessions keep their names.',
  mouthpieces:
    'You won’t be able to choose it again. Past sessions keep its name.',
};

/** Returns a function that deletes a record of `table` after a confirmation. */
export const useDeleteEquipment = (
  table: keyof typeof MESSAGES,
): ((record: Instrument | Mouthpiece) => Promise<void>) => {
  const { database } = useRuntime();
  const confirm = useConfirm();

  return useAction(async ({ id, name }: Instrument | Mouthpiece) => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: MESSAGES[table],
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateRecord(database, table, id, { deleted: true });
    }
  }, 'Couldn’t delete that. Please try again.').run;
};
