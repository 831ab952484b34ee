import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import type { Theme } from '@/theme/theme';
import { Button, type ButtonAction } from '@components/Button';
import { IconCircle } from '@components/IconCircle';
import { ReedTrioIllustration } from '@components/ReedTrioIllustration';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Replaces the picture of three reeds. */
  icon?: LucideIcon;
  action?: ButtonAction;
  /** `compact` suits one section of a screen, or a sheet. */
  size?: 'full' | 'compact';
  /** Further actions, below `action`. */
  children?: ReactNode;
};

export const EmptyState = ({
  title,
  message,
  icon,
  action,
  size = 'full',
  children,
}: EmptyStateProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const isFull = size === 'full';
  const diameter = isFull ? 190 : 96;

  return (
    <View style={[styles.state, isFull && styles.full]}>
      {icon ? (
        <IconCircle icon={icon} variant="soft" size={isFull ? 96 : 56} />
      ) : (
        <View style={[styles.circle, { width: diameter, height: diameter }]}>
          <ReedTrioIllustration height={diameter * 0.64} />
        </View>
      )}
      <View style={styles.text}>
        <Typography
          role="heading"
          variant={isFull ? 'heading' : 'rowTitle'}
          align="center"
          style={styles.title}
        >
          {title}
        </Typography>
        {message ? (
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
        ) : null}
      </View>
      {action && (
        <Button
          variant={isFull ? 'primary' : 'secondary'}
          size={isFull ? 'regular' : 'compact'}
          {...action}
        />
      )}
      {children}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    state: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xl,
    },
    full: { flexGrow: 1, gap: spacing.xl },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.accentSoft,
    },
    text: { gap: spacing.sm, width: '100%', maxWidth: 300 },
    title: { paddingHorizontal: spacing.xxl },
  });
