import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import round from 'lodash/round';

import type { RetireHint } from '@domain/retirement';
import { formatRating } from '@utils/formatNumber';

/** Rounds so that the figure never reads as equal to its limit. */
export const formatRetireHint = (hint: RetireHint): string => {
  if (hint.type === 'hours') {
    const roundedHours = round(hint.totalHours, 1);
    const hours =
      roundedHours > hint.maxHours ? roundedHours : ceil(hint.totalHours, 1);
    return `Played for ${hours} h, over your limit of ${hint.maxHours} h`;
  }
  const { ratingCount, averageRating, minRating } = hint;
  return ratingCount === 1
    ? `Last rating was ${averageRating}, below your ${minRating}`
    : `Last ${ratingCount} ratings average ${formatRating(floor(averageRating, 1))}, below your ${minRating}`;
};
