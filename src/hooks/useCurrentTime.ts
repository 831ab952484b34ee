import { useEffect, useState } from 'react';

import type { Timestamp } from '@domain/records';

/** Returns the time of the last tick, and ticks every `intervalMs`. */
export const useCurrentTime = (intervalMs: number): Timestamp => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return now;
};
