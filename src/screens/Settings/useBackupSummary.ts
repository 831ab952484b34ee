import { useCallback } from 'react';

import type { Database } from '@nozbe/watermelondb';
import { useIsFocused } from '@react-navigation/native';

import { fetchPendingBackup } from '@database/unsyncedRecords';
import {
  getBackupStatus,
  type BackupStatus,
  type PendingBackup,
} from '@domain/backup';
import { TABLE_NAMES, type Timestamp } from '@domain/records';
import { useAppSelector } from '@hooks/useAppSelector';
import { useLiveQuery, type QueryState } from '@hooks/useLiveQuery';
import { selectFailedUploadCount } from '@store/mediaSlice';
import { selectUploadBlocker } from '@store/uploadSelectors';

export type BackupSummary = {
  status: BackupStatus;
  pending: PendingBackup;
  rejectedCount: number;
  failedUploadCount: number;
  isWifiRequired: boolean;
  lastSyncedAt: Timestamp | null;
};

export const useBackupSummary = (): QueryState<BackupSummary> => {
  const { owner, profile } = useAppSelector(state => state.account);
  const backup = useAppSelector(state => state.backup);
  const isConnected = useAppSelector(state => state.connection.isConnected);
  const failedUploadCount = useAppSelector(selectFailedUploadCount);
  const uploadBlocker = useAppSelector(selectUploadBlocker);
  const localRecordingIds = useAppSelector(state => state.media.localIds);
  const runQuery = useCallback(
    (database: Database) => fetchPendingBackup(database, localRecordingIds),
    [localRecordingIds],
  );
  const query = useLiveQuery(TABLE_NAMES, runQuery, {
    isEnabled: useIsFocused(),
  });
  if (query.status !== 'ready') {
    return query;
  }

  const conditions = {
    ...backup,
    hasOwner: owner !== null,
    isSignedIn: profile !== null,
    isConnected,
    isWifiRequired: uploadBlocker === 'wifiRequired',
    failedUploadCount,
    pending: query.data,
  };
  return {
    status: 'ready',
    data: { ...conditions, status: getBackupStatus(conditions) },
  };
};
