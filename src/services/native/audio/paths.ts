import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
  type ReadDirResItemT,
} from '@dr.pogodin/react-native-fs';

export const MEDIA_FORMAT = { extension: 'm4a', mimeType: 'audio/mp4' };

// No path is stored, because an iOS update can move the app's container.

export const getMediaDirectory = (): string =>
  `${DocumentDirectoryPath}/recordings`;

export const getMediaPath = (recordingId: string): string =>
  `${getMediaDirectory()}/${recordingId}.${MEDIA_FORMAT.extension}`;

/** Where a file is written until it is complete. */
export const getTemporaryPath = (recordingId: string): string =>
  `${CachesDirectoryPath}/${recordingId}.${MEDIA_FORMAT.extension}`;

/** Relative to the documents directory. */
export const getSegmentSubdirectory = (recordingId: string): string =>
  `segments/${recordingId}`;

export const getSegmentDirectory = (recordingId: string): string =>
  `${DocumentDirectoryPath}/${getSegmentSubdirectory(recordingId)}`;

/** Android release builds read a path without this scheme as a bundled asset. */
export const toFileUri = (path: string): string => `file://${path}`;

export const listFiles = async (
  directory: string,
): Promise<ReadDirResItemT[]> =>
  (await exists(directory)) ? readDir(directory) : [];

export const deleteIfExists = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/** Makes the temporary file the recording's media file. */
export const commitTemporaryFile = async (
  recordingId: string,
): Promise<void> => {
  await mkdir(getMediaDirectory());
  // On iOS, `moveFile` rejects when the destination exists.
  await deleteIfExists(getMediaPath(recordingId));
  await moveFile(getTemporaryPath(recordingId), getMediaPath(recordingId));
};
