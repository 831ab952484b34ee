import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

const TONES = {
  accent: { background: 'accentSoft', foreground: 'accent' },
  success: { background: 'successSoft', foreground: 'success' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
} as const;

export type BadgeTone = keyof typeof TONES;

type BadgeProps = { label: string; tone?: BadgeTone };

export const Badge = ({ label, tone = 'accent' }: BadgeProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Typography variant="badge" color={foreground}>
        {label}
      </Typography>
    </View>
  );
};

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      maxWidth: '100%',
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      borderRadius: radius.pill,
    },
  });
