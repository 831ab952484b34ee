import compact from 'lodash/compact';

import type { PendingBackup } from '@domain/backup';
import { formatList } from '@utils/formatList';
import { formatCount } from '@utils/formatNumber';

/** `3 changes, 1 recording and the running session` */
export const describePendingBackup = ({
  changeCount,
  recordingCount,
  hasRunningSession,
}: PendingBackup): string => {
  const parts = compact([
    changeCount > 0 && formatCount(changeCount, 'change'),
    recordingCount > 0 && formatCount(recordingCount, 'recording'),
    hasRunningSession && 'the running session',
  ]);
  return formatList(parts);
};
