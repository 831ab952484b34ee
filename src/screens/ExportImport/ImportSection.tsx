import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Card } from '@components/Card';
import { SectionHeader } from '@components/SectionHeader';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

import { ExampleSpreadsheet } from './ExampleSpreadsheet';

export const ImportSection = (): ReactElement => {
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <SectionHeader title="Import" detail="From a CSV file" />
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Typography variant="rowTitle">
            Bring your history with you
          </Typography>
          <Typography color="textSecondary">
            Use a Reedwell export or your own sheet of reeds, sessions or
            adjustments. Four columns are enough.
          </Typography>
        </View>
        <ExampleSpreadsheet />
        <Typography variant="caption" color="textSecondary">
          You’ll see a preview first. Nothing that’s already in your journal is
          changed.
        </Typography>
      </Card>
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    heading: { gap: spacing.xs },
  });
