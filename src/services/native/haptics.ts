import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticEvent, Haptics } from '@services/types';

const FEEDBACK_TYPES: Record<HapticEvent, HapticFeedbackTypes> = {
  start: HapticFeedbackTypes.impactMedium,
  stop: HapticFeedbackTypes.impactHeavy,
  targetReached: HapticFeedbackTypes.notificationSuccess,
  selection: HapticFeedbackTypes.selection,
};

export const createNativeHaptics = (): Haptics => ({
  triggerFeedback: event => trigger(FEEDBACK_TYPES[event]),
});
