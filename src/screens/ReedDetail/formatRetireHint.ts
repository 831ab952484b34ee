import ceil from 'lodash/ceil';
import floor from 'lodash/floor';

import type { RetireHint } from '@domain/retirement';
import { formatRating } from '@utils/formatNumber';

/** Rounds away from the limit, so that the two figures never read as equal. */
export const formatRetireHint = (hint: RetireHint): string => {
  if (hint.type === 'hours') {
    return `Played for ${ceil(hint.totalHours, 1)} h, over your limit of ${hint.maxHours} h`;
  }
  const { ratingCount, averageRating, minRating } = hint;
  return ratingCount === 1
    ? `Last rating was ${averageRating}, below your ${minRating}`
    : `Last ${ratingCount} ratings average ${formatRating(floor(averageRating, 1))}, below your ${minRating}`;
};
