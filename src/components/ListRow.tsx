import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';

import type { Theme } from '@/theme/theme';
import {
  ListRowContent,
  type ListRowContentProps,
} from '@components/ListRowContent';
import { RowActionsContext } from '@components/RowActionsContext';
import { useThemedStyles } from '@hooks/useTheme';

/** With less width than this for its text, the row wraps `trailing` below. */
const MIN_CONTENT_WIDTH = 124;

export type ListRowProps = ListRowContentProps & {
  /** A control of its own, placed beside the row's pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Replaces the row's text for screen readers. Needs `onPress`. */
  accessibilityLabel?: string;
};

export const ListRow = ({
  trailing,
  onPress,
  role = 'button',
  isChecked,
  isDisabled = false,
  accessibilityLabel,
  ...contentProps
}: ListRowProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const rowActionProps = useContext(RowActionsContext);
  const [isPressed, setIsPressed] = useState(false);

  const content = <ListRowContent {...contentProps} />;
  const contentStyle = [
    styles.content,
    { flexBasis: MIN_CONTENT_WIDTH * fontScale },
    Boolean(trailing) && styles.besideTrailing,
    isDisabled && styles.disabled,
  ];

  return (
    <View style={[styles.row, isPressed && styles.pressed]}>
      {onPress ? (
        <Pressable
          role={role}
          aria-label={accessibilityLabel}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={() => onPress()}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={contentStyle}
          {...rowActionProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={contentStyle} {...rowActionProps}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
};

const createStyles = ({ colors, opacity, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
    pressed: { backgroundColor: colors.surfaceMuted },
    content: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.row,
      paddingHorizontal: spacing.lg,
      paddingVertical: 11,
    },
    besideTrailing: { paddingRight: spacing.sm },
    disabled: { opacity: opacity.disabled },
    trailing: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      paddingRight: spacing.md,
      paddingVertical: spacing.xs,
    },
  });
