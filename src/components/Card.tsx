import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Theme } from '@/theme/theme';
import { PressableOpacity } from '@components/PressableOpacity';
import { RowActionsContext } from '@components/RowActionsContext';
import { useThemedStyles } from '@hooks/useTheme';

type CardProps = {
  variant?: 'surface' | 'accent';
  /** False lets the content reach the card's edges. */
  isPadded?: boolean;
  /** Makes the whole card one button, which must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export const Card = ({
  variant = 'surface',
  isPadded = true,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const rowActionProps = useContext(RowActionsContext);
  const cardStyle = [
    styles.card,
    styles[variant],
    isPadded && styles.padded,
    style,
  ];

  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <PressableOpacity
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
      {...rowActionProps}
    >
      {children}
    </PressableOpacity>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
    surface: { backgroundColor: colors.surface, borderColor: colors.border },
    accent: {
      backgroundColor: colors.accentSoft,
      borderColor: colors.accentSoft,
    },
    padded: { padding: spacing.lg },
  });
