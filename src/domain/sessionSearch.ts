import maxBy from 'lodash/maxBy';

export type SessionFilters = { searchText: string; isUnratedOnly: boolean };

export const NO_SESSION_FILTERS: SessionFilters = {
  searchText: '',
  isUnratedOnly: false,
};

/** Ignores letter case, line breaks, and the curly quotes that iOS types. */
const normalizeNotes = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

/** No character of `searchText` is a wildcard; blank text matches any notes. */
export const matchesNotes = (notes: string, searchText: string): boolean =>
  normalizeNotes(notes).includes(normalizeNotes(searchText));

/**
 * Returns the longest run of ASCII letters and digits in `searchText`: the part
 * that SQL's `LIKE` matches literally and in either case.
 */
export const getLongestAsciiWord = (searchText: string): string =>
  maxBy(searchText.match(/[a-z\d]+/gi), 'length') ?? '';
