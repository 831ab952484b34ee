import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, type DimensionValue } from 'react-native';

import type { Theme } from '@/theme/theme';
import { useReduceMotion } from '@hooks/useReduceMotion';
import { useThemedStyles } from '@hooks/useTheme';

const PULSE_DURATION_MS = 1400;

type SkeletonProps = { height: number; width?: DimensionValue };

/** A pulsing block in the position of content that is loading. */
export const Skeleton = ({
  height,
  width = '100%',
}: SkeletonProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReduceMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.5, 1],
  });

  return <Animated.View style={[styles.block, { height, width, opacity }]} />;
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    block: { borderRadius: radius.field, backgroundColor: colors.surfaceMuted },
  });
