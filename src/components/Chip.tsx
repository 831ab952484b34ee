import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  role?: 'button' | 'checkbox' | 'radio';
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
};

export const Chip = ({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  accessibilityLabel,
}: ChipProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'accent' : 'text';

  return (
    <PressableOpacity
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          trailingIcon && styles.withTrailingIcon,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon icon={icon} color={color} size={14} />}
        <Typography
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Typography>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={14} />}
      </View>
    </PressableOpacity>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    target: { maxWidth: '100%' },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: 36,
      marginVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    withTrailingIcon: { paddingRight: spacing.sm },
    selected: {
      borderColor: colors.accent,
      backgroundColor: colors.accentSoft,
    },
    label: { flexShrink: 1 },
  });
