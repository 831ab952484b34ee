import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { useThemedStyles } from '@hooks/useTheme';
import { useToggleAnimation } from '@hooks/useToggleAnimation';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_MAX_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

type SwitchIndicatorProps = { isOn: boolean };

/** The drawn switch. Its row makes it interactive. */
export const SwitchIndicator = ({
  isOn,
}: SwitchIndicatorProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { progress } = useToggleAnimation(isOn);
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, THUMB_MAX_OFFSET],
  });

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
};

const createStyles = ({ colors, radius, shadows }: Theme) =>
  StyleSheet.create({
    track: {
      width: TRACK_WIDTH,
      padding: TRACK_PADDING,
      borderRadius: radius.pill,
      backgroundColor: colors.inactive,
    },
    trackOn: { backgroundColor: colors.accent },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.pill,
      backgroundColor: colors.switchThumb,
      boxShadow: shadows.raised,
    },
  });
