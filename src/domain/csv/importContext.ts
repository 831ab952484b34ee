import type {
  InstrumentType,
  LocalDate,
  SyncedRecord,
  Timestamp,
} from '../records';

import type { Journal } from './journal';

export type ImportContext = {
  /** The stored records, without deleted ones. */
  journal: Journal;
  now: Timestamp;
  today: LocalDate;
  /** The sync fields of an unsaved record, with a new id unless `id` is given. */
  createSyncFields: (id?: string | null) => SyncedRecord;
  /** The instrument of the new reed `label`, when its row names none. */
  getFallbackInstrument: (label: string) => InstrumentType;
};
