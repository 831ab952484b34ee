import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Card } from '@components/Card';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

export type Metric = { label: string; value: string | number };

type MetricRowProps = { metrics: readonly Metric[] };

/** A card of figures side by side, each above its label. */
export const MetricRow = ({ metrics }: MetricRowProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <Card isPadded={false} style={styles.card}>
      {metrics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.metric}
        >
          <Typography variant="metric" align="center">
            {value}
          </Typography>
          <Typography variant="caption" color="textSecondary" align="center">
            {label}
          </Typography>
        </View>
      ))}
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.md,
      paddingVertical: spacing.md,
    },
    metric: { flexGrow: 1, minWidth: '25%', paddingHorizontal: spacing.sm },
  });
