import type { DownloadFileOptionsT } from '@dr.pogodin/react-native-fs';

import { createNativeMediaFiles } from '@services/native/audio/mediaFiles';
import { UPLOAD_IDLE_TIMEOUT_MS } from '@services/native/audio/transfers';

import { disk, fileSystem } from '../../../support/native/fileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../../support/native/fileSystem').fileSystem,
);

const JOB_ID = 7;
const REQUEST = {
  recordingId: 'first',
  url: 'https://api.example.com/media/first',
  headers: { Authorization: 'Bearer token' },
  expectedBytes: 1000,
  onProgress: jest.fn(),
};

const mediaFiles = createNativeMediaFiles();
const createPendingPromise = () => new Promise<object>(() => {});

describe('an upload', () => {
  const mockUpload = (promise: Promise<object>) =>
    fileSystem.uploadFiles.mockReturnValueOnce({ jobId: JOB_ID, promise });
  const reportProgress = (jobId: number) =>
    fileSystem.uploadFiles.mock.lastCall[0].progress({ jobId });

  beforeEach(() => {
    jest.useFakeTimers();
    fileSystem.stopUpload.mockClear();
  });
  afterEach(() => {
    jest.useRealTimers();
  });

  test('sends the file as the raw body of a PUT', async () => {
    mockUpload(Promise.resolve({ statusCode: 200, body: '{}' }));

    await mediaFiles.uploadFile(REQUEST);

    expect(fileSystem.uploadFiles.mock.lastCall[0]).toMatchObject({
      toUrl: REQUEST.url,
      method: 'PUT',
      binaryStreamOnly: true,
      headers: REQUEST.headers,
      files: [{ filepath: '/container/Documents/recordings/first.m4a' }],
    });
  });

  test('returns an error status, which the library rejects with', async () => {
    const result = { statusCode: 413, body: '{"code":"quota_exceeded"}' };
    mockUpload(
      Promise.reject(Object.assign(new Error('Too large'), { result })),
    );

    expect(await mediaFiles.uploadFile(REQUEST)).toEqual({
      status: 413,
      body: result.body,
    });
  });

  test('fails when iOS resolves a cut connection without a status', async () => {
    mockUpload(Promise.resolve({ jobId: JOB_ID, body: '' }));

    await expect(mediaFiles.uploadFile(REQUEST)).rejects.toThrow('no response');
  });

  test('fails when it stalls, whatever other jobs report', async () => {
    mockUpload(createPendingPromise());
    const upload = mediaFiles.uploadFile(REQUEST);

    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
    reportProgress(JOB_ID - 1);
    jest.advanceTimersByTime(1);

    await expect(upload).rejects.toThrow('idle');
  });

  test('runs on while it makes progress', () => {
    mockUpload(createPendingPromise());
    mediaFiles.uploadFile(REQUEST);

    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
    reportProgress(JOB_ID);
    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);

    expect(fileSystem.stopUpload).not.toHaveBeenCalled();
  });
});

describe('a download', () => {
  const mockDownload = (
    writtenBytes: number,
    settleJob: (options: DownloadFileOptionsT) => Promise<object>,
  ) =>
    fileSystem.downloadFile.mockImplementationOnce(options => {
      disk.files.set(options.toFile, { size: writtenBytes });
      options.progress({ jobId: JOB_ID, bytesWritten: writtenBytes });
      return { jobId: JOB_ID, promise: settleJob(options) };
    });

  test('stores a complete file', async () => {
    mockDownload(1000, async () => ({ statusCode: 200 }));

    await mediaFiles.downloadFile(REQUEST);

    expect(await mediaFiles.listRecordingIds()).toEqual(['first']);
  });

  test('reports progress', () => {
    mockDownload(400, createPendingPromise);

    mediaFiles.downloadFile(REQUEST);

    expect(REQUEST.onProgress).toHaveBeenLastCalledWith(400);
  });

  test('is not listed before it ends', async () => {
    mockDownload(400, createPendingPromise);

    mediaFiles.downloadFile(REQUEST);

    expect(await mediaFiles.listRecordingIds()).toEqual([]);
  });

  test('returns an error status, which the library resolves with', async () => {
    mockDownload(60, async () => ({ statusCode: 401 }));

    expect(await mediaFiles.downloadFile(REQUEST)).toMatchObject({
      status: 401,
    });
    expect(disk.files.size).toBe(0);
  });

  test.each<[string, Parameters<typeof mockDownload>[1]]>([
    ['rejects on Android', () => Promise.reject(new Error('Connection reset'))],
    ['resolves with too few bytes', async () => ({ statusCode: 200 })],
    [
      'becomes resumable on iOS',
      options => {
        options.resumable?.({ jobId: JOB_ID });
        return createPendingPromise();
      },
    ],
  ])('that is cut off and %s leaves no file', async (_case, settleJob) => {
    mockDownload(400, settleJob);

    await expect(mediaFiles.downloadFile(REQUEST)).rejects.toThrow();
    expect(disk.files.size).toBe(0);
  });
});
