import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReduceMotion } from '@hooks/useReduceMotion';
import { useTheme } from '@hooks/useTheme';

type ToggleAnimation = {
  /** 0 when off, 1 when on. */
  progress: Animated.Value;
  /** True while on, and until the animation to off has ended. */
  isPresent: boolean;
};

/** Animates each change of `isOn` on the native driver. */
export const useToggleAnimation = (isOn: boolean): ToggleAnimation => {
  const { durations } = useTheme();
  const isMotionReduced = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(isOn ? 1 : 0));
  const [isPresent, setIsPresent] = useState(isOn);

  if (isOn && !isPresent) {
    setIsPresent(true);
  }

  useEffect(() => {
    if (!isPresent) {
      return;
    }
    if (isMotionReduced) {
      progress.setValue(isOn ? 1 : 0);
      setIsPresent(isOn);
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: isOn ? 1 : 0,
      duration: isOn ? durations.medium : durations.short,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    // Runs for an interrupted animation too, so that no overlay stays mounted.
    animation.start(() => {
      if (!isOn) {
        setIsPresent(false);
      }
    });
    return () => animation.stop();
  }, [durations, isMotionReduced, isOn, isPresent, progress]);

  return { progress, isPresent };
};
