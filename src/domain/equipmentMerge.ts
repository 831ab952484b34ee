import type { Instrument, Mouthpiece } from './records';
import { compareLabels } from './text';

export type EquipmentSet = {
  instruments: Instrument[];
  mouthpieces: Mouthpiece[];
};

const hasSameName = (
  first: { name: string },
  second: { name: string },
): boolean => compareLabels(first.name, second.name) === 0;

/**
 * Maps the id of each item of `added` that `existing` already has to the id
 * there. Instruments match by type and name, mouthpieces by instrument and name.
 */
export const matchEquipment = (
  added: EquipmentSet,
  existing: EquipmentSet,
): Map<string | null, string> => {
  const matchedIds = new Map<string | null, string>();

  for (const instrument of added.instruments) {
    const match = existing.instruments.find(
      other => other.type === instrument.type && hasSameName(other, instrument),
    );
    if (match) {
      matchedIds.set(instrument.id, match.id);
    }
  }
  for (const mouthpiece of added.mouthpieces) {
    const instrumentId = matchedIds.get(mouthpiece.instrumentId);
    const match = existing.mouthpieces.find(
      other =>
        other.instrumentId === instrumentId && hasSameName(other, mouthpiece),
    );
    if (match) {
      matchedIds.set(mouthpiece.id, match.id);
    }
  }
  return matchedIds;
};
