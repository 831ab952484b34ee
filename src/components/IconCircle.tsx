import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

const VARIANTS = {
  muted: { background: 'surfaceMuted', foreground: 'text' },
  soft: { background: 'accentSoft', foreground: 'accent' },
  primary: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  plain: { background: null, foreground: 'textSecondary' },
} as const;

const ICON_SIZE_RATIO = 0.42;

export type IconCircleProps = {
  icon: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** The circle's diameter in dp. */
  size?: number;
  isFilled?: boolean;
};

export const IconCircle = ({
  icon,
  variant = 'muted',
  size,
  isFilled,
}: IconCircleProps): ReactElement => {
  const { colors, sizes } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { background, foreground } = VARIANTS[variant];
  const diameter = size ?? sizes.compactControl;

  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon
        icon={icon}
        color={foreground}
        size={Math.max(sizes.icon, Math.round(diameter * ICON_SIZE_RATIO))}
        isFilled={isFilled}
      />
    </View>
  );
};

const createStyles = ({ radius }: Theme) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
  });
