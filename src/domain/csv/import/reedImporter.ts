import type { LocalDate, ReedRecord } from '../../records';
import { getMakeKey } from '../../reedMake';
import { REED_COLUMNS } from '../columns';
import { RowError } from '../errors';
import { toNameKey } from '../matchKeys';

import { buildImportedReed } from './buildImportedReed';
import type { Importer } from './classifyRows';
import { hasCompatibleDetails } from './resolveReed';

/** A reed opened `today` proves nothing: that is the default for an undated row. */
const isOpenedAfterRetirement = (
  { openedOn }: ReedRecord,
  { retiredOn }: ReedRecord,
  today: LocalDate,
): boolean => retiredOn !== null && openedOn > retiredOn && openedOn !== today;

const validateDates = (
  { openedOn, retiredOn }: ReedRecord,
  today: LocalDate,
): void => {
  if (retiredOn && retiredOn < openedOn) {
    throw new RowError('This reed is retired before it was opened.');
  }
  if ((retiredOn ?? openedOn) > today) {
    throw new RowError('The date is in the future.');
  }
};

export const reedImporter: Importer<typeof REED_COLUMNS, ReedRecord> = {
  columns: REED_COLUMNS,
  idField: 'reedId',

  buildRecord: (row, context) => {
    const retiredOn = row.retiredOn || row.status === 'retired';
    const record = buildImportedReed({ ...row, retiredOn }, context);
    // An exported reed can come from a time zone or a clock that is ahead.
    if (!row.reedId) {
      validateDates(record, context.today);
    }
    return { record, reedLabel: record.label };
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
