import type { LocalDate, Timestamp } from '../../records';

// These functions run for every row, where moment is too slow without a JIT.

export type DateOrder = 'dayFirst' | 'monthFirst';

export type DateTime = {
  localDate: LocalDate;
  timeOfDaySec?: number;
  /** Present when the text states its offset from UTC. */
  timestamp?: Timestamp;
};

type DateParts = [year: number, month: number, day: number];

const MIN_YEAR = 1900;
const MAX_TWO_DIGIT_YEAR = 2069;
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?\W+([a-z]{3,})\W+(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,})\W+(\d\d?)(?:st|nd|rd|th)?\W+(\d{4}|\d\d)$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
/** The `EST` or `GMT+1` that Google Forms writes after a local time. */
const ZONE_NAME_SUFFIX = / (?:gmt[+-][\d:]+|[a-z]{2,3}t)$/;
const TIME_SUFFIX = /(?:t|,?\s|\sat\s)(\d\d?:\d\d.{0,14}?)(z|[+-]\d\d:?\d\d)?$/;
const TIME_OF_DAY =
  /^(\d\d?)(?:[:.]([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?)?\s*(am|pm)?$/;

/** Returns the seconds since midnight of `18:30`, `18:30:05` or `6:30 pm`. */
export const parseTimeOfDay = (text: string): number | null => {
  const [, hours, minutes, seconds = 0, meridiem] =
    TIME_OF_DAY.exec(text.toLowerCase()) ?? [];
  if ((!minutes && !meridiem) || Number(hours) > (meridiem ? 12 : 23)) {
    return null;
  }
  const hour = meridiem
    ? (Number(hours) % 12) + (meridiem === 'pm' ? 12 : 0)
    : Number(hours);
  return hour * 3600 + Number(minutes ?? 0) * 60 + Number(seconds);
};

const splitDateTime = (
  text: string,
): { date: string; time?: string; offset?: string } => {
  const [date, time, offset] = text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(ZONE_NAME_SUFFIX, '')
    .split(TIME_SUFFIX);
  return {
    date,
    time,
    offset: offset?.toUpperCase().replace(/:?(\d\d)$/, ':$1'),
  };
};

const parseYear = (text: string): number => {
  const year = Number(text.padStart(4, '20'));
  return text.length === 2 && year > MAX_TWO_DIGIT_YEAR ? year - 100 : year;
};

const parseMonthName = (text: string): number =>
  MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1;

const listOrders = (first: number, second: number): DateOrder[] => [
  ...(second <= 12 ? (['dayFirst'] as const) : []),
  ...(first <= 12 ? (['monthFirst'] as const) : []),
];

/** The orders that `text` can be in; empty when the order makes no difference. */
export const listDateOrders = (text: string): DateOrder[] => {
  const [, first, second] = (
    YEAR_LAST.exec(splitDateTime(text).date) ?? []
  ).map(Number);
  return first === second ? [] : listOrders(first, second);
};

const parseDateParts = (text: string, order: DateOrder): DateParts | null => {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    return [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])];
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second] = yearLast.map(Number);
    const year = parseYear(yearLast[3]);
    const orders = listOrders(first, second);
    return (orders.length === 1 ? orders[0] : order) === 'dayFirst'
      ? [year, second, first]
      : [year, first, second];
  }
  const dayThenName = DAY_THEN_NAME.exec(text);
  if (dayThenName) {
    const [, day, month, year] = dayThenName;
    return [parseYear(year), parseMonthName(month), Number(day)];
  }
  const nameThenDay = NAME_THEN_DAY.exec(text);
  if (nameThenDay) {
    const [, month, day, year] = nameThenDay;
    return [parseYear(year), parseMonthName(month), Number(day)];
  }
  return null;
};

const toValidDate = ([year, month, day]: DateParts): LocalDate | null => {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = year >= MIN_YEAR && date.getUTCMonth() === month - 1;
  return isValid ? date.toISOString().slice(0, 10) : null;
};

/** Parses a date with an optional time. `order` settles `03/04/2026`. */
export const parseDateTime = (
  text: string,
  order: DateOrder,
): DateTime | null => {
  const { date, time, offset } = splitDateTime(text);
  const parts = parseDateParts(date, order);
  const localDate = parts && toValidDate(parts);
  const timeOfDaySec = time === undefined ? undefined : parseTimeOfDay(time);
  const timestamp = offset
    ? Date.parse(`${localDate}T${time}${offset}`)
    : undefined;
  if (localDate === null || timeOfDaySec === null || Number.isNaN(timestamp)) {
    return null;
  }
  return { localDate, timeOfDaySec, timestamp };
};

/** The moment of `timeOfDaySec` on `localDate`, in the device's time zone. */
export const toLocalTimestamp = (
  localDate: LocalDate,
  timeOfDaySec: number,
): Timestamp => {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, 0, 0, timeOfDaySec).getTime();
};
