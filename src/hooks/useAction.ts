import { useRef, useState } from 'react';

import { logError } from '@utils/logError';

import { useToast } from './useToast';

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save that. Please try again.';

export type Action<Args extends unknown[]> = {
  /** Never rejects, and does nothing while an earlier call is running. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
};

/** Runs `action` for a control, and shows `failureMessage` if it rejects. */
export const useAction = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage: string = SAVE_FAILURE_MESSAGE,
): Action<Args> => {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before `isRunning` has rendered.
  const isRunningRef = useRef(false);

  const run = async (...args: Args): Promise<void> => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      logError('Action failed', error);
      showToast(failureMessage);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { run, isRunning };
};
