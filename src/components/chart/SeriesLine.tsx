import type { ReactElement } from 'react';

import { area, line } from 'd3-shape';
import { G, Path } from 'react-native-svg';

import {
  downsamplePoints,
  type ChartScale,
  type RatingPoint,
} from '@components/chart/chartLayout';
import { MARKER_PATHS } from '@components/chart/markerPaths';
import { useTheme } from '@hooks/useTheme';

/** The width, in dp, that a marker needs to stay apart from the next. */
const MARKER_SPACING = 11;

type SeriesLineProps = {
  points: readonly RatingPoint[];
  seriesIndex: number;
  offsetY: number;
  hasArea: boolean;
  xScale: ChartScale;
  yScale: ChartScale;
};

/**
 * One series. Where its markers would overlap, the line follows local averages
 * and each rating is a faint dot.
 */
export const SeriesLine = ({
  points,
  seriesIndex,
  offsetY,
  hasArea,
  xScale,
  yScale,
}: SeriesLineProps): ReactElement => {
  const { chartSeries, colors } = useTheme();
  const color = chartSeries[seriesIndex];
  const [left, right] = xScale.range();
  const linePoints = downsamplePoints(
    points,
    Math.floor((right - left) / MARKER_SPACING),
  );

  const getX = (point: RatingPoint): number => xScale(point.x);
  const getY = (point: RatingPoint): number => yScale(point.rating) + offsetY;

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {hasArea && (
        <Path
          d={area(getX, yScale(1), getY)(linePoints) ?? ''}
          fill={color}
          opacity={0.1}
        />
      )}
      {linePoints.length < points.length && (
        <Path
          d={points.map(point => `M${getX(point)} ${getY(point)}h0.1`).join('')}
          stroke={color}
          strokeWidth={3}
          opacity={0.3}
        />
      )}
      <Path
        d={line(getX, getY)(linePoints) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2}
      />
      {linePoints.map((point, index) => (
        <Path
          key={index}
          d={MARKER_PATHS[seriesIndex]}
          transform={`translate(${getX(point)} ${getY(point)})`}
          fill={colors.surface}
          stroke={color}
          strokeWidth={1.75}
        />
      ))}
    </G>
  );
};
