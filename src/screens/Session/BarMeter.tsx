import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { Theme } from '@/theme/theme';
import { useThemedStyles } from '@hooks/useTheme';

import { getMeterAccessibilityProps, type MeterProps } from './meterProps';

const BAR_HEIGHT = 14;

const toPercent = (ratio: number): DimensionValue => `${ratio * 100}%`;

export const BarMeter = ({ reading, children }: MeterProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { phase, elapsedRatio, overtimeRatio, requiredRatio } = reading;

  return (
    <>
      {children}
      <View
        style={styles.track}
        {...getMeterAccessibilityProps('Step progress bar', reading)}
      >
        <View
          style={[
            styles.fill,
            phase === 'overtime' && styles.dimmed,
            { width: toPercent(elapsedRatio) },
          ]}
        />
        <View
          style={[
            styles.fill,
            styles.overtime,
            { width: toPercent(overtimeRatio) },
          ]}
        />
        <View
          style={[
            styles.mark,
            phase !== 'belowRequired' && styles.passedMark,
            { left: toPercent(requiredRatio) },
          ]}
        />
      </View>
    </>
  );
};

const createStyles = ({ colors, opacity, radius, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: BAR_HEIGHT,
      marginTop: spacing.xl,
      marginHorizontal: spacing.lg,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
      overflow: 'hidden',
    },
    fill: {
      position: 'absolute',
      height: BAR_HEIGHT,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
    dimmed: { opacity: opacity.disabled },
    overtime: { backgroundColor: colors.danger },
    mark: {
      position: 'absolute',
      width: 2,
      height: BAR_HEIGHT,
      backgroundColor: colors.textSecondary,
    },
    passedMark: { backgroundColor: colors.background },
  });
