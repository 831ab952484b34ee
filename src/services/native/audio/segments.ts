import { exists, stat } from '@dr.pogodin/react-native-fs';
import sumBy from 'lodash/sumBy';
import {
  AudioRecorder,
  concatAudioFiles,
  getAudioDuration,
} from 'react-native-audio-api';

import type { AudioFileInfo } from '@services/audio/types';

import {
  commitTemporaryFile,
  deleteIfExists,
  getMediaPath,
  getSegmentDirectory,
  getTemporaryPath,
  listFiles,
  toFileUri,
} from './paths';

export const getCapturedBytes = async (recordingId: string): Promise<number> =>
  sumBy(await listFiles(getSegmentDirectory(recordingId)), 'size');

/** False for the segment that was open when the process ended. */
const isReadable = (uri: string): Promise<boolean> =>
  getAudioDuration(uri).then(
    durationSec => durationSec > 0,
    () => false,
  );

const listReadableSegments = async (recordingId: string): Promise<string[]> => {
  const files = await listFiles(getSegmentDirectory(recordingId));
  // A segment's name ends in its UTC start time.
  const uris = files.map(file => toFileUri(file.path)).sort();
  const readableFlags = await Promise.all(uris.map(isReadable));
  return uris.filter((_uri, index) => readableFlags[index]);
};

const writeMediaFile = async (recordingId: string): Promise<void> => {
  // One unreadable input would reject the whole concatenation.
  const segmentUris = await listReadableSegments(recordingId);
  if (segmentUris.length === 0) {
    return;
  }
  const temporaryPath = getTemporaryPath(recordingId);
  try {
    await concatAudioFiles(segmentUris, toFileUri(temporaryPath));
    await commitTemporaryFile(recordingId);
  } finally {
    await deleteIfExists(temporaryPath);
  }
};

export const joinSegments = async (
  recordingId: string,
): Promise<AudioFileInfo | null> => {
  // A capture can outlive a reload of the JavaScript.
  if (AudioRecorder.isRecordingOngoing()) {
    throw new Error(`Cannot join recording ${recordingId} during a capture`);
  }
  const mediaPath = getMediaPath(recordingId);
  if (!(await exists(mediaPath))) {
    await writeMediaFile(recordingId);
  }
  await deleteIfExists(getSegmentDirectory(recordingId));

  if (!(await exists(mediaPath))) {
    return null;
  }
  return {
    durationSec: await getAudioDuration(toFileUri(mediaPath)),
    sizeBytes: (await stat(mediaPath)).size,
  };
};
