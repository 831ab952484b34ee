import type { Settings } from './records';

/** Defaults are never stored, so a new phone cannot overwrite a backup with them. */
export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  accent: 'cane',
  timerStyle: 'bar',
  retireMinRating: 2.5,
  retireWindow: 5,
  retireMaxHours: null,
};
