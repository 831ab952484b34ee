import type { Adjustment } from '../../records';
import { ADJUSTMENT_COLUMNS } from '../columns';
import { resolveStartTime } from '../timeValues';

import type { Importer } from './classifyRows';
import { ADJUSTMENT_CHOICES, parseDescription } from './parseDescription';
import { resolveReed } from './resolveReed';

const getIdentity = ({ reedId, localDate, type }: Adjustment): unknown[] => [
  reedId,
  localDate,
  type,
];

export const adjustmentImporter: Importer<
  typeof ADJUSTMENT_COLUMNS,
  Adjustment
> = {
  columns: ADJUSTMENT_COLUMNS,
  idField: 'id',

  buildRecord: (row, context) => {
    const { localDate } = row.date;
    const adjustedAt = resolveStartTime(row, 0, context.now);
    const { value: type, notes } = parseDescription(
      row.type,
      row.notes,
      ADJUSTMENT_CHOICES,
    );
    const reed = resolveReed(row, localDate, context);
    const record = {
      ...context.createSyncFields(row.id),
      reedId: reed.id,
      type: type ?? 'other',
      adjustedAt,
      localDate,
      notes,
    };
    return { record, reedLabel: reed.label };
  },

  listDuplicateRules: () => [
    {
      getKeyValues: adjustment => [
        ...getIdentity(adjustment),
        adjustment.notes,
      ],
    },
    { getKeyValues: getIdentity },
  ],
};
