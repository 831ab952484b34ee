import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import groupBy from 'lodash/groupBy';
import moment from 'moment';

import { Typography } from '@components/Typography';
import { INTENSITY_LEVELS, type PracticeDay } from '@domain/practiceCalendar';
import type { LocalDate } from '@domain/records';
import { useTheme } from '@hooks/useTheme';

import { ChartCard } from './ChartCard';
import { describeCalendar } from './describeCharts';

const CELL_GAP = 3;

/** In fewer columns, a month's name touches the next on a 320 dp screen. */
const MIN_LABELLED_WEEK_COUNT = 3;

type CalendarCardProps = { weeks: PracticeDay[][]; today: LocalDate };

export const CalendarCard = ({
  weeks,
  today,
}: CalendarCardProps): ReactElement => {
  const { colors } = useTheme();
  const weeksByMonth = groupBy(weeks, ([monday]) =>
    moment.utc(monday.date).format('MMM'),
  );

  const getFill = (intensity: number): ViewStyle =>
    intensity === 0
      ? { backgroundColor: colors.surfaceMuted }
      : {
          backgroundColor: colors.highlight,
          opacity: (intensity + 1) / (INTENSITY_LEVELS.length + 1),
        };

  return (
    <ChartCard
      title={`Last ${weeks.length} weeks`}
      days={weeks.flat()}
      summary={describeCalendar(weeks, today)}
    >
      <View style={styles.weeks}>
        {weeks.map(days => (
          <View key={days[0].date} style={styles.week}>
            {days
              .filter(day => day.date <= today || day.sessions.length > 0)
              .map(({ date, intensity }) => (
                <View key={date} style={[styles.cell, getFill(intensity)]} />
              ))}
          </View>
        ))}
      </View>
      <View style={styles.months}>
        {Object.entries(weeksByMonth).map(([month, { length: weekCount }]) => (
          <Typography
            key={month}
            variant="axis"
            color="textSecondary"
            numberOfLines={1}
            allowFontScaling={false}
            style={{ flex: weekCount }}
          >
            {weekCount >= MIN_LABELLED_WEEK_COUNT ? month : ''}
          </Typography>
        ))}
      </View>
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', gap: CELL_GAP },
  week: { flex: 1, gap: CELL_GAP },
  cell: { width: '100%', aspectRatio: 1, borderRadius: 3.5 },
  months: { flexDirection: 'row' },
});
