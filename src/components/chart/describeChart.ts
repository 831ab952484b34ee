import meanBy from 'lodash/meanBy';

import type { RatingSeries } from '@components/chart/chartLayout';
import { formatRating } from '@utils/formatNumber';

const describeSeries = ({ label, points }: RatingSeries): string => {
  if (points.length === 0) {
    return `${label}: no ratings.`;
  }
  const first = points[0].rating;
  if (points.length === 1) {
    return `${label}: one rating of ${first}.`;
  }
  const average = formatRating(meanBy(points, 'rating'));
  const latest = points[points.length - 1].rating;
  return `${label}: ${points.length} ratings, average ${average}, first ${first}, latest ${latest}.`;
};

/** Returns the text that a screen reader speaks for a rating chart. */
export const describeChart = (series: readonly RatingSeries[]): string =>
  ['Rating chart.', ...series.map(describeSeries)].join(' ');
