import type { HapticEvent, Haptics } from '@services/types';

const VIBRATION_PATTERNS_MS: Record<HapticEvent, number[]> = {
  start: [20],
  stop: [40],
  targetReached: [200, 100, 200],
  selection: [5],
};

export const createBrowserHaptics = (): Haptics => ({
  triggerFeedback: event => {
    // Chromium logs an error for a vibration before the first user gesture.
    if (navigator.userActivation.hasBeenActive) {
      navigator.vibrate?.(VIBRATION_PATTERNS_MS[event]);
    }
  },
});
