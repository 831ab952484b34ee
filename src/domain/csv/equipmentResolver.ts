import { INSTRUMENT_LABELS } from '../labels';
import type {
  Instrument,
  InstrumentType,
  Mouthpiece,
  ReedRecord,
} from '../records';

import { instrumentTypeCell } from './choiceCells';
import type { ImportContext } from './importContext';
import { createNameIndex } from './nameIndex';

/** Finds equipment by name, and creates what the journal lacks. */
export type EquipmentResolver = {
  /** The stored equipment, followed by the created. */
  instruments: Instrument[];
  mouthpieces: Mouthpiece[];
  /** The type of the instrument called `name`, or the type that `name` mentions. */
  findInstrumentType: (name: string) => InstrumentType | null;
  resolveInstrument: (name: string, type: InstrumentType) => Instrument;
  resolveDefaultInstrument: (reed: ReedRecord) => Instrument;
  resolveMouthpiece: (name: string, instrumentId: string) => Mouthpiece;
};

export const createEquipmentResolver = ({
  journal,
  createSyncFields,
}: ImportContext): EquipmentResolver => {
  const instruments = createNameIndex(journal.instruments, ({ name }) => name);
  const mouthpieces = createNameIndex(journal.mouthpieces, ({ name }) => name);

  const resolveInstrument = (name: string, type: InstrumentType): Instrument =>
    instruments.listByName(name).find(other => other.type === type) ??
    instruments.addRecord({ ...createSyncFields(), name, type });

  return {
    instruments: instruments.records,
    mouthpieces: mouthpieces.records,
    resolveInstrument,
    findInstrumentType: name =>
      instruments.listByName(name)[0]?.type ?? instrumentTypeCell.parse(name),
    resolveDefaultInstrument: reed =>
      instruments.records.find(({ id }) => id === reed.instrumentId) ??
      instruments.records.find(({ type }) => type === reed.instrument) ??
      resolveInstrument(INSTRUMENT_LABELS[reed.instrument], reed.instrument),
    resolveMouthpiece: (name, instrumentId) =>
      mouthpieces
        .listByName(name)
        .find(other => other.instrumentId === instrumentId) ??
      mouthpieces.addRecord({ ...createSyncFields(), name, instrumentId }),
  };
};
