import type { ReactElement } from 'react';

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { Badge } from '@components/Badge';
import { RETIRE_REASON_LABELS } from '@domain/labels';
import type { ReedRecord } from '@domain/records';
import { useReed } from '@hooks/useReed';
import { useUnretireReed } from '@hooks/useUnretireReed';

import { ReedRowLayout } from './ReedRowLayout';

type RetiredReedRowProps = {
  record: ReedRecord;
  instrumentName: string | undefined;
};

/** Reads its own sessions, so that only the rows on screen cost a query. */
export const RetiredReedRow = ({
  record,
  instrumentName,
}: RetiredReedRowProps): ReactElement => {
  const query = useReed(record.id);
  const unretireReed = useUnretireReed();
  // A recycled row holds the previous reed's result until its own arrives.
  const isLoaded = query.status === 'ready' && query.data?.id === record.id;

  return (
    <ReedRowLayout
      record={record}
      statistics={isLoaded ? query.data : null}
      instrumentName={instrumentName}
      usageRatio={1}
      statusAction={{
        label: 'Unretire',
        icon: ArchiveRestore,
        onPress: () => unretireReed(record),
      }}
      badge={
        record.retireReason && (
          <Badge
            tone="neutral"
            label={RETIRE_REASON_LABELS[record.retireReason]}
          />
        )
      }
    />
  );
};
