/** Joins the parts that have text: `Clarinet · 3.5 · 12 sessions`. */
export const joinDetails = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
