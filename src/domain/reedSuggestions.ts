import deburr from 'lodash/deburr';
import uniqBy from 'lodash/uniqBy';

import { COMMON_MAKES } from './commonMakes';
import type { ReedRecord } from './records';
import { normalizeName, normalizeStrength } from './reedMake';

const MAX_SUGGESTION_COUNT = 8;

export type MakeFieldName = 'brand' | 'cut' | 'strength';

type Make = Pick<ReedRecord, 'instrument' | MakeFieldName>;

const matchesBrand = (draft: Make, brand: string): boolean =>
  ['', normalizeName(brand)].includes(normalizeName(draft.brand));

const getCommonValues = (fieldName: MakeFieldName, draft: Make): string[] => {
  const { brands, strengths } = COMMON_MAKES[draft.instrument];
  switch (fieldName) {
    case 'brand':
      return brands.map(brand => brand.name);
    case 'cut':
      return brands
        .filter(brand => matchesBrand(draft, brand.name))
        .flatMap(brand => brand.cuts);
    case 'strength':
      return strengths;
  }
};

/**
 * Returns completions of `draft[fieldName]`: values from `earlierReeds` of the
 * same instrument, in their order, then common ones. Cuts follow the brand.
 */
export const suggestMakeValues = (
  fieldName: MakeFieldName,
  draft: Make,
  earlierReeds: Make[],
): string[] => {
  const normalizeValue = (value: string): string =>
    fieldName === 'strength'
      ? normalizeStrength(value)
      : deburr(normalizeName(value));
  const typedValue = normalizeValue(draft[fieldName]);
  const earlierValues = earlierReeds
    .filter(reed => reed.instrument === draft.instrument)
    .filter(reed => fieldName !== 'cut' || matchesBrand(draft, reed.brand))
    .map(reed => reed[fieldName]);

  return uniqBy(
    [...new Set(earlierValues), ...getCommonValues(fieldName, draft)],
    normalizeValue,
  )
    .filter(value => value !== '' && normalizeValue(value).includes(typedValue))
    .slice(0, MAX_SUGGESTION_COUNT);
};
