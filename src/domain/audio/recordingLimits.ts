export const MAX_RECORDING_SEC = 60 * 60;
export const MAX_RECORDING_BYTES = 50_000_000;

/** Covers the audio written between two checks, and the file's index. */
const SIZE_MARGIN_BYTES = 1_000_000;
/** Left free, so that the session itself can still be saved. */
const RESERVED_STORAGE_BYTES = 20_000_000;

export type RecordingLimit = 'durationLimit' | 'sizeLimit' | 'storageLimit';

/** Returns the limit that a recording of `capturedBytes` has reached, if any. */
export const findByteLimit = (
  capturedBytes: number,
  freeBytes: number,
): RecordingLimit | null => {
  if (capturedBytes >= MAX_RECORDING_BYTES - SIZE_MARGIN_BYTES) {
    return 'sizeLimit';
  }
  // Joining the segments needs space for a second copy.
  if (freeBytes < capturedBytes + RESERVED_STORAGE_BYTES) {
    return 'storageLimit';
  }
  return null;
};
