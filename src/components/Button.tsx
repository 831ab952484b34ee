import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
  text: { background: null, foreground: 'accent' },
  dangerText: { background: null, foreground: 'danger' },
} as const;

/** Lets two buttons share a line without a word breaking. */
const MAX_FONT_SCALE = 1.5;

/** What a component needs to offer one action as a button. */
export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
};

type ButtonProps = ButtonAction & {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { background, foreground } = VARIANTS[variant];
  const hasSmallLabel = size === 'compact' && background !== null;

  return (
    <PressableOpacity
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={style}
    >
      <View
        style={[
          styles.content,
          styles[size],
          background
            ? { backgroundColor: colors[background] }
            : styles.unfilled,
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && (
          <Icon icon={icon} color={foreground} size={hasSmallLabel ? 16 : 20} />
        )}
        <Typography
          variant={hasSmallLabel ? 'buttonCompact' : 'rowTitle'}
          color={foreground}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </PressableOpacity>
  );
};

const createStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
    },
    regular: { minHeight: sizes.button, paddingHorizontal: spacing.screen },
    compact: { minHeight: sizes.compactControl, paddingHorizontal: spacing.lg },
    unfilled: { paddingHorizontal: spacing.xs },
    label: { flexShrink: 1 },
  });
