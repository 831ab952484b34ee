import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// The platform answers asynchronously; the cache serves later first renders.
let cachedIsEnabled = false;

const subscribeToSetting = (onChange: () => void): (() => void) => {
  const updateCache = (isEnabled: boolean): void => {
    cachedIsEnabled = isEnabled;
    onChange();
  };
  AccessibilityInfo.isReduceMotionEnabled().then(updateCache);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    updateCache,
  );
  return () => subscription.remove();
};

/** Returns whether the system's "reduce motion" setting is on. */
export const useReduceMotion = (): boolean =>
  useSyncExternalStore(subscribeToSetting, () => cachedIsEnabled);
