import {
  downloadFile,
  stat,
  stopUpload,
  uploadFiles,
  type DownloadResultT,
  type UploadResultT,
} from '@dr.pogodin/react-native-fs';
import debounce from 'lodash/debounce';

import type {
  DownloadRequest,
  TransferRequest,
  TransferResponse,
} from '@services/audio/types';

import {
  commitTemporaryFile,
  deleteIfExists,
  getMediaPath,
  getTemporaryPath,
} from './paths';

export const UPLOAD_IDLE_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;
const CONTENT_TYPE = 'application/octet-stream';

const runUploadJob = ({
  recordingId,
  url,
  headers,
}: TransferRequest): Promise<UploadResultT> =>
  new Promise((resolve, reject) => {
    // An Android upload has no timeout of its own.
    const restartIdleTimer = debounce(() => {
      stopUpload(job.jobId);
      reject(new Error(`Upload was idle for ${UPLOAD_IDLE_TIMEOUT_MS} ms`));
    }, UPLOAD_IDLE_TIMEOUT_MS);

    const job = uploadFiles({
      toUrl: url,
      method: 'PUT',
      binaryStreamOnly: true,
      // Android reads the content type from `headers`, iOS from `filetype`.
      headers: { ...headers, 'Content-Type': CONTENT_TYPE },
      files: [
        {
          filename: recordingId,
          filepath: getMediaPath(recordingId),
          filetype: CONTENT_TYPE,
        },
      ],
      progress: ({ jobId }) => {
        // The library reports every job's progress to every listener.
        if (jobId === job.jobId) {
          restartIdleTimer();
        }
      },
    });
    restartIdleTimer();
    job.promise.then(resolve, reject).finally(restartIdleTimer.cancel);
  });

export const uploadMediaFile = async (
  request: TransferRequest,
): Promise<TransferResponse> => {
  const { statusCode, body } = await runUploadJob(request).catch(
    // The library rejects a status from 400, and attaches the response.
    (error: Error & { result?: UploadResultT }) =>
      error.result ?? Promise.reject(error),
  );
  // On iOS, a network error resolves without a status.
  if (!statusCode) {
    throw new Error(`Upload of ${request.recordingId} got no response`);
  }
  return { status: statusCode, body };
};

const runDownloadJob = (
  { url, headers, onProgress }: DownloadRequest,
  outputPath: string,
): Promise<DownloadResultT> =>
  new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: outputPath,
      headers,
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // On iOS, a download that could be resumed never settles.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    }).promise.then(resolve, reject);
  });

export const downloadMediaFile = async (
  request: DownloadRequest,
): Promise<TransferResponse> => {
  const { recordingId, expectedBytes } = request;
  const temporaryPath = getTemporaryPath(recordingId);
  try {
    const { statusCode } = await runDownloadJob(request, temporaryPath);
    if (statusCode === 200) {
      const { size } = await stat(temporaryPath);
      if (size !== expectedBytes) {
        throw new Error(`Downloaded ${size} bytes, expected ${expectedBytes}`);
      }
      await commitTemporaryFile(recordingId);
    }
    return { status: statusCode, body: '' };
  } finally {
    await deleteIfExists(temporaryPath);
  }
};
