import { useEffect, useState } from 'react';

import { createRuntime, type Runtime } from '@services/runtime';
import type { Services } from '@services/types';
import { logError } from '@utils/logError';

import type { QueryState } from './useLiveQuery';

/** Creates the runtime, and disposes of it when the app unmounts. */
export const useRuntimeLoader = (services: Services): QueryState<Runtime> => {
  const [state, setState] = useState<QueryState<Runtime>>({
    status: 'loading',
  });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const loadRuntime = async (): Promise<Runtime | null> => {
      setState({ status: 'loading' });
      try {
        const runtime = await createRuntime(services);
        setState({ status: 'ready', data: runtime });
        return runtime;
      } catch (error) {
        logError('Creating the runtime failed', error);
        setState({
          status: 'error',
          retry: () => setRetryCount(retryCount + 1),
        });
        return null;
      }
    };

    const pendingRuntime = loadRuntime();
    return () => {
      pendingRuntime.then(runtime => runtime?.dispose());
    };
  }, [services, retryCount]);

  return state;
};
