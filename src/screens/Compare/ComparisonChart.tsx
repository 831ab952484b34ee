import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import ChartLine from 'lucide-react-native/icons/chart-line';

import type { Theme } from '@/theme/theme';
import { Card } from '@components/Card';
import { RatingChart } from '@components/chart/RatingChart';
import { EmptyState } from '@components/EmptyState';
import type { Option } from '@components/option';
import { SegmentedControl } from '@components/SegmentedControl';
import {
  getAxisDate,
  getRatingPoints,
  type ComparedReed,
  type ComparisonAxis,
} from '@domain/comparison';
import { useThemedStyles } from '@hooks/useTheme';
import { useToday } from '@hooks/useToday';
import { formatDate } from '@utils/formatDate';
import { formatInteger } from '@utils/formatNumber';

const CHART_HEIGHT = 180;

const AXIS_OPTIONS: Option<ComparisonAxis>[] = [
  { value: 'session', label: 'By session' },
  { value: 'date', label: 'By date' },
];

type ComparisonChartProps = { reeds: ComparedReed[] };

export const ComparisonChart = ({
  reeds,
}: ComparisonChartProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const [axis, setAxis] = useState<ComparisonAxis>('session');

  if (reeds.every(reed => reed.averageRating === null)) {
    return (
      <Card>
        <EmptyState
          size="compact"
          icon={ChartLine}
          title="No ratings yet"
          message="Rate your sessions, and each reed gets its own line here."
        />
      </Card>
    );
  }

  const formatAxisDate = (timestamp: number): string =>
    formatDate(getAxisDate(reeds, timestamp), today);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Line up ratings"
        options={AXIS_OPTIONS}
        value={axis}
        onChange={setAxis}
      />
      <RatingChart
        series={reeds.map(({ label, sessions }) => ({
          label,
          points: getRatingPoints(sessions, axis),
        }))}
        formatX={axis === 'date' ? formatAxisDate : formatInteger}
        xAxisTitle={axis === 'date' ? undefined : 'Session'}
        height={CHART_HEIGHT}
      />
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: spacing.md },
  });
