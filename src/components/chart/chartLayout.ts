import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';

export type RatingPoint = { x: number; rating: number };

export type RatingSeries = {
  label: string;
  /** In ascending order of `x`. */
  points: readonly RatingPoint[];
};

export type ChartScale = ScaleLinear<number, number>;

export const RATING_TICKS = [1, 2, 3, 4, 5];

/** The space, in dp, that keeps a marker at the plot's edge whole. */
const PLOT_PADDING = 7;

const MAX_SERIES_OFFSET = 2;

/** Returns the lowest and highest `x` among all points and `marks`. */
export const getXDomain = (
  series: readonly RatingSeries[],
  marks: readonly number[],
): [number, number] | null => {
  const xValues = series.flatMap(({ points }) => points.map(({ x }) => x));
  const domain = extent([...xValues, ...marks]);
  return domain[0] === undefined ? null : domain;
};

/** A domain of one value maps to the centre of the plot. */
export const createXScale = (
  domain: [number, number],
  width: number,
): ChartScale => scaleLinear(domain, [PLOT_PADDING, width - PLOT_PADDING]);

export const createYScale = (height: number): ChartScale =>
  scaleLinear([1, 5], [height - PLOT_PADDING, PLOT_PADDING]);

/** Returns the vertical shift, in dp, that keeps equal series distinguishable. */
export const getSeriesOffset = (index: number, seriesCount: number): number =>
  scaleLinear(
    [0, seriesCount - 1],
    [-MAX_SERIES_OFFSET, MAX_SERIES_OFFSET],
  )(index);

/** Averages runs of consecutive points, leaving at most `maxCount`. */
export const downsamplePoints = (
  points: readonly RatingPoint[],
  maxCount: number,
): RatingPoint[] =>
  chunk(points, Math.ceil(points.length / maxCount)).map(bucket => ({
    x: meanBy(bucket, 'x'),
    rating: meanBy(bucket, 'rating'),
  }));
