import { toLocalDate } from '../../calendar';
import type {
  Instrument,
  InstrumentType,
  LocalDate,
  Mouthpiece,
  ReedRecord,
  SyncedRecord,
  Timestamp,
} from '../../records';
import type { Journal } from '../journal';

import { createRecordIndex, type RecordIndex } from './recordIndex';

export type ImportEnvironment = {
  /** The stored records, without deleted ones. */
  journal: Journal;
  now: Timestamp;
  createId: () => string;
};

/** The state that the rows of one import share. */
export type ImportContext = {
  now: Timestamp;
  today: LocalDate;
  reeds: RecordIndex<ReedRecord>;
  instruments: RecordIndex<Instrument>;
  mouthpieces: RecordIndex<Mouthpiece>;
  /** The instrument of a new reed whose row names none. */
  fallbackInstrument: InstrumentType;
  /** The labels of the new reeds that got `fallbackInstrument`. */
  labelsWithoutInstrument: string[];
  /** The sync fields of an unsaved record, with a new id unless `id` is given. */
  createSyncFields: (id?: string | null) => SyncedRecord;
};

export const createImportContext = (
  { journal, now, createId }: ImportEnvironment,
  fallbackInstrument: InstrumentType,
): ImportContext => ({
  now,
  today: toLocalDate(now),
  // Copies, because `resolveReed` fills in their blank fields.
  reeds: createRecordIndex(
    journal.reeds.map(reed => ({ ...reed })),
    ({ label }) => label,
  ),
  instruments: createRecordIndex(journal.instruments, ({ name }) => name),
  mouthpieces: createRecordIndex(journal.mouthpieces, ({ name }) => name),
  fallbackInstrument,
  labelsWithoutInstrument: [],
  createSyncFields: id => ({
    id: id ?? createId(),
    updatedAt: 0,
    deleted: false,
  }),
});
