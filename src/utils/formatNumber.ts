const NO_VALUE = '—';

const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

/** `1,250` */
export const formatInteger = (value: number): string =>
  integerFormat.format(value);

/** `1 reed`, `1,250 reeds` */
export const formatCount = (
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string => `${formatInteger(count)} ${count === 1 ? singular : plural}`;

/** `4.2`, or a dash without a rating. */
export const formatRating = (rating: number | null): string =>
  rating === null ? NO_VALUE : (Math.round(rating * 10) / 10).toFixed(1);
