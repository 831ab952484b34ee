import sortBy from 'lodash/sortBy';

import type { Instrument, InstrumentType, Session } from './records';

export type Setup = Pick<Session, 'instrumentId' | 'mouthpieceId'>;

/** A reed can fit another type, as a tenor sax reed fits a bass clarinet. */
export const sortInstrumentsForReed = (
  instruments: Instrument[],
  reedInstrumentType: InstrumentType,
): Instrument[] =>
  sortBy(instruments, ({ type }) => type !== reedInstrumentType);
