import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

const EXAMPLE_COLUMNS = [
  ['Date', '14/3/26', '15/3/26'],
  ['Reed', 'A #1', 'A #2'],
  ['Minutes', '45', '20'],
  ['Rating', '4', '5'],
];

/** A picture of the smallest sheet that import accepts. */
export const ExampleSpreadsheet = (): ReactElement => {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="img"
      aria-label="Example sheet with the columns Date, Reed, Minutes and Rating"
      style={styles.table}
    >
      {EXAMPLE_COLUMNS.map((cells, columnIndex) => (
        <View
          key={cells[0]}
          style={[styles.column, columnIndex > 0 && styles.laterColumn]}
        >
          {cells.map((text, rowIndex) => (
            <View
              key={text}
              style={[
                styles.cell,
                rowIndex === 0 ? styles.headerCell : styles.bodyCell,
              ]}
            >
              <Typography
                variant="caption"
                color={rowIndex === 0 ? 'accent' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {text}
              </Typography>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    table: {
      flexDirection: 'row',
      alignSelf: 'stretch',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.field,
      backgroundColor: colors.surface,
    },
    column: { flexGrow: 1 },
    laterColumn: { borderLeftWidth: 1, borderColor: colors.border },
    cell: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
    headerCell: { backgroundColor: colors.accentSoft },
    bodyCell: { borderTopWidth: 1, borderColor: colors.border },
  });
