import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import range from 'lodash/range';

import type { Theme } from '@/theme/theme';
import { Card } from '@components/Card';
import { Skeleton } from '@components/Skeleton';
import { useThemedStyles } from '@hooks/useTheme';

const CARD_COUNT = 3;

export const PostSkeleton = (): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.stack}
    >
      {range(CARD_COUNT).map(index => (
        <Card key={index} style={styles.stack}>
          <Skeleton height={16} width="70%" />
          <Skeleton height={12} />
          <Skeleton height={12} width="85%" />
          <View style={styles.byline}>
            <Skeleton height={24} width={24} />
            <Skeleton height={10} width="35%" />
          </View>
        </Card>
      ))}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    stack: { gap: spacing.md },
    byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  });
