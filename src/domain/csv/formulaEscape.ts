/**
 * Text that a spreadsheet would run as a formula. Export puts an apostrophe
 * before it. The pattern also matches escaped text, so that escaping is reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export const unescapeFormula = (text: string): string =>
  text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
