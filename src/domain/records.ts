/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar day as `YYYY-MM-DD`, so that string order is date order. */
export type LocalDate = string;

export const INSTRUMENT_TYPES = [
  'clarinet',
  'soprano_sax',
  'alto_sax',
  'tenor_sax',
  'baritone_sax',
  'oboe',
  'bassoon',
  'other',
] as const;
export type InstrumentType = (typeof INSTRUMENT_TYPES)[number];

export const RETIRE_REASONS = [
  'worn_out',
  'chipped',
  'warped',
  'never_good',
  'lost',
] as const;
export type RetireReason = (typeof RETIRE_REASONS)[number];

export const ADJUSTMENT_TYPES = [
  'sanding',
  'scraping',
  'clipping',
  'wire',
  'other',
] as const;
export type AdjustmentType = (typeof ADJUSTMENT_TYPES)[number];

/** The fields that sync needs on every record. */
export type SyncedRecord = {
  id: string;
  updatedAt: Timestamp;
  deleted: boolean;
};

/** The fields of a record that a player's edit can set. */
export type RecordFields<T extends SyncedRecord> = Omit<T, keyof SyncedRecord>;

/** The stored part of a reed. `Reed` adds the values calculated from sessions. */
export type ReedRecord = SyncedRecord & {
  label: string;
  instrument: InstrumentType;
  /** Ties the reed to one of several instruments of its type. */
  instrumentId: string | null;
  brand: string;
  cut: string;
  strength: string;
  box: string;
  openedOn: LocalDate;
  routineId: string | null;
  isBreakInSkipped: boolean;
  retiredOn: LocalDate | null;
  retireReason: RetireReason | null;
  notes: string;
  createdAt: Timestamp;
};

export type RoutineStep = {
  day: number;
  minutes: number;
  instruction: string;
};

export type Routine = SyncedRecord & {
  name: string;
  steps: RoutineStep[];
};

export type Instrument = SyncedRecord & {
  name: string;
  type: InstrumentType;
};

export type Mouthpiece = SyncedRecord & {
  name: string;
  instrumentId: string;
};

/**
 * The break-in step of a session, copied from the routine so that later edits
 * to the routine do not rewrite history. The values are null unless `isBreakIn`.
 */
export type SessionStep = {
  isBreakIn: boolean;
  routineId: string | null;
  stepIndex: number | null;
  stepCount: number | null;
  targetDurationSec: number | null;
};

export type Session = SyncedRecord &
  SessionStep & {
    reedId: string;
    instrumentId: string;
    mouthpieceId: string | null;
    startedAt: Timestamp;
    /** Null while the session runs. */
    endedAt: Timestamp | null;
    durationSec: number;
    /** The day of `startedAt` in the time zone where the session started. */
    localDate: LocalDate;
    rating: number | null;
    notes: string;
  };

export type Recording = SyncedRecord & {
  sessionId: string;
  reedId: string;
  recordedAt: Timestamp;
  durationSec: number;
  sizeBytes: number;
  /** Up to 128 evenly spaced levels, as integers from 0 to 100. */
  waveform: number[];
  /** From -120 to 0, relative to full scale. */
  loudnessDb: number;
  /** Set by the server once the audio is uploaded. */
  remotePath: string | null;
};

export type Adjustment = SyncedRecord & {
  reedId: string;
  type: AdjustmentType;
  adjustedAt: Timestamp;
  localDate: LocalDate;
  notes: string;
};

export type RetireRules = {
  retireMinRating: number;
  retireWindow: number;
  retireMaxHours: number | null;
};

export type Settings = RetireRules & {
  theme: 'light' | 'dark' | 'system';
  accent: 'cane' | 'green' | 'teal' | 'blue' | 'purple';
  timerStyle: 'bar' | 'circle';
};

/** The record type that each synced table holds. */
export type RecordByTable = {
  reeds: ReedRecord;
  routines: Routine;
  instruments: Instrument;
  mouthpieces: Mouthpiece;
  sessions: Session;
  recordings: Recording;
  adjustments: Adjustment;
  settings: SyncedRecord & Settings;
};

export type TableName = keyof RecordByTable;

/** Parents come before the records that refer to them. */
export const TABLE_NAMES: TableName[] = [
  'settings',
  'routines',
  'instruments',
  'mouthpieces',
  'reeds',
  'sessions',
  'recordings',
  'adjustments',
];

export type RecordSet = { [T in TableName]?: RecordByTable[T][] };
