import { useState } from 'react';

import { useAction, type Action } from '@hooks/useAction';

type SignInRequest<Args extends unknown[]> = Action<Args> & {
  /** Null unless the last run failed. */
  error: unknown;
  clearError: () => void;
};

/** As `useAction`, but returns a failure for the form to show. */
export const useSignInRequest = <Args extends unknown[]>(
  sendRequest: (...args: Args) => Promise<void>,
): SignInRequest<Args> => {
  const [error, setError] = useState<unknown>(null);
  const clearError = (): void => setError(null);
  const action = useAction((...args: Args) => {
    clearError();
    return sendRequest(...args).catch(setError);
  });
  return { ...action, error, clearError };
};
