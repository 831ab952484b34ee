import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { Theme } from '@/theme/theme';
import { useThemedStyles } from '@hooks/useTheme';

type FieldRowProps = { children: ReactNode };

/** Columns of fields, which wrap on a narrow screen or with large text. */
export const FieldRow = ({ children }: FieldRowProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.row}>{children}</View>;
};

type FieldColumnProps = FieldRowProps & {
  /** In dp at the default text size. Spare width is shared in proportion. */
  minWidth: number;
};

export const FieldColumn = ({
  minWidth,
  children,
}: FieldColumnProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[
        styles.column,
        { flexBasis: minWidth * fontScale, flexGrow: minWidth },
      ]}
    >
      {children}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    column: { flexShrink: 1 },
  });
