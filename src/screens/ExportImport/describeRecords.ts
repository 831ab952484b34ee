import type { SheetKind } from '@domain/csv/columns';
import type { Journal } from '@domain/csv/journal';
import { formatList } from '@utils/formatList';
import { formatCount } from '@utils/formatNumber';
import { preventLineBreaks } from '@utils/preventLineBreaks';

export const SHEET_LABELS: Record<SheetKind, string> = {
  reeds: 'Reeds',
  sessions: 'Sessions',
  adjustments: 'Adjustments',
};

const RECORD_NAMES: Record<keyof Journal, string> = {
  sessions: 'session',
  adjustments: 'adjustment',
  reeds: 'reed',
  instruments: 'instrument',
  mouthpieces: 'mouthpiece',
};

export const formatRecordCount = (
  table: keyof Journal,
  count: number,
): string => preventLineBreaks(formatCount(count, RECORD_NAMES[table]));

/** `12 sessions, 3 reeds and 1 instrument`; empty without records. */
export const describeRecords = (records: Journal): string =>
  formatList(
    (Object.keys(RECORD_NAMES) as (keyof Journal)[])
      .filter(table => records[table].length > 0)
      .map(table => formatRecordCount(table, records[table].length)),
  );
