import { hasPendingUploads, describePendingBackup } from '@domain/backup';
import type { Timestamp } from '@domain/records';
import { formatCount } from '@utils/formatNumber';
import { formatTimeAgo } from '@utils/formatTimeAgo';

import type { BackupSummary } from './useBackupSummary';

export const describeBackup = (
  {
    status,
    pending,
    rejectedCount,
    failedUploadCount,
    isWifiRequired,
    lastSyncedAt,
  }: BackupSummary,
  now: Timestamp,
): { title: string; subtitle: string } => {
  const timeText =
    lastSyncedAt === null ? '' : formatTimeAgo(lastSyncedAt, now);
  const lastBackupText = timeText
    ? `Last backup: ${timeText}`
    : 'Not backed up yet';
  const waitingText = `${describePendingBackup({ ...pending, hasRunningSession: false })} waiting`;
  const progressText = hasPendingUploads(pending)
    ? waitingText
    : lastBackupText;

  switch (status) {
    case 'signedOut':
      return {
        title: 'Not backed up',
        subtitle: 'Saved only on this phone',
      };
    case 'signInRequired':
      return {
        title: 'Sign-in needed',
        // The account may be deleted, so the last backup may not exist.
        subtitle: hasPendingUploads(pending) ? waitingText : 'Backup is paused',
      };
    case 'offline':
      return { title: 'Offline', subtitle: progressText };
    case 'restoring':
      return { title: 'Restoring…', subtitle: 'Bringing back your journal' };
    case 'syncing':
      return { title: 'Syncing…', subtitle: progressText };
    case 'failed':
      return { title: 'Backup failed', subtitle: progressText };
    case 'rejected':
      return {
        title: `${formatCount(rejectedCount, 'change')} couldn’t be backed up`,
        subtitle: 'Still saved on this phone',
      };
    case 'uploadFailed':
      return {
        title: `${formatCount(failedUploadCount, 'recording')} couldn’t be backed up`,
        subtitle: 'Still saved on this phone',
      };
    case 'pending':
      return {
        title: waitingText,
        subtitle:
          isWifiRequired && pending.recordingCount > 0
            ? 'Recordings upload on Wi-Fi'
            : lastBackupText,
      };
    case 'backedUp':
      return { title: 'Backed up', subtitle: timeText };
  }
};
