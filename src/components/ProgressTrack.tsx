import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import clamp from 'lodash/clamp';

import type { ColorName } from '@/theme/colors';
import type { Theme } from '@/theme/theme';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

const TRACK_HEIGHT = 6;

export type ProgressTrackProps = {
  /** From 0 to 1; a value outside that range is clamped. */
  progress: number;
  color?: ColorName;
};

/** The drawn bar. `ProgressBar` and `StepProgress` give it a role and name. */
export const ProgressTrack = ({
  progress,
  color = 'accent',
}: ProgressTrackProps): ReactElement => {
  const backgroundColor = useTheme().colors[color];
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.bar}>
      <View
        style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]}
      />
      <View
        style={[
          styles.bar,
          {
            backgroundColor,
            height: TRACK_HEIGHT,
            width: `${clamp(progress, 0, 1) * 100}%`,
          },
        ]}
      />
    </View>
  );
};

const createStyles = ({ opacity, radius }: Theme) =>
  StyleSheet.create({
    bar: { borderRadius: radius.pill, overflow: 'hidden' },
    track: { opacity: opacity.track },
  });
