import type { UploadState } from '@domain/audio/upload';
import type { LocalDate, Recording } from '@domain/records';
import type { LoadFailure } from '@services/media/fileLoader';
import type { RecordingNotice } from '@store/recordingSlice';
import { formatDateTime } from '@utils/formatDate';

export const RECORDING_NOTICE_MESSAGES: Record<RecordingNotice, string> = {
  permissionDenied: 'Microphone access off – enable in settings.',
  insufficientStorage: 'Your phone is too full to record. Free up some space.',
  startFailed: 'Recording couldn’t start. Is another app using the microphone?',
  durationLimit: 'Recording stopped at the 60-minute limit, and is saved.',
  sizeLimit: 'Recording stopped at the 50 MB limit, and is saved.',
  storageLimit: 'Your phone is nearly full, so recording stopped. It’s saved.',
  interrupted:
    'A call or another app took the microphone. The recording so far is saved.',
  captureFailed: 'Recording stopped unexpectedly. The audio so far is saved.',
  saveFailed:
    'Your recording isn’t saved yet. Free up some space, then try again.',
  recovered: 'An unfinished recording was saved. Its end may be missing.',
  unrecoverable: 'The recording ended before any audio could be saved.',
};

export const UPLOAD_STATE_LABELS: Record<UploadState, string> = {
  uploaded: 'Backed up',
  uploading: 'Backing up…',
  pending: 'Waiting to back up',
  offline: 'Waiting for a connection',
  wifiRequired: 'Waiting for Wi-Fi',
  signedOut: 'Only on this phone',
  failed: 'Backup failed',
  quotaExceeded: 'Audio backup is full',
  localOnly: 'Only on this phone',
  onOtherDevice: 'Still on your other phone',
};

export const LOAD_FAILURE_MESSAGES: Record<LoadFailure, string> = {
  notUploaded: 'The phone that made this recording hasn’t backed it up yet.',
  signedOut: 'Sign in to download this recording.',
  offline: 'This recording needs a connection to download.',
  downloadFailed: 'Couldn’t download this recording. Try again.',
};

/** `Tue 5 Jan at 19:30` */
export const formatRecordingTitle = (
  { recordedAt }: Recording,
  today: LocalDate,
): string => formatDateTime(recordedAt, today);
