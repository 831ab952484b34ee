import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Timestamp } from '@domain/records';

const TICK_MS = 1000;

/**
 * Evaluates `selectValue` at each whole second after `startedAt`, and renders
 * again when its result changes. `selectValue` must keep its identity.
 */
export const useSessionClock = <T extends number | boolean>(
  startedAt: Timestamp,
  selectValue: (startedAt: Timestamp, now: Timestamp) => T,
): T => {
  const [value, setValue] = useState(() => selectValue(startedAt, Date.now()));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const updateValue = (): void => {
      const now = Date.now();
      setValue(selectValue(startedAt, now));
      clearTimeout(timeout);
      // A fixed interval drifts, and would skip a second now and then.
      timeout = setTimeout(
        updateValue,
        TICK_MS - ((now - startedAt) % TICK_MS),
      );
    };
    updateValue();
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateValue);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [startedAt, selectValue]);

  return value;
};
