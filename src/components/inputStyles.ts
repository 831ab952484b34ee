import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Theme } from '@/theme/theme';

export const INPUT_PADDING = 14;

type InputStyles = Record<'box' | 'focused' | 'invalid', ViewStyle> & {
  input: TextStyle;
};

/** The outlined box and the text that every kind of field shares. */
export const createInputStyles = ({
  colors,
  radius,
  sizes,
  typography,
}: Theme): InputStyles =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    // No lineHeight: iOS draws single-line input off centre with one.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.field,
      paddingHorizontal: INPUT_PADDING,
      paddingVertical: 0,
      color: colors.text,
      fontFamily: typography.bodyLarge.fontFamily,
      fontSize: typography.bodyLarge.fontSize,
    },
  });
