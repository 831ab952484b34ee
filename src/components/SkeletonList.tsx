import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import range from 'lodash/range';

import type { Theme } from '@/theme/theme';
import { ListGroup } from '@components/ListGroup';
import { Skeleton } from '@components/Skeleton';
import { useThemedStyles } from '@hooks/useTheme';

type SkeletonListProps = { rowCount?: number };

/** The default loading state: a card of blank rows. */
export const SkeletonList = ({
  rowCount = 4,
}: SkeletonListProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {range(rowCount).map(index => (
          <View key={index} style={styles.row}>
            <Skeleton height={40} width={40} />
            <View style={styles.lines}>
              <Skeleton height={14} width="45%" />
              <Skeleton height={10} width="75%" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    lines: { flex: 1, gap: spacing.sm },
  });
