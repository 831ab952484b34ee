import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Columns3 from 'lucide-react-native/icons/columns-3';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings from 'lucide-react-native/icons/settings';

import type { Theme } from '@/theme/theme';
import type { TabParamList } from '@/types/navigation';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { RunningSessionBar } from '@components/session/RunningSessionBar';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

const TAB_ICONS: Record<string, LucideIcon> = {
  Reeds: Columns3,
  Journal: CalendarDays,
  Compare: ChartLine,
  Community: MessagesSquare,
  Settings,
} satisfies Record<keyof TabParamList, LucideIcon>;

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const styles = useThemedStyles(createStyles);

  return (
    <View>
      <RunningSessionBar />
      <View
        role="tablist"
        style={[styles.tabs, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <PressableOpacity
              key={key}
              role="tab"
              aria-selected={isSelected}
              // Five labels have no room to grow; iOS enlarges one on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon icon={TAB_ICONS[name]} color={color} size={22} />
              <Typography
                variant="badge"
                color={color}
                maxFontSizeMultiplier={1}
              >
                {name}
              </Typography>
            </PressableOpacity>
          );
        })}
      </View>
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    tabs: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
    },
  });
