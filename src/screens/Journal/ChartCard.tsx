import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import { Card } from '@components/Card';
import { Typography } from '@components/Typography';
import { summarizeDays, type PracticeDay } from '@domain/practiceCalendar';
import { useThemedStyles } from '@hooks/useTheme';
import { formatDuration } from '@utils/formatDuration';
import { formatCount } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

type ChartCardProps = {
  title: string;
  days: PracticeDay[];
  /** The text that a screen reader speaks in place of `children`. */
  summary: string;
  children: ReactNode;
};

/** A chart of `days`, below their totals. */
export const ChartCard = ({
  title,
  days,
  summary,
  children,
}: ChartCardProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { durationSec, playedDayCount, reedCount } = summarizeDays(days);

  return (
    <Card>
      <Typography role="heading" variant="overline" color="textSecondary">
        {title}
      </Typography>
      <View accessible style={styles.totals}>
        <Typography variant="metric">
          {durationSec === 0 ? '0 min' : formatDuration(durationSec)}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {playedDayCount === 0
            ? 'No sessions'
            : joinDetails(
                formatCount(playedDayCount, 'day'),
                formatCount(reedCount, 'reed'),
              )}
        </Typography>
      </View>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        {children}
      </View>
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    totals: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    chart: { gap: spacing.xs, marginTop: spacing.sm },
  });
