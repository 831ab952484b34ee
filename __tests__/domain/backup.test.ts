import {
  getBackupStatus,
  type BackupConditions,
  type BackupStatus,
} from '@domain/backup';

const pending = { changeCount: 0, recordingCount: 0, hasRunningSession: false };

const BACKED_UP: BackupConditions = {
  hasOwner: true,
  isSignedIn: true,
  isConnected: true,
  isRestored: true,
  syncStatus: 'idle',
  rejectedCount: 0,
  failedUploadCount: 0,
  pending,
};

describe('getBackupStatus', () => {
  it.each<[BackupStatus, Partial<BackupConditions>]>([
    ['backedUp', {}],
    ['backedUp', { pending: { ...pending, hasRunningSession: true } }],
    ['pending', { pending: { ...pending, changeCount: 1 } }],
    ['pending', { pending: { ...pending, recordingCount: 1 } }],
    ['rejected', { rejectedCount: 1, pending: { ...pending, changeCount: 1 } }],
    ['uploadFailed', { failedUploadCount: 1 }],
    ['syncing', { syncStatus: 'running' }],
    ['restoring', { syncStatus: 'running', isRestored: false }],
    ['failed', { syncStatus: 'failed', isRestored: false }],
    ['offline', { syncStatus: 'failed', isConnected: false }],
    ['signInRequired', { isSignedIn: false, isConnected: false }],
    ['signedOut', { isSignedIn: false, hasOwner: false }],
  ])('is %s with %j', (expected, conditions) => {
    expect(getBackupStatus({ ...BACKED_UP, ...conditions })).toBe(expected);
  });
});
