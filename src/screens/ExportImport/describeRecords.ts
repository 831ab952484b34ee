import type { SheetKind } from '@domain/csv/columns';
import type { Journal } from '@domain/csv/journal';
import { formatCount } from '@utils/formatNumber';

export const SHEET_LABELS: Record<SheetKind, string> = {
  reeds: 'Reeds',
  sessions: 'Sessions',
  adjustments: 'Adjustments',
};

const NO_BREAK_SPACE = '\u00a0';

const RECORD_NAMES: Record<keyof Journal, string> = {
  sessions: 'session',
  adjustments: 'adjustment',
  reeds: 'reed',
  instruments: 'instrument',
  mouthpieces: 'mouthpiece',
};

/** `Date`, `Date and Reed`, `Date, Reed and Minutes` */
export const formatList = (items: string[]): string =>
  items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`
    : items.join('');

export const formatRecordCount = (
  table: keyof Journal,
  count: number,
): string =>
  formatCount(count, RECORD_NAMES[table]).replace(' ', NO_BREAK_SPACE);

/** `12 sessions, 3 reeds and 1 instrument`; empty without records. */
export const describeRecords = (records: Journal): string =>
  formatList(
    (Object.keys(RECORD_NAMES) as (keyof Journal)[])
      .filter(table => records[table].length > 0)
      .map(table => formatRecordCount(table, records[table].length)),
  );
