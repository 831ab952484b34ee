import type { ReactElement } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Icon } from '@components/Icon';
import { ListRow } from '@components/ListRow';
import { RatingValue } from '@components/RatingValue';
import type { ImportPlan } from '@domain/csv/import/planImport';
import { ADJUSTMENT_LABELS, REED_STATUS_LABELS } from '@domain/labels';
import type {
  Adjustment,
  LocalDate,
  ReedRecord,
  Session,
} from '@domain/records';
import { formatMake } from '@domain/reedMake';
import { formatDate } from '@utils/formatDate';
import { formatExactDuration } from '@utils/formatDuration';
import { formatInteger } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

import type { RowGroup } from './RowGroupPicker';

export type PlanRow = ImportPlan[RowGroup][number];

const describeRecord = (
  record: ReedRecord | Session | Adjustment,
  today: LocalDate,
): string => {
  if ('label' in record) {
    return joinDetails(
      formatMake(record),
      record.retiredOn && REED_STATUS_LABELS.retired,
    );
  }
  return joinDetails(
    formatDate(record.localDate, today),
    'type' in record
      ? ADJUSTMENT_LABELS[record.type]
      : formatExactDuration(record.durationSec),
  );
};

type PreviewRowProps = { row: PlanRow; today: LocalDate };

export const PreviewRow = ({ row, today }: PreviewRowProps): ReactElement => {
  if ('cause' in row) {
    return (
      <ListRow
        leading={<Icon icon={CircleAlert} color="danger" />}
        title={`Line ${formatInteger(row.lineNumber)}`}
        subtitle={row.cause}
      />
    );
  }
  const { record, reedLabel } = row;
  return (
    <ListRow
      title={reedLabel}
      subtitle={describeRecord(record, today)}
      value={
        'rating' in record &&
        record.rating !== null && (
          <RatingValue rating={record.rating} isInteger />
        )
      }
    />
  );
};
