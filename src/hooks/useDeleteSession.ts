import { deleteSession } from '@database/sessionWrites';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useRuntime } from './useRuntime';

/** Returns a function that deletes a session after a confirmation. */
export const useDeleteSession = (
  verb: 'Delete' | 'Discard',
  onDeleted: () => void,
): ((sessionId: string) => void) => {
  const { database } = useRuntime();
  const confirm = useConfirm();

  return useAction(async (sessionId: string) => {
    const isConfirmed = await confirm({
      title: `${verb} this session?`,
      message:
        'Its time, rating, notes and recordings will be removed from your journal.',
      confirmLabel: `${verb} session`,
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSession(database, sessionId);
      onDeleted();
    }
  }, 'Couldn’t remove the session. Please try again.').run;
};
