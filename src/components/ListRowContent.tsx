import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

export type ListRowContentProps = {
  title: string;
  /** Defaults to whether there is a subtitle. */
  isTitleBold?: boolean;
  subtitle?: string;
  /** Truncates a subtitle that holds free text, such as notes. */
  subtitleLineCount?: number;
  icon?: LucideIcon;
  /** A non-interactive element, drawn where `icon` would be. */
  leading?: ReactNode;
  /** Drawn after the title. */
  badge?: ReactNode;
  /** Text or a non-interactive element at the end of the row. */
  value?: ReactNode;
  hasChevron?: boolean;
  /** Colours the icon and the title. */
  tone?: 'accent' | 'danger';
};

export const ListRowContent = ({
  title,
  subtitle,
  isTitleBold = Boolean(subtitle),
  subtitleLineCount,
  icon,
  leading,
  badge,
  value,
  hasChevron = false,
  tone,
}: ListRowContentProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const isTextValue = typeof value === 'string' || typeof value === 'number';

  return (
    <>
      {icon ? <Icon icon={icon} color={tone ?? 'textSecondary'} /> : leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Typography
            variant={isTitleBold ? 'rowTitle' : 'bodyLarge'}
            color={tone}
            style={styles.title}
          >
            {title}
          </Typography>
          {badge}
        </View>
        {subtitle ? (
          <Typography
            variant="caption"
            color="textSecondary"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {isTextValue ? (
        <Typography color="textSecondary" align="right" style={styles.value}>
          {value}
        </Typography>
      ) : (
        value
      )}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </View>
      )}
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    text: { flex: 1, gap: 1 },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 6,
    },
    title: { flexShrink: 1 },
    value: { maxWidth: '45%' },
    chevron: { marginHorizontal: -spacing.xs },
  });
