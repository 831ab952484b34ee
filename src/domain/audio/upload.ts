import type { Timestamp } from '../records';

const MAX_UPLOAD_RETRIES = 5;
const FIRST_RETRY_DELAY_MS = 10_000;
const BACKOFF_FACTOR = 3;

export type UploadFailure = {
  attemptCount: number;
  /** Null once the upload waits for the player. */
  retryAt: Timestamp | null;
  isQuotaExceeded: boolean;
};

export type UploadFailures = Partial<Record<string, UploadFailure>>;

/** Schedules five retries, after 10 s, 30 s, 90 s, 4.5 min and 13.5 min. */
export const addFailedAttempt = (
  previous: UploadFailure | undefined,
  { isQuotaExceeded, now }: { isQuotaExceeded: boolean; now: Timestamp },
): UploadFailure => {
  const retryCount = previous?.attemptCount ?? 0;
  const canRetry = retryCount < MAX_UPLOAD_RETRIES && !isQuotaExceeded;
  return {
    attemptCount: retryCount + 1,
    retryAt: canRetry
      ? now + FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** retryCount
      : null,
    isQuotaExceeded,
  };
};

export const hasUploadFailed = (failure: UploadFailure | undefined): boolean =>
  failure?.retryAt === null;

/** Returns 0 for an upload that is due, and Infinity for a failed one. */
export const getUploadDelayMs = (
  failure: UploadFailure | undefined,
  now: Timestamp,
): number => (failure ? Math.max(0, (failure.retryAt ?? Infinity) - now) : 0);

export type UploadBlocker = 'signedOut' | 'offline' | 'wifiRequired';

export const findUploadBlocker = (conditions: {
  isSignedIn: boolean;
  isConnected: boolean;
  isWifi: boolean;
  isWifiOnly: boolean;
}): UploadBlocker | null => {
  if (!conditions.isSignedIn) {
    return 'signedOut';
  }
  if (!conditions.isConnected) {
    return 'offline';
  }
  return conditions.isWifiOnly && !conditions.isWifi ? 'wifiRequired' : null;
};

export type UploadState =
  | UploadBlocker
  | 'pending'
  | 'uploading'
  | 'uploaded'
  | 'failed'
  | 'quotaExceeded'
  | 'localOnly'
  | 'onOtherDevice';

export const getUploadState = (upload: {
  isUploaded: boolean;
  isLocal: boolean;
  /** False for a recording whose session is deleted. */
  isPending: boolean;
  isUploading: boolean;
  failure: UploadFailure | undefined;
  blocker: UploadBlocker | null;
}): UploadState => {
  if (upload.isUploaded) {
    return 'uploaded';
  }
  if (!upload.isLocal) {
    return 'onOtherDevice';
  }
  if (!upload.isPending) {
    return 'localOnly';
  }
  if (hasUploadFailed(upload.failure)) {
    return upload.failure?.isQuotaExceeded ? 'quotaExceeded' : 'failed';
  }
  return upload.blocker ?? (upload.isUploading ? 'uploading' : 'pending');
};
