import { INSTRUMENT_LABELS } from '../../labels';
import type {
  Instrument,
  InstrumentType,
  Mouthpiece,
  ReedRecord,
} from '../../records';
import { instrumentTypeCell } from '../cells/choiceCells';

import type { ImportContext } from './importContext';

/** The type of the instrument called `name`, or the type that `name` mentions. */
export const findInstrumentType = (
  name: string,
  { instruments }: ImportContext,
): InstrumentType | null =>
  instruments.listByName(name)[0]?.type ?? instrumentTypeCell.parse(name);

/** Finds the instrument with `name` and `type`, or creates it. */
export const resolveInstrument = (
  name: string,
  type: InstrumentType,
  { instruments, createSyncFields }: ImportContext,
): Instrument =>
  instruments.listByName(name).find(other => other.type === type) ??
  instruments.addRecord({ ...createSyncFields(), name, type });

/** The instrument of a session whose row names none. */
export const resolveDefaultInstrument = (
  { instrumentId, instrument: type }: ReedRecord,
  context: ImportContext,
): Instrument => {
  const { recordsById } = context.instruments;
  return (
    recordsById.get(instrumentId) ??
    [...recordsById.values()].find(other => other.type === type) ??
    resolveInstrument(INSTRUMENT_LABELS[type], type, context)
  );
};

/** Finds the mouthpiece with `name` and `instrumentId`, or creates it. */
export const resolveMouthpiece = (
  name: string,
  instrumentId: string,
  { mouthpieces, createSyncFields }: ImportContext,
): Mouthpiece =>
  mouthpieces
    .listByName(name)
    .find(other => other.instrumentId === instrumentId) ??
  mouthpieces.addRecord({ ...createSyncFields(), name, instrumentId });
