import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import type { Theme } from '@/theme/theme';
import { useThemedStyles } from '@hooks/useTheme';

/** Lays chips out in lines that wrap. */
export const ChipRow = ({ style, ...viewProps }: ViewProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.row, style]} {...viewProps} />;
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
      // Offsets the part of each touch target that is not drawn.
      marginVertical: -spacing.xs,
    },
  });
