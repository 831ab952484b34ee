import { findRecord } from '@database/queries';
import { updateRecord } from '@database/writes';
import type { UploadState } from '@domain/audio/upload';
import { selectUploadQueueIds } from '@store/mediaSlice';
import { preferencesChanged } from '@store/preferencesSlice';
import { selectUploadState } from '@store/uploadSelectors';

import { createUniqueEmail } from '../../../dev/apiClient';
import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import {
  createDevice,
  createSyncedDevice,
  relaunchDevice,
  setConnected,
  signIn,
  type Device,
} from '../../support/device';
import { addLocalFile, connectTransfers } from '../../support/mediaDevices';
import { buildRecordedReed } from '../../support/recording';
import { waitForState } from '../../support/waitForState';

const RETRY_DELAYS_SEC = [10, 30, 90, 270, 810];
const WEEK_MS = 7 * 86_400_000;
const QUOTA_RESPONSE = {
  status: 413,
  body: JSON.stringify({ code: 'quota_exceeded', message: 'quota is used up' }),
};

const journal = buildRecordedReed('Box A #4');
const [recording] = journal.recordings;
let server: Awaited<ReturnType<typeof createFakeServer>>;

beforeAll(async () => {
  server = await createFakeServer();
});
afterAll(() => server.close());
afterEach(() => {
  jest.useRealTimers();
});

const createUploader = async () => {
  const device = await createSyncedDevice(server, createUniqueEmail(), journal);
  return { device, uploadFile: connectTransfers(device).uploadFile };
};

const getAttemptCount = ({ store }: Device) =>
  store.getState().media.uploadFailures[recording.id]?.attemptCount ?? 0;

const waitForAttempts = (device: Device, attemptCount: number) =>
  waitForState(
    device,
    ({ media }) =>
      getAttemptCount(device) === attemptCount && !media.uploadingId,
  );

const waitForUploadState = (device: Device, uploadState: UploadState) =>
  waitForState(
    device,
    state => selectUploadState(state, recording) === uploadState,
  );

const waitForRemotePath = async (device: Device) => {
  await waitForState(device, state => state.media.pendingIds.length === 0);
  return (await findRecord(device.database, 'recordings', recording.id))
    ?.remotePath;
};

const installFakeTimers = () =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

test('a recording made before sign-in is uploaded once its record is synced', async () => {
  const device = await createDevice(server, journal);
  const { uploadFile } = connectTransfers(device);
  await addLocalFile(device, recording);
  await waitForState(device, state => selectUploadQueueIds(state).length === 1);

  await signIn(device, server, createUniqueEmail());

  expect(await waitForRemotePath(device)).toBe(`/media/${recording.id}`);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('a recording whose session is deleted is not uploaded', async () => {
  const { device, uploadFile } = await createUploader();
  // Without a sync, the server cannot delete the recording too.
  await device.sync.runExclusively(async () => {
    await updateRecord(device.database, 'sessions', recording.sessionId, {
      deleted: true,
    });
    await addLocalFile(device, recording);
    await device.audio.retryUpload(recording.id);
  });

  expect(uploadFile).not.toHaveBeenCalled();
});

test('an expired access token costs no attempt', async () => {
  const { device, uploadFile } = await createUploader();
  uploadFile.mockResolvedValueOnce({ status: 401, body: '' });

  await addLocalFile(device, recording);

  await waitForUploadState(device, 'uploaded');
  expect(getAttemptCount(device)).toBe(0);
});

test('an upload fails after five retries with backoff', async () => {
  const { device, uploadFile } = await createUploader();
  uploadFile.mockResolvedValue({ status: 500, body: '' });
  installFakeTimers();
  await addLocalFile(device, recording);

  for (const [retryIndex, delaySec] of RETRY_DELAYS_SEC.entries()) {
    await waitForAttempts(device, retryIndex + 1);
    await jest.advanceTimersByTimeAsync(delaySec * 1000 - 1);
    expect(uploadFile).toHaveBeenCalledTimes(retryIndex + 1);
    await jest.advanceTimersByTimeAsync(1);
  }

  await waitForUploadState(device, 'failed');
  expect(uploadFile).toHaveBeenCalledTimes(6);
});

test('a week offline uses up no attempt', async () => {
  const { device, uploadFile } = await createUploader();
  setConnected(device, false);
  installFakeTimers();
  await addLocalFile(device, recording);
  await jest.advanceTimersByTimeAsync(WEEK_MS);
  jest.useRealTimers();

  setConnected(device, true);

  await waitForUploadState(device, 'uploaded');
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('losing the connection during an upload uses up no attempt', async () => {
  const { device, uploadFile } = await createUploader();
  uploadFile.mockImplementationOnce(async () => {
    setConnected(device, false);
    throw new Error('Connection lost');
  });

  await addLocalFile(device, recording);

  await waitForState(
    device,
    state => !state.connection.isConnected && !state.media.uploadingId,
  );
  expect(getAttemptCount(device)).toBe(0);
});

test('the Wi-Fi setting holds an upload until there is Wi-Fi', async () => {
  const { device, uploadFile } = await createUploader();
  device.store.dispatch(preferencesChanged({ isUploadWifiOnly: true }));
  device.services.connectivity.setConnection({
    isConnected: true,
    isWifi: false,
  });
  await addLocalFile(device, recording);
  await device.sync.syncNow();
  expect(uploadFile).not.toHaveBeenCalled();

  setConnected(device, true);

  expect(await waitForRemotePath(device)).toBe(`/media/${recording.id}`);
});

describe('after the quota refuses an upload', () => {
  const createRefusedUploader = async () => {
    const { device, uploadFile } = await createUploader();
    uploadFile.mockResolvedValueOnce(QUOTA_RESPONSE);
    await addLocalFile(device, recording);
    await waitForAttempts(device, 1);
    return device;
  };

  test('the failure survives a restart', async () => {
    const { store } = await relaunchDevice(await createRefusedUploader());

    expect(selectUploadState(store.getState(), recording)).toBe(
      'quotaExceeded',
    );
  });

  test('Retry uploads it', async () => {
    const device = await createRefusedUploader();

    await device.audio.retryUpload(recording.id);

    expect(await waitForRemotePath(device)).toBe(`/media/${recording.id}`);
  });

  test('"Sync now" backs it up completely, so that signing out is safe', async () => {
    const device = await createRefusedUploader();

    await device.sync.syncNow();

    expect(await device.account.signOut()).toEqual({ status: 'signedOut' });
  });
});

test('an upload that a kill cut off runs again at launch', async () => {
  const { device, uploadFile } = await createUploader();
  uploadFile.mockReturnValueOnce(new Promise(() => {}));
  await addLocalFile(device, recording);
  await waitForUploadState(device, 'uploading');

  const relaunchedDevice = await relaunchDevice(device);

  expect(await waitForRemotePath(relaunchedDevice)).toBe(
    `/media/${recording.id}`,
  );
});

test('a recording whose session is deleted does not show as waiting', async () => {
  const { device } = await createUploader();
  setConnected(device, false);
  await addLocalFile(device, recording);

  await updateRecord(device.database, 'sessions', recording.sessionId, {
    deleted: true,
  });

  await waitForState(device, state => selectUploadQueueIds(state).length === 0);
  expect(selectUploadState(device.store.getState(), recording)).toBe(
    'localOnly',
  );
});
