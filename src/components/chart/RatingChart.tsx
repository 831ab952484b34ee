import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Circle, G, Line, Svg } from 'react-native-svg';

import type { Theme } from '@/theme/theme';
import {
  RATING_TICKS,
  createXScale,
  createYScale,
  getSeriesOffset,
  getXDomain,
  type RatingSeries,
} from '@components/chart/chartLayout';
import { ChartXAxis } from '@components/chart/ChartXAxis';
import { describeChart } from '@components/chart/describeChart';
import { SeriesLine } from '@components/chart/SeriesLine';
import { ThresholdLine } from '@components/chart/ThresholdLine';
import { Typography } from '@components/Typography';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

const Y_AXIS_WIDTH = 18;

type RatingChartProps = {
  /** One to four. A series' index decides its colour and marker. */
  series: readonly RatingSeries[];
  formatX: (x: number) => string;
  /** Replaces the middle label of the x-axis. */
  xAxisTitle?: string;
  hasArea?: boolean;
  /** A rating to draw a dashed line at. */
  threshold?: number;
  /** The `x` values to draw a vertical line at. */
  marks?: readonly number[];
  /** The plot's height in dp. */
  height?: number;
};

export const RatingChart = ({
  series,
  formatX,
  xAxisTitle,
  hasArea = false,
  threshold,
  marks = [],
  height = 124,
}: RatingChartProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [chartWidth, setChartWidth] = useState(0);
  const width = chartWidth - Y_AXIS_WIDTH;
  const domain = getXDomain(series, marks);
  const xScale = createXScale(domain ?? [0, 0], width);
  const yScale = createYScale(height);

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(series)}
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View style={[styles.yAxis, { height }]}>
        {RATING_TICKS.map(rating => (
          <Typography
            key={rating}
            variant="axis"
            color="textSecondary"
            allowFontScaling={false}
          >
            {rating}
          </Typography>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={{ height }}>
          {width > 0 && (
            <Svg width={width} height={height}>
              {RATING_TICKS.map(rating => (
                <Line
                  key={rating}
                  x1={0}
                  x2={width}
                  y1={yScale(rating)}
                  y2={yScale(rating)}
                  stroke={colors.border}
                />
              ))}
              {marks.map((x, index) => (
                <G key={index} transform={`translate(${xScale(x)} 0)`}>
                  <Line
                    y1={yScale(5)}
                    y2={yScale(1)}
                    stroke={colors.textSecondary}
                    strokeDasharray="2 3"
                  />
                  <Circle cy={yScale(1)} r={2.5} fill={colors.textSecondary} />
                </G>
              ))}
              {threshold !== undefined && (
                <ThresholdLine y={yScale(threshold)} width={width} />
              )}
              {series.map(({ points }, index) => (
                <SeriesLine
                  key={index}
                  points={points}
                  seriesIndex={index}
                  offsetY={getSeriesOffset(index, series.length)}
                  hasArea={hasArea}
                  xScale={xScale}
                  yScale={yScale}
                />
              ))}
            </Svg>
          )}
        </View>
        {domain && (
          <ChartXAxis domain={domain} formatX={formatX} title={xAxisTitle} />
        )}
      </View>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    chart: { flexDirection: 'row' },
    yAxis: {
      width: Y_AXIS_WIDTH,
      flexDirection: 'column-reverse',
      justifyContent: 'space-between',
    },
    plot: { flex: 1, gap: spacing.xs },
  });
