import type { LocalDate, ReedRecord } from '../../records';
import type { ReedReference } from '../columns';

import type { ImportContext } from './importContext';
import { parseDescription, RETIRE_REASON_CHOICES } from './parseDescription';
import { resolveInstrument } from './resolveEquipment';

/** `firstUsedOn` is the default for `openedOn`. */
export const buildImportedReed = (
  reference: ReedReference,
  context: ImportContext,
  firstUsedOn?: LocalDate,
): ReedRecord => {
  const { label, reedInstrument, reedInstrumentName } = reference;
  const instrument = reedInstrument ?? context.fallbackInstrument;
  if (!reedInstrument) {
    context.labelsWithoutInstrument.push(label);
  }
  const retiredOn =
    reference.retiredOn === true ? context.today : reference.retiredOn || null;
  const { value: retireReason, notes } = parseDescription(
    reference.retireReason,
    reference.reedNotes,
    RETIRE_REASON_CHOICES,
  );

  return {
    ...context.createSyncFields(reference.reedId),
    label,
    instrument,
    instrumentId: reedInstrumentName
      ? resolveInstrument(reedInstrumentName, instrument, context).id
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
    retireReason: retiredOn ? retireReason : null,
    notes,
    createdAt: context.now,
  };
};
