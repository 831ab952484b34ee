import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import clamp from 'lodash/clamp';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

import { useReduceMotion } from '@hooks/useReduceMotion';
import { useTheme } from '@hooks/useTheme';

/** The movement, in dp, that decides between a swipe and a scroll. */
const ACTIVATION_DISTANCE = 12;
/** How far ahead a release is extrapolated at its velocity. */
const PROJECTION_SEC = 0.1;

type SwipeGesture = {
  gesture: PanGesture;
  translateX: Animated.Value;
  /** True from the start of a swipe until the row has closed again. */
  isRevealed: boolean;
  closeRow: () => void;
};

/** Drags a row left by up to `openWidth` dp. A new `itemId` resets it. */
export const useSwipeGesture = (
  itemId: string,
  openWidth: number,
): SwipeGesture => {
  const { durations } = useTheme();
  const isMotionReduced = useReduceMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isRevealed, setIsRevealed] = useState(false);
  const snapOffset = useRef(0);

  useLayoutEffect(() => {
    snapOffset.current = 0;
    translateX.setValue(0);
    setIsRevealed(false);
  }, [itemId, translateX]);

  const snapToOffset = (offset: number): void => {
    snapOffset.current = offset;
    Animated.timing(translateX, {
      toValue: offset,
      duration: isMotionReduced ? 0 : durations.short,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(({ finished }) => {
      if (finished && offset === 0) {
        setIsRevealed(false);
      }
    });
  };

  const gesture = usePanGesture({
    testID: `swipe-${itemId}`,
    enabled: openWidth > 0,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsRevealed(true),
    onUpdate: ({ translationX }: { translationX: number }) =>
      translateX.setValue(
        clamp(snapOffset.current + translationX, -openWidth, 0),
      ),
    onDeactivate: ({ translationX, velocityX }) => {
      const projectedOffset =
        snapOffset.current + translationX + velocityX * PROJECTION_SEC;
      snapToOffset(projectedOffset < -openWidth / 2 ? -openWidth : 0);
    },
  });

  return { gesture, translateX, isRevealed, closeRow: () => snapToOffset(0) };
};
