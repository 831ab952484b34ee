import { getFSInfo } from '@dr.pogodin/react-native-fs';

import type { MediaFiles } from '@services/audio/types';

import {
  deleteIfExists,
  getMediaDirectory,
  getMediaPath,
  getSegmentDirectory,
  listFiles,
  MEDIA_FORMAT,
  toFileUri,
} from './paths';
import { downloadMediaFile, uploadMediaFile } from './transfers';

export const createNativeMediaFiles = (): MediaFiles => ({
  format: MEDIA_FORMAT,
  listRecordingIds: async () => {
    const suffix = `.${MEDIA_FORMAT.extension}`;
    const files = await listFiles(getMediaDirectory());
    return files
      .filter(file => file.name.endsWith(suffix))
      .map(file => file.name.slice(0, -suffix.length));
  },
  getFileUri: async recordingId => toFileUri(getMediaPath(recordingId)),
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
  deleteFile: async recordingId => {
    await deleteIfExists(getSegmentDirectory(recordingId));
    await deleteIfExists(getMediaPath(recordingId));
  },
  uploadFile: uploadMediaFile,
  downloadFile: downloadMediaFile,
});
