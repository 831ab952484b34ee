import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { toLocalDate } from '@domain/calendar';
import type { LocalDate } from '@domain/records';

const CHECK_INTERVAL_MS = 60_000;

const getToday = (): LocalDate => toLocalDate(Date.now());

/** Returns the current calendar day, and renders again when it changes. */
export const useToday = (): LocalDate => {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = (): void => setToday(getToday());
    const interval = setInterval(updateToday, CHECK_INTERVAL_MS);
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return today;
};
