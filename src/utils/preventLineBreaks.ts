/** Replaces each space with a no-break space, so that `text` wraps as one word. */
export const preventLineBreaks = (text: string): string =>
  text.replaceAll(' ', '\u00a0');
