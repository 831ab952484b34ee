import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Card } from '@components/Card';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

type SummaryCardProps = {
  title: string;
  /** Drawn at the end of the title's line. */
  accessory?: ReactNode;
  variant?: 'surface' | 'accent';
  children: ReactNode;
};

export const SummaryCard = ({
  title,
  accessory,
  variant,
  children,
}: SummaryCardProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <Card variant={variant} style={styles.card}>
      <View style={styles.titleLine}>
        <Typography role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </Typography>
        {accessory}
      </View>
      {children}
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    title: { flexShrink: 1 },
  });
