import type { LocalDate, ReedRecord } from '../records';
import { getMakeKey } from '../reedMake';

import { REED_COLUMNS, type ReedRow } from './columns';
import type { Importer } from './importer';
import { toNameKey } from './matchKeys';
import { buildReferencedReed, hasCompatibleDetails } from './reedResolver';

const getRetiredOn = (
  { retiredOn, status }: ReedRow,
  today: LocalDate,
): LocalDate | null => {
  if (typeof retiredOn === 'string') {
    return retiredOn;
  }
  return retiredOn || status === 'retired' ? today : null;
};

/** A reed opened `today` proves nothing: that is the default for an undated row. */
const isOpenedAfterRetirement = (
  { openedOn }: ReedRecord,
  { retiredOn }: ReedRecord,
  today: LocalDate,
): boolean => retiredOn !== null && openedOn > retiredOn && openedOn !== today;

export const reedImporter: Importer<typeof REED_COLUMNS, ReedRecord> = {
  columns: REED_COLUMNS,
  idField: 'reedId',

  buildRecord: (row, context) => {
    const retiredOn = getRetiredOn(row, context.today);
    const openedOn = row.openedOn?.localDate ?? retiredOn ?? context.today;
    const reed = buildReferencedReed(row, openedOn, context);
    const record = {
      ...reed,
      instrumentId: row.instrumentName
        ? context.resolveInstrument(row.instrumentName, reed.instrument).id
        : null,
      retiredOn,
      retireReason: retiredOn ? row.retireReason : null,
      notes: row.notes ?? '',
    };
    return { record, reedLabel: reed.label };
  },

  listDuplicateRules: ({ today }) => [
    {
      getKeyValues: reed => [
        reed.label,
        reed.box,
        getMakeKey(reed),
        reed.openedOn,
      ],
    },
    {
      getKeyValues: reed => [reed.label, reed.box, getMakeKey(reed)],
      isMatch: (reed, stored) => !isOpenedAfterRetirement(reed, stored, today),
    },
    {
      getKeyValues: reed => [toNameKey(reed.label), reed.instrument],
      isMatch: (reed, stored) =>
        hasCompatibleDetails(reed, stored) &&
        !isOpenedAfterRetirement(reed, stored, today),
    },
  ],
};
