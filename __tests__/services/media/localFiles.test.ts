import { deleteRecording } from '@database/recordings';
import { updateRecord } from '@database/writes';
import { loadDrafts } from '@services/audio/draftStorage';

import { createUniqueEmail } from '../../../dev/apiClient';
import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import {
  createSyncedDevice,
  setConnected,
  syncDevices,
  type Device,
} from '../../support/device';
import { addLocalFile, connectTransfers } from '../../support/mediaDevices';
import { buildRecordedReed, startTestSession } from '../../support/recording';
import { waitForState } from '../../support/waitForState';

const journal = buildRecordedReed('Box A #4', [{ sizeBytes: 1000 }]);
const [recording] = journal.recordings;
const LOADED_FILE = { uri: `file:///recordings/${recording.id}.m4a` };

let server: Awaited<ReturnType<typeof createFakeServer>>;
let firstDevice: Device;
let secondDevice: Device;
let secondFiles: ReturnType<typeof connectTransfers>;

beforeAll(async () => {
  server = await createFakeServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  const email = createUniqueEmail();
  firstDevice = await createSyncedDevice(server, email, journal);
  connectTransfers(firstDevice);
  await addLocalFile(firstDevice, recording);
  await firstDevice.sync.syncNow();
  secondDevice = await createSyncedDevice(server, email);
  secondFiles = connectTransfers(secondDevice);
});

describe('downloading', () => {
  test('a recording downloads once, and then plays offline', async () => {
    await secondDevice.audio.loadFile(recording);
    setConnected(secondDevice, false);

    expect(await secondDevice.audio.loadFile(recording)).toEqual(LOADED_FILE);
    expect(secondFiles.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('two requests share one download', async () => {
    const { loadFile } = secondDevice.audio;

    await Promise.all([loadFile(recording), loadFile(recording)]);

    expect(secondFiles.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('progress is the received share of the file', async () => {
    let actualProgress: number | undefined;
    secondFiles.downloadFile.mockImplementationOnce(async ({ onProgress }) => {
      onProgress(400);
      actualProgress =
        secondDevice.store.getState().media.downloadProgress[recording.id];
      return { status: 200, body: '' };
    });

    await secondDevice.audio.loadFile(recording);

    expect(actualProgress).toBe(0.4);
  });

  test('offline, the failure names the connection', async () => {
    setConnected(secondDevice, false);

    expect(await secondDevice.audio.loadFile(recording)).toEqual({
      failure: 'offline',
    });
  });

  test('a download that was cut off fails, and can be repeated', async () => {
    const { loadFile } = secondDevice.audio;
    secondFiles.downloadFile.mockRejectedValueOnce(
      new Error('Connection reset'),
    );

    expect(await loadFile(recording)).toEqual({ failure: 'downloadFailed' });
    expect(await loadFile(recording)).toEqual(LOADED_FILE);
  });
});

describe('removing copies', () => {
  beforeEach(() => secondDevice.audio.loadFile(recording));

  test.each([
    ['recording', () => deleteRecording(firstDevice.database, recording.id)],
    [
      'reed',
      () =>
        updateRecord(firstDevice.database, 'reeds', recording.reedId, {
          deleted: true,
        }),
    ],
  ])(
    'deleting a %s on another device removes the local audio file',
    async (_name, deleteRecord) => {
      const deleteFile = jest.spyOn(secondFiles, 'deleteFile');

      await deleteRecord();
      await syncDevices(firstDevice, secondDevice);

      await waitForState(
        secondDevice,
        state => state.media.localIds.length === 0,
      );
      expect(deleteFile).toHaveBeenCalledWith(recording.id);
    },
  );

  test.each(['signOut', 'deleteAccount'] as const)(
    '%s leaves no audio',
    async method => {
      await secondDevice.account[method]();

      expect(await secondFiles.listRecordingIds()).toEqual([]);
    },
  );

  test('a forced sign-out ends and discards a running recording', async () => {
    const { audio, keyValueStorage } = secondDevice.services;
    await startTestSession(secondDevice);
    await secondDevice.audio.startRecording();
    audio.recorder.emitAudio(3);

    await secondDevice.account.forceSignOut();

    expect(audio.recorder.getListener()).toBeUndefined();
    expect(await secondFiles.listRecordingIds()).toEqual([]);
    expect(await loadDrafts(keyValueStorage)).toEqual([]);
  });
});
