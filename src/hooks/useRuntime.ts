import { createContext, useContext } from 'react';

import type { Runtime } from '@services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

/** Returns the device services, the database and the long-running services. */
export const useRuntime = (): Runtime => {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
};
