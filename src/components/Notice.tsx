import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import type { Theme } from '@/theme/theme';
import type { ButtonAction } from '@components/Button';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useAnnounce } from '@hooks/useAnnounce';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

const TONES = {
  info: { background: 'accentSoft', foreground: 'accent', icon: Info },
  success: {
    background: 'successSoft',
    foreground: 'success',
    icon: CircleCheck,
  },
  danger: { background: 'dangerSoft', foreground: 'danger', icon: CircleAlert },
} as const;

type NoticeProps = {
  message: string;
  title?: string;
  /** A `danger` notice is announced when it appears. */
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: Omit<ButtonAction, 'icon'>;
};

export const Notice = ({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: NoticeProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { background, foreground, icon: defaultIcon } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnounce(isAlert ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? defaultIcon} color={foreground} />
      <View style={styles.content}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          style={styles.text}
        >
          {title ? <Typography variant="rowTitle">{title}</Typography> : null}
          <Typography color={title ? 'textSecondary' : 'text'}>
            {message}
          </Typography>
        </View>
        {action && (
          <PressableOpacity
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Typography variant="buttonCompact" color={foreground}>
              {action.label}
            </Typography>
          </PressableOpacity>
        )}
      </View>
    </View>
  );
};

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.card,
    },
    content: { flex: 1 },
    text: { gap: 2 },
    action: {
      alignSelf: 'flex-start',
      marginTop: -spacing.xs,
      marginBottom: -spacing.lg,
    },
  });
