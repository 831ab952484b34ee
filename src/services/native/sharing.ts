import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '@services/types';

/** Android's file provider exposes the caches directory, but not documents. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** Whitespace, and characters that a file system or a URI reserves. */
const SEPARATOR_PATTERN = /[\s\\/:*?"<>|#%]+/g;

const prepareSharePath = async (fileName: string): Promise<string> => {
  const path = `${SHARE_DIRECTORY}/${fileName.replace(SEPARATOR_PATTERN, ' ')}`;
  await mkdir(SHARE_DIRECTORY);
  // On iOS, `copyFile` rejects when the destination exists.
  if (await exists(path)) {
    await unlink(path);
  }
  return path;
};

const openShareSheet = async (path: string, type: string): Promise<void> => {
  await Share.open({
    url: encodeURI(`file://${path}`),
    type,
    failOnCancel: false,
  });
};

export const createNativeSharing = (): Sharing => ({
  shareText: async ({ text, fileName, mimeType }) => {
    const path = await prepareSharePath(fileName);
    await writeFile(path, text, 'utf8');
    await openShareSheet(path, mimeType);
  },
  shareFile: async ({ uri, fileName, mimeType }) => {
    const path = await prepareSharePath(fileName);
    await copyFile(uri, path);
    await openShareSheet(path, mimeType);
  },
});
