import memoize from 'lodash/memoize';

import { normalizeName } from '../reedMake';

/** Ignores case, spacing and how an accent is encoded. Cached: rows repeat names. */
export const toNameKey = memoize((name: string): string =>
  normalizeName(name.normalize()),
);

/** As `toNameKey`, but also ignores punctuation. */
export const toWordKey = (text: string): string =>
  toNameKey(text).replace(/[-_.:?*/()[\]]/g, '');
