import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Skeleton } from '@components/Skeleton';
import { useThemedStyles } from '@hooks/useTheme';

/** Blocks in the positions of the heading, the metrics and the chart. */
export const ReedDetailSkeleton = (): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.blocks}
    >
      <Skeleton height={36} width="50%" />
      <Skeleton height={30} width="75%" />
      <Skeleton height={72} />
      <Skeleton height={204} />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ blocks: { gap: spacing.md } });
