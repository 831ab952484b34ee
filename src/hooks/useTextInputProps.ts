import { Platform, type TextInputProps } from 'react-native';

import { DEFAULT_MAX_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@hooks/useTheme';

/** Returns the `TextInput` props that theme its caret, hint and keyboard. */
export const useTextInputProps = (): TextInputProps => {
  const { colors, mode } = useTheme();

  return {
    cursorColor: colors.accent,
    keyboardAppearance: mode,
    maxFontSizeMultiplier: DEFAULT_MAX_FONT_SCALE,
    placeholderTextColor: colors.textSecondary,
    // Android draws this colour opaque behind the selected text.
    selectionColor: Platform.OS === 'android' ? colors.inactive : colors.accent,
    selectionHandleColor: colors.accent,
  };
};
