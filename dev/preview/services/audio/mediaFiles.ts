import memoize from 'lodash/memoize';

import type { MediaFiles } from '@services/audio/types';

import { mediaStore, segmentStore } from './blobStore';

const readFile = async (recordingId: string): Promise<Blob> => {
  const [file] = await mediaStore.readBlobs(recordingId);
  if (!file) {
    throw new Error(`Recording ${recordingId} has no media file`);
  }
  return file;
};

const readBody = (
  response: Response,
  onProgress: (receivedBytes: number) => void,
): Promise<Blob> => {
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, controller) => {
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(byteCounter)).blob();
};

/** Keeps the files in IndexedDB, so that they survive a reload. */
export const createBrowserMediaFiles = (): MediaFiles => ({
  format: { extension: 'wav', mimeType: 'audio/wav' },
  listRecordingIds: mediaStore.listKeys,
  getFileUri: memoize(async (recordingId: string) =>
    URL.createObjectURL(await readFile(recordingId)),
  ),
  getFreeBytes: async () => {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  deleteFile: async recordingId => {
    await segmentStore.deleteBlobs(recordingId);
    await mediaStore.deleteBlobs(recordingId);
  },
  uploadFile: async ({ recordingId, url, headers }) => {
    const response = await fetch(url, {
      method: 'PUT',
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      body: await readFile(recordingId),
    });
    return { status: response.status, body: await response.text() };
  },
  downloadFile: async request => {
    const { recordingId, url, headers, expectedBytes, onProgress } = request;
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (response.status === 200) {
      const file = await readBody(response, onProgress);
      if (file.size !== expectedBytes) {
        throw new Error(
          `Downloaded ${file.size} bytes, expected ${expectedBytes}`,
        );
      }
      await mediaStore.writeBlob(recordingId, file);
    }
    return { status: response.status, body: '' };
  },
});
