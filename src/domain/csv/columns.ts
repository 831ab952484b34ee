import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';

import {
  createTextCell,
  dateCell,
  durationCell,
  idCell,
  ratingCell,
  retirementCell,
  timeOfDayCell,
  timestampCell,
  type CellType,
} from './cells/cellTypes';
import { instrumentTypeCell, statusCell } from './cells/choiceCells';

export const SHEET_KINDS = ['reeds', 'sessions', 'adjustments'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export type Column<T = unknown> = {
  header: string;
  /** Other headers that import accepts, the most certain first. */
  synonyms?: string[];
  cell: CellType<T>;
  isRequired?: true;
  /** Only Reedwell's export has the column, so the player never matches it. */
  isInternal?: true;
};

/** The columns of one kind of sheet by field name, in export order. */
export type Columns = Record<string, Column>;

/** The values of one row. A blank cell or a missing column gives null. */
export type Row<C extends Columns> = {
  [Field in keyof C]:
    | Parameters<C[Field]['cell']['format']>[0]
    | (C[Field] extends { isRequired: true } ? never : null);
};

const nameCell = createTextCell(MAX_NAME_LENGTH);

const REED_NAME_COLUMNS = {
  label: {
    header: 'Reed',
    synonyms: [
      'Label',
      'Reed label',
      'Reed name',
      'Name',
      'Reed number',
      'Reed no',
      'Reed #',
      'Reed ID',
      'Reed used',
      'Number',
      '#',
    ],
    cell: createTextCell(MAX_LABEL_LENGTH),
    isRequired: true,
  },
  box: {
    header: 'Box',
    synonyms: ['Box number', 'Box no', 'Box #', 'Batch'],
    cell: nameCell,
  },
} satisfies Columns;

const REED_MAKE_COLUMNS = {
  brand: {
    header: 'Brand',
    synonyms: ['Make', 'Maker', 'Manufacturer'],
    cell: nameCell,
  },
  cut: { header: 'Cut', synonyms: ['Model', 'Reed type'], cell: nameCell },
  strength: { header: 'Strength', synonyms: ['Hardness'], cell: nameCell },
  reedInstrument: {
    header: 'Reed instrument',
    synonyms: ['Instrument', 'Horn'],
    cell: instrumentTypeCell,
  },
} satisfies Columns;

const TIME_COLUMNS = {
  date: {
    header: 'Date',
    synonyms: [
      'Date played',
      'Session date',
      'Timestamp',
      'When',
      'Day',
      'Datum',
      'Fecha',
    ],
    cell: dateCell,
    isRequired: true,
  },
  timeOfDaySec: {
    header: 'Time of day',
    synonyms: ['Start time', 'Start', 'Time'],
    cell: timeOfDayCell,
  },
} satisfies Columns;

const notes = {
  header: 'Notes',
  synonyms: ['Note', 'Comments', 'Comment', 'Remarks', 'Description'],
  cell: createTextCell(MAX_NOTES_LENGTH),
} satisfies Column;

const createInternalColumn = <T>(
  header: string,
  cell: CellType<T>,
): Column<T> => ({ header, cell, isInternal: true });

// A plain `ID` header would clash with the numbers that players give their rows.
const createIdColumn = (recordName: string): Column<string> =>
  createInternalColumn(`Reedwell ${recordName} ID`, idCell);

const timestamp = createInternalColumn('Time in UTC', timestampCell);
const reedId = createIdColumn('reed');

export const REED_COLUMNS = {
  ...REED_NAME_COLUMNS,
  ...REED_MAKE_COLUMNS,
  reedInstrumentName: { header: 'Instrument name', cell: nameCell },
  openedOn: {
    header: 'Date opened',
    synonyms: [
      'Opened',
      'Opened on',
      'Start date',
      'Started',
      'Date made',
      'Date',
    ],
    cell: dateCell,
  },
  status: { header: 'Status', synonyms: ['State'], cell: statusCell },
  retiredOn: {
    header: 'Date retired',
    synonyms: ['Retired on', 'Retired', 'End date'],
    cell: retirementCell,
  },
  retireReason: {
    header: 'Reason retired',
    synonyms: ['Retire reason', 'Reason'],
    cell: notes.cell,
  },
  reedNotes: notes,
  reedId,
} satisfies Columns;

/** With these, exported sessions or adjustments restore their reeds in full. */
const REED_HISTORY_COLUMNS = {
  reedInstrumentName: createInternalColumn('Reed instrument name', nameCell),
  openedOn: createInternalColumn('Reed opened', dateCell),
  retiredOn: createInternalColumn('Reed retired', retirementCell),
  retireReason: createInternalColumn('Reed retired because', notes.cell),
  reedNotes: createInternalColumn('Notes on the reed', notes.cell),
  reedId,
} satisfies Columns;

export const SESSION_COLUMNS = {
  ...TIME_COLUMNS,
  ...REED_NAME_COLUMNS,
  durationSec: {
    header: 'Minutes',
    synonyms: [
      'Duration',
      'Mins',
      'Min',
      'Minutes played',
      'Time played',
      'Practice time',
      'Time spent',
      'Session length',
      'Hours',
      'Hrs',
      'Seconds',
      'Time',
    ],
    cell: durationCell,
    isRequired: true,
  },
  rating: {
    header: 'Rating',
    synonyms: ['Stars', 'Score', 'Quality'],
    cell: ratingCell,
  },
  instrumentName: {
    header: 'Instrument',
    synonyms: ['Instrument name', 'Horn'],
    cell: nameCell,
  },
  mouthpieceName: {
    header: 'Mouthpiece',
    synonyms: ['Bocal', 'Crook', 'Mpc'],
    cell: nameCell,
  },
  notes,
  ...REED_MAKE_COLUMNS,
  instrumentType: { header: 'Instrument type', cell: instrumentTypeCell },
  timestamp,
  ...REED_HISTORY_COLUMNS,
  id: createIdColumn('session'),
} satisfies Columns;

export const ADJUSTMENT_COLUMNS = {
  ...TIME_COLUMNS,
  ...REED_NAME_COLUMNS,
  type: {
    header: 'Adjustment',
    synonyms: ['Adjustment type', 'Work', 'Work done', 'Action', 'Type'],
    cell: notes.cell,
  },
  notes,
  ...REED_MAKE_COLUMNS,
  timestamp,
  ...REED_HISTORY_COLUMNS,
  id: createIdColumn('adjustment'),
} satisfies Columns;

export const COLUMNS_BY_KIND: Record<SheetKind, Columns> = {
  reeds: REED_COLUMNS,
  sessions: SESSION_COLUMNS,
  adjustments: ADJUSTMENT_COLUMNS,
};

export type ReedCsvRow = Row<typeof REED_COLUMNS>;
export type SessionCsvRow = Row<typeof SESSION_COLUMNS>;
export type AdjustmentCsvRow = Row<typeof ADJUSTMENT_COLUMNS>;

/** The values that describe a reed in every kind of sheet. */
export type ReedReference = Row<
  typeof REED_NAME_COLUMNS &
    typeof REED_MAKE_COLUMNS &
    typeof REED_HISTORY_COLUMNS
>;

/** The values that date a session or an adjustment. */
export type TimeValues = Row<
  typeof TIME_COLUMNS & { timestamp: typeof timestamp }
>;
