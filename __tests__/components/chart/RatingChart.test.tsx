import { fireEvent, render, screen } from '@testing-library/react-native';

import {
  createXScale,
  downsamplePoints,
  getSeriesOffset,
  getXDomain,
} from '@components/chart/chartLayout';
import { RatingChart } from '@components/chart/RatingChart';

const createPoints = (ratings: number[]) =>
  ratings.map((rating, index) => ({ x: index + 1, rating }));

const renderChart = (ratings: number[]) => {
  render(
    <RatingChart
      series={[{ label: 'A #1', points: createPoints(ratings) }]}
      formatX={x => `${x} Jan`}
      hasArea
    />,
  );
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
};

it.each([
  [[], 'A #1: no ratings.'],
  [[4], 'A #1: one rating of 4.'],
  [[3, 5, 5], 'A #1: 3 ratings, average 4.3, first 3, latest 5.'],
])('summarises the ratings %j', (ratings, expected) => {
  renderChart(ratings);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    `Rating chart. ${expected}`,
  );
});

it.each([
  [1, 1],
  [2, 2],
  [200, 3],
])('gives %d points %d distinct x-axis labels', (pointCount, expected) => {
  renderChart(Array(pointCount).fill(4));

  expect(screen.getAllByText(/Jan/)).toHaveLength(expected);
});

it('centres a single point', () => {
  expect(createXScale([7, 7], 300)(7)).toBe(150);
});

it('extends the x-axis to a mark after the last rating', () => {
  expect(
    getXDomain([{ label: 'A #1', points: createPoints([3, 4]) }], [9]),
  ).toEqual([1, 9]);
});

it('draws a single series exactly on its ratings', () => {
  expect(getSeriesOffset(0, 1)).toBe(0);
});

it('shifts two series apart', () => {
  expect([getSeriesOffset(0, 2), getSeriesOffset(1, 2)]).toEqual([-2, 2]);
});

it('keeps every point while they fit', () => {
  const points = createPoints([3, 5, 4]);

  expect(downsamplePoints(points, 3)).toEqual(points);
});

it('averages consecutive points that do not fit', () => {
  expect(downsamplePoints(createPoints([1, 3, 4, 5]), 2)).toEqual([
    { x: 1.5, rating: 2 },
    { x: 3.5, rating: 4.5 },
  ]);
});
