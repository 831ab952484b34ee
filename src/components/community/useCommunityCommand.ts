import { hasErrorCode } from '@api/errors';
import { useRuntime } from '@hooks/useRuntime';
import { useToast } from '@hooks/useToast';
import { logError } from '@utils/logError';

type Command = { sendRequest: () => Promise<void>; successMessage: string };

const describeFailure = (error: unknown): string => {
  if (hasErrorCode(error, 'not_found')) {
    return 'That has already been removed.';
  }
  if (hasErrorCode(error, 'forbidden')) {
    return 'Only moderators can do that.';
  }
  return 'That didn’t work. Please try again.';
};

/**
 * Returns a function that sends an idempotent request, shows its outcome in a
 * toast and refreshes the lists on screen.
 */
export const useCommunityCommand = (): ((command: Command) => void) => {
  const { community } = useRuntime();
  const showToast = useToast();

  return async ({ sendRequest, successMessage }) => {
    try {
      await sendRequest();
      showToast(successMessage);
    } catch (error) {
      logError('Community request failed', error);
      showToast(describeFailure(error));
    }
    await community.refreshQueries();
  };
};
