import compact from 'lodash/compact';

import { formatList } from '@utils/formatList';
import { formatCount } from '@utils/formatNumber';

/** What exists only on this device. */
export type PendingBackup = {
  changeCount: number;
  /** Recordings whose media is on this device and not on the server. */
  recordingCount: number;
  hasRunningSession: boolean;
};

export type BackupStatus =
  | 'signedOut'
  | 'signInRequired'
  | 'offline'
  | 'restoring'
  | 'syncing'
  | 'failed'
  | 'rejected'
  | 'uploadFailed'
  | 'pending'
  | 'backedUp';

export type BackupConditions = {
  hasOwner: boolean;
  isSignedIn: boolean;
  isConnected: boolean;
  isRestored: boolean;
  syncStatus: 'idle' | 'running' | 'failed';
  rejectedCount: number;
  failedUploadCount: number;
  pending: PendingBackup;
};

export const hasPendingUploads = (pending: PendingBackup): boolean =>
  pending.changeCount > 0 || pending.recordingCount > 0;

export const isFullyBackedUp = (pending: PendingBackup): boolean =>
  !hasPendingUploads(pending) && !pending.hasRunningSession;

export const getBackupStatus = (conditions: BackupConditions): BackupStatus => {
  if (!conditions.isSignedIn) {
    return conditions.hasOwner ? 'signInRequired' : 'signedOut';
  }
  if (!conditions.isConnected) {
    return 'offline';
  }
  if (conditions.syncStatus === 'failed') {
    return 'failed';
  }
  if (!conditions.isRestored) {
    return 'restoring';
  }
  if (conditions.syncStatus === 'running') {
    return 'syncing';
  }
  if (conditions.rejectedCount > 0) {
    return 'rejected';
  }
  if (conditions.failedUploadCount > 0) {
    return 'uploadFailed';
  }
  return hasPendingUploads(conditions.pending) ? 'pending' : 'backedUp';
};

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
