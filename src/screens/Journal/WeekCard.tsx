import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import moment from 'moment';

import type { Theme } from '@/theme/theme';
import { Typography } from '@components/Typography';
import type { PracticeDay } from '@domain/practiceCalendar';
import type { LocalDate } from '@domain/records';
import { useThemedStyles } from '@hooks/useTheme';

import { ChartCard } from './ChartCard';
import { describeWeek } from './describeCharts';

const MAX_BAR_HEIGHT = 72;

/** Keeps a week of one short session from filling the chart. */
const MIN_SCALE_SEC = 15 * 60;

const formatMinutes = (durationSec: number): string =>
  `${Math.floor(durationSec / 60) || '<1'}m`;

type WeekCardProps = { days: PracticeDay[]; today: LocalDate };

export const WeekCard = ({ days, today }: WeekCardProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const scaleSec = Math.max(MIN_SCALE_SEC, ...days.map(day => day.durationSec));

  const renderDay = ({
    date,
    sessions,
    durationSec,
  }: PracticeDay): ReactElement => {
    const isToday = date === today;
    const labelStyle = isToday ? styles.todayLabel : styles.label;
    const height = (durationSec / scaleSec) * MAX_BAR_HEIGHT;
    return (
      <View key={date} style={styles.day}>
        {sessions.length === 0 ? (
          <View style={[styles.bar, styles.emptyBar]} />
        ) : (
          <>
            <Typography
              variant="axis"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={labelStyle}
            >
              {formatMinutes(durationSec)}
            </Typography>
            <View style={[styles.bar, !isToday && styles.muted, { height }]} />
          </>
        )}
        <Typography variant="axis" style={labelStyle}>
          {moment.utc(date).format('dd').charAt(0)}
        </Typography>
      </View>
    );
  };

  return (
    <ChartCard title="This week" days={days} summary={describeWeek(days)}>
      <View style={styles.days}>{days.map(renderDay)}</View>
    </ChartCard>
  );
};

const createStyles = ({ colors, fonts, spacing }: Theme) =>
  StyleSheet.create({
    days: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      minHeight: MAX_BAR_HEIGHT,
      marginHorizontal: -spacing.xs,
    },
    day: { flex: 1, alignItems: 'center', gap: spacing.xs },
    bar: {
      width: '78%',
      minHeight: 4,
      borderRadius: 7,
      backgroundColor: colors.highlight,
    },
    muted: { opacity: 0.5 },
    emptyBar: { backgroundColor: colors.border },
    label: { color: colors.textSecondary },
    todayLabel: { fontFamily: fonts.semiBold },
  });
