/** `Date`, `Date and Reed`, `Date, Reed and Minutes` */
export const formatList = (items: string[]): string =>
  items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`
    : items.join('');
