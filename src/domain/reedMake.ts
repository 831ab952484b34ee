import { joinDetails } from '@utils/joinDetails';

import { INSTRUMENT_LABELS } from './labels';
import type { ReedRecord } from './records';

const DECIMALS_BY_FRACTION: Record<string, string> = {
  '¼': '.25',
  '1/4': '.25',
  '½': '.5',
  '1/2': '.5',
  '¾': '.75',
  '3/4': '.75',
};

/** Ignores letter case, spaces, and the curly apostrophe that iOS types. */
export const normalizeName = (name: string): string =>
  name.toLowerCase().replace(/\s/g, '').replaceAll('’', "'");

/** `3.5`, `3,5`, `3.50`, `3 ½` and `3 1/2` all give `3.5`; `3.0` gives `3`. */
export const normalizeStrength = (strength: string): string =>
  normalizeName(strength)
    .replace(/[¼½¾]|1\/[24]|3\/4/, fraction => DECIMALS_BY_FRACTION[fraction])
    .replace(/\d*[.,]\d+/, decimal =>
      String(Number(decimal.replace(',', '.'))),
    );

/** Equal for reeds of the same instrument, brand and cut. */
export const getLifespanKey = (reed: ReedRecord): string =>
  JSON.stringify([
    reed.instrument,
    reed.instrumentId,
    normalizeName(reed.brand),
    normalizeName(reed.cut),
  ]);

/** Equal for reeds of the same instrument, brand, cut and strength. */
export const getMakeKey = (reed: ReedRecord): string =>
  getLifespanKey(reed) + normalizeStrength(reed.strength);

/** `Vandoren V12`; empty when the reed has neither. */
export const formatBrandAndCut = ({ brand, cut }: ReedRecord): string =>
  `${brand} ${cut}`.trim();

/** `Vandoren V12 · 3.5 · Clarinet` */
export const formatMake = (
  reed: ReedRecord,
  instrumentName: string = INSTRUMENT_LABELS[reed.instrument],
): string =>
  joinDetails(formatBrandAndCut(reed), reed.strength, instrumentName);
