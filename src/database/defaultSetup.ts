import { Q, type Database } from '@nozbe/watermelondb';

import { INSTRUMENT_LABELS } from '@domain/labels';
import type { Instrument, ReedRecord } from '@domain/records';

import { fetchEquipment } from './equipment';
import { fetchRecords } from './queries';
import { buildRecord } from './writes';

export type DefaultSetup = {
  instrumentId: string;
  mouthpieceId: string | null;
  /** Holds an instrument to save when the player has none of the reed's type. */
  newInstruments: Instrument[];
};

/** Returns the instrument and mouthpiece last used with reeds like `reed`. */
export const fetchDefaultSetup = async (
  database: Database,
  reed: Pick<ReedRecord, 'instrument' | 'instrumentId'>,
): Promise<DefaultSetup> => {
  const { instruments, mouthpieces } = await fetchEquipment(database);
  const idsOfType = instruments
    .filter(instrument => instrument.type === reed.instrument)
    .map(instrument => instrument.id);

  if (idsOfType.length === 0) {
    const instrument = buildRecord({
      name: INSTRUMENT_LABELS[reed.instrument],
      type: reed.instrument,
    });
    return {
      instrumentId: instrument.id,
      mouthpieceId: null,
      newInstruments: [instrument],
    };
  }

  const assignedId = idsOfType.find(id => id === reed.instrumentId);
  const candidateIds = assignedId ? [assignedId] : idsOfType;
  const [lastSession] = await fetchRecords(
    database,
    'sessions',
    Q.where('instrument_id', Q.oneOf(candidateIds)),
    Q.sortBy('started_at', Q.desc),
    Q.take(1),
  );
  const instrumentId = lastSession?.instrumentId ?? candidateIds[0];
  const mouthpiece = mouthpieces.find(candidate =>
    lastSession
      ? candidate.id === lastSession.mouthpieceId
      : candidate.instrumentId === instrumentId,
  );
  return {
    instrumentId,
    mouthpieceId: mouthpiece?.id ?? null,
    newInstruments: [],
  };
};
