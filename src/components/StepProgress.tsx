import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import range from 'lodash/range';

import type { Theme } from '@/theme/theme';
import { ProgressTrack } from '@components/ProgressTrack';
import { useThemedStyles } from '@hooks/useTheme';

/** More steps than this are drawn as one continuous bar. */
const MAX_SEGMENT_COUNT = 14;

type StepProgressProps = {
  /** The bar's name for screen readers. */
  label: string;
  completedCount: number;
  stepCount: number;
};

export const StepProgress = ({
  label,
  completedCount,
  stepCount,
}: StepProgressProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const segments =
    stepCount > MAX_SEGMENT_COUNT
      ? [completedCount / stepCount]
      : range(stepCount).map(index => (index < completedCount ? 1 : 0));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
      aria-valuetext={`${completedCount} of ${stepCount} done`}
      style={styles.segments}
    >
      {segments.map((progress, index) => (
        <View key={index} style={styles.segment}>
          <ProgressTrack progress={progress} />
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    segments: { flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1 },
  });
