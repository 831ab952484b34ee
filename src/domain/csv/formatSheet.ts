import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';

import { ADJUSTMENT_LABELS, RETIRE_REASON_LABELS } from '../labels';
import type { ReedRecord } from '../records';
import { compareLabels } from '../text';

import {
  ADJUSTMENT_COLUMNS,
  REED_COLUMNS,
  SESSION_COLUMNS,
  type AdjustmentCsvRow,
  type Columns,
  type ReedReference,
  type ReedCsvRow,
  type Row,
  type SessionCsvRow,
  type SheetKind,
} from './columns';
import { FORMULA_PATTERN } from './formulaEscape';
import type { Journal } from './journal';
import { toTimeValues } from './timeValues';

/** Without it, Excel reads the file in a legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';

const formatRows = <C extends Columns>(columns: C, rows: Row<C>[]): string => {
  const entries = Object.entries(columns);
  const headers = entries.map(([, column]) => column.header);
  const data = rows.map(row =>
    entries.map(([field, { cell }]) =>
      row[field] === null ? '' : cell.format(row[field]),
    ),
  );
  const text = Papa.unparse([headers, ...data], {
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
};

const indexById = <R extends { id: string }>(
  records: R[],
): Map<string | null, R> => new Map(records.map(record => [record.id, record]));

const toReedReference = (
  reed: ReedRecord,
  { instruments }: Journal,
): ReedReference => ({
  reedId: reed.id,
  label: reed.label,
  box: reed.box,
  brand: reed.brand,
  cut: reed.cut,
  strength: reed.strength,
  reedInstrument: reed.instrument,
  reedInstrumentName:
    instruments.find(({ id }) => id === reed.instrumentId)?.name ?? null,
  openedOn: { localDate: reed.openedOn },
  retiredOn: reed.retiredOn,
  retireReason: reed.retireReason && RETIRE_REASON_LABELS[reed.retireReason],
  reedNotes: reed.notes,
});

/** Gives a reed's notes once: on every row, they could exceed the import limit. */
const createReferenceGetter = (
  journal: Journal,
): ((reedId: string) => ReedReference) => {
  const referencesById = Object.fromEntries(
    journal.reeds.map(reed => [reed.id, toReedReference(reed, journal)]),
  );
  return reedId => {
    const reference = referencesById[reedId];
    referencesById[reedId] = { ...reference, reedNotes: null };
    return reference;
  };
};

const toReedRows = (journal: Journal): ReedCsvRow[] =>
  [...journal.reeds]
    .sort((first, second) => compareLabels(first.label, second.label))
    .map(reed => ({
      ...toReedReference(reed, journal),
      status: reed.retiredOn ? 'retired' : 'active',
    }));

const toSessionRows = (journal: Journal): SessionCsvRow[] => {
  const getReedReference = createReferenceGetter(journal);
  const instruments = indexById(journal.instruments);
  const mouthpieces = indexById(journal.mouthpieces);
  const sessions = journal.sessions.filter(({ endedAt }) => endedAt !== null);
  return sortBy(sessions, 'startedAt').map(session => ({
    ...getReedReference(session.reedId),
    ...toTimeValues(session.startedAt, session.localDate),
    id: session.id,
    durationSec: session.durationSec,
    rating: session.rating,
    instrumentName: instruments.get(session.instrumentId)?.name ?? null,
    instrumentType: instruments.get(session.instrumentId)?.type ?? null,
    mouthpieceName: mouthpieces.get(session.mouthpieceId)?.name ?? null,
    notes: session.notes,
  }));
};

const toAdjustmentRows = (journal: Journal): AdjustmentCsvRow[] => {
  const getReedReference = createReferenceGetter(journal);
  return sortBy(journal.adjustments, 'adjustedAt').map(adjustment => ({
    ...getReedReference(adjustment.reedId),
    ...toTimeValues(adjustment.adjustedAt, adjustment.localDate),
    id: adjustment.id,
    type: ADJUSTMENT_LABELS[adjustment.type],
    notes: adjustment.notes,
  }));
};

/** Returns the CSV text of the records of `kind`. A running session is left out. */
export const formatSheet = (kind: SheetKind, journal: Journal): string => {
  switch (kind) {
    case 'reeds':
      return formatRows(REED_COLUMNS, toReedRows(journal));
    case 'sessions':
      return formatRows(SESSION_COLUMNS, toSessionRows(journal));
    case 'adjustments':
      return formatRows(ADJUSTMENT_COLUMNS, toAdjustmentRows(journal));
  }
};
