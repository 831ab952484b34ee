import type { LocalDate, ReedRecord } from '../records';

import type { ReedReference } from './columns';
import type { EquipmentResolver } from './equipmentResolver';
import type { ImportContext } from './importContext';

/** `firstUsedOn` stands in for a missing date opened. */
export const buildReferencedReed = (
  reference: ReedReference,
  context: ImportContext & EquipmentResolver,
  firstUsedOn?: LocalDate,
): ReedRecord => {
  const { label, reedInstrumentName } = reference;
  const instrument =
    reference.reedInstrument ?? context.getFallbackInstrument(label);
  const retiredOn =
    reference.retiredOn === true ? context.today : reference.retiredOn || null;

  return {
    ...context.createSyncFields(reference.reedId),
    label,
    instrument,
    instrumentId: reedInstrumentName
      ? context.resolveInstrument(reedInstrumentName, instrument).id
      : null,
    brand: reference.brand ?? '',
    cut: reference.cut ?? '',
    strength: reference.strength ?? '',
    box: reference.box ?? '',
    openedOn:
      reference.openedOn?.localDate ??
      firstUsedOn ??
      retiredOn ??
      context.today,
    routineId: null,
    isBreakInSkipped: false,
    retiredOn,
    retireReason: retiredOn ? reference.retireReason : null,
    notes: reference.reedNotes ?? '',
    createdAt: context.now,
  };
};
