import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { Platform } from 'react-native';

import { createNativeAudioDevices } from '@services/native/audio/createNativeAudioDevices';
import type { Runtime } from '@services/runtime';
import type { Services } from '@services/types';

import { createSqliteFactory } from '../../../support/database';
import {
  audioApi,
  AudioRecorder,
  systemEvents,
} from '../../../support/native/audioApi';
import { disk } from '../../../support/native/fileSystem';
import {
  startTestSession,
  waitForIdleRecorder,
} from '../../../support/recording';
import { createTestRuntime } from '../../../support/runtime';
import { createTestServices } from '../../../support/services';
import { waitForState } from '../../../support/waitForState';

jest.mock(
  'react-native-audio-api',
  () => require('../../../support/native/audioApi').audioApi,
);
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../../support/native/fileSystem').fileSystem,
);

const { AudioManager, RecordingNotificationManager } = audioApi;
const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'reedwell-audio-'));

afterAll(() => rmSync(databaseDirectory, { recursive: true }));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

const launchApp = (services: Services) =>
  createTestRuntime({ ...services, audio: createNativeAudioDevices() });

/** As after a kill, `runtime` gets no chance to clean up. */
const relaunchApp = (runtime: Runtime) => launchApp(runtime.services);

const launchWithSession = async () => {
  const databasePath = path.join(databaseDirectory, `${randomUUID()}.db`);
  const runtime = await launchApp({
    ...createTestServices(),
    createDatabaseAdapter: createSqliteFactory(databasePath),
  });
  await startTestSession(runtime);
  return runtime;
};

/** Advances no timer, as on a locked Android phone. */
const captureAudio = async (durationSec: number, amplitude = 0.1) => {
  for (let second = 0; second < durationSec; second++) {
    AudioRecorder.latest.captureSecond(amplitude);
    await flushPromises();
  }
};

const recordAudio = async (durationSec: number) => {
  const runtime = await launchWithSession();
  await runtime.audio.startRecording();
  await captureAudio(durationSec);
  return runtime;
};

const waitForRecovery = async (runtime: Runtime) => {
  await waitForState(runtime, state => state.recording.notice !== null);
  return waitForIdleRecorder(runtime);
};

describe('while the phone is locked', () => {
  test('recording stops at 60 minutes', async () => {
    const runtime = await recordAudio(3700);

    expect(await waitForIdleRecorder(runtime)).toMatchObject({
      notice: 'durationLimit',
      recordings: [{ durationSec: 3600, sizeBytes: 43_200_000 }],
    });
  });

  test('recording stops before the file passes 50 MB', async () => {
    const runtime = await recordAudio(0);
    AudioRecorder.latest.bitRateFactor = 4;

    await captureAudio(1100);

    const { notice, recordings } = await waitForIdleRecorder(runtime);
    expect(notice).toBe('sizeLimit');
    expect(Math.floor(recordings[0].sizeBytes / 1_000_000)).toBe(49);
  });
});

test('stopping replaces the segments with one file', async () => {
  const runtime = await recordAudio(700);

  await runtime.audio.stopRecording();

  const [{ id }] = (await waitForIdleRecorder(runtime)).recordings;
  expect([...disk.files]).toEqual([
    [
      `/container/Documents/recordings/${id}.m4a`,
      { size: 8_400_000, durationSec: 700 },
    ],
  ]);
});

test('segments are joined in the order of recording', async () => {
  const concatAudioFiles = jest.spyOn(audioApi, 'concatAudioFiles');
  const runtime = await recordAudio(700);

  await runtime.audio.stopRecording();

  expect(
    concatAudioFiles.mock.calls[0][0].map(uri => path.basename(uri)),
  ).toEqual([
    'recording_000000.m4a',
    'recording_000300.m4a',
    'recording_000600.m4a',
  ]);
});

describe('after the app is killed', () => {
  test('the closed segments are saved with their waveform and loudness', async () => {
    const killedRuntime = await recordAudio(610);
    await captureAudio(190, 0);

    const runtime = await relaunchApp(killedRuntime);

    expect(await waitForRecovery(runtime)).toMatchObject({
      notice: 'recovered',
      recordings: [
        {
          durationSec: 600,
          waveform: Array(97).fill(100),
          loudnessDb: expect.closeTo(-20),
        },
      ],
    });
  });

  test('a recording without a closed segment is reported and removed', async () => {
    const runtime = await relaunchApp(await recordAudio(30));

    expect(await waitForRecovery(runtime)).toEqual({
      notice: 'unrecoverable',
      recordings: [],
    });
    expect(disk.files.size).toBe(0);
  });
});

test('recordings are found after an update moves the container', async () => {
  const previousRuntime = await recordAudio(3);
  await previousRuntime.audio.stopRecording();
  const [recording] = (await waitForIdleRecorder(previousRuntime)).recordings;
  disk.moveDocuments('/moved/Documents');

  const runtime = await relaunchApp(previousRuntime);

  expect(await runtime.audio.loadFile(recording)).toEqual({
    uri: `file:///moved/Documents/recordings/${recording.id}.m4a`,
  });
});

describe('when the disk fills', () => {
  test('recording stops while the audio can still be saved', async () => {
    disk.capacityBytes = 22_000_000;

    const runtime = await recordAudio(200);

    expect(await waitForIdleRecorder(runtime)).toMatchObject({
      notice: 'storageLimit',
      recordings: [{ durationSec: 86 }],
    });
  });

  test('a write error saves the audio so far', async () => {
    const runtime = await recordAudio(20);

    AudioRecorder.latest.errorListener?.({ message: 'Failed to write frames' });

    expect(await waitForIdleRecorder(runtime)).toMatchObject({
      notice: 'captureFailed',
      recordings: [{ durationSec: 20 }],
    });
  });

  test('segments that cannot be joined are saved once there is space', async () => {
    const runtime = await recordAudio(20);
    disk.capacityBytes = 250_000;
    await runtime.audio.stopRecording();
    expect((await waitForIdleRecorder(runtime)).notice).toBe('saveFailed');

    disk.capacityBytes = Infinity;
    await runtime.audio.recoverRecordings();

    const { recordings } = await waitForIdleRecorder(runtime);
    expect(recordings).toMatchObject([{ durationSec: 20 }]);
  });
});

test.each(['Denied', 'Undetermined'])(
  'permission %s records nothing',
  async status => {
    AudioManager.requestRecordingPermissions.mockResolvedValueOnce(status);

    const runtime = await recordAudio(5);

    expect(await waitForIdleRecorder(runtime)).toEqual({
      notice: 'permissionDenied',
      recordings: [],
    });
  },
);

describe('on iOS', () => {
  test('a call saves the audio so far, and the session goes on', async () => {
    const runtime = await recordAudio(20);

    systemEvents.emit('interruption', { type: 'began', shouldResume: false });

    expect(await waitForIdleRecorder(runtime)).toMatchObject({
      notice: 'interrupted',
      recordings: [{ durationSec: 20 }],
    });
    expect(runtime.store.getState().runningSession).not.toBeNull();
  });

  test('a metronome app may play while recording', async () => {
    await recordAudio(1);

    expect(
      AudioManager.setAudioSessionOptions.mock.lastCall[0].iosOptions,
    ).toContain('mixWithOthers');
  });

  test('a start that resolves with an error releases the audio session', async () => {
    const runtime = await launchWithSession();
    jest
      .spyOn(AudioRecorder.latest, 'start')
      .mockResolvedValueOnce({ status: 'error', message: 'No input' });

    await runtime.audio.startRecording();

    expect((await waitForIdleRecorder(runtime)).notice).toBe('startFailed');
    expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(
      false,
    );
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('a call that mutes the input saves the audio so far', async () => {
    const runtime = await recordAudio(20);

    await captureAudio(60, 0);

    expect(await waitForIdleRecorder(runtime)).toMatchObject({
      notice: 'interrupted',
      recordings: [{ durationSec: 26 }],
    });
  });

  test('a long rest in a quiet room does not end the recording', async () => {
    const { store } = await recordAudio(20);

    await captureAudio(60, 0.0001);

    expect(store.getState().recording.status).toBe('recording');
  });

  test('a metronome app that takes audio focus does not end the recording', async () => {
    const { store } = await recordAudio(20);

    systemEvents.emit('interruption', { type: 'began', shouldResume: false });
    await captureAudio(1);

    expect(store.getState().recording.status).toBe('recording');
  });

  test('the foreground service runs until the recording stops', async () => {
    const { audio } = await recordAudio(2);
    expect(RecordingNotificationManager.show).toHaveBeenCalledTimes(1);
    expect(RecordingNotificationManager.hide).not.toHaveBeenCalled();

    await audio.stopRecording();

    expect(RecordingNotificationManager.hide).toHaveBeenCalledTimes(1);
  });

  test('destroying the activity loses no audio', async () => {
    const { dispose, services } = await recordAudio(20);

    dispose();
    const runtime = await createTestRuntime(services);

    const { recordings } = await waitForRecovery(runtime);
    expect(recordings).toMatchObject([{ durationSec: 20 }]);
  });

  test('Pause in the notification shows in the app', async () => {
    const { store } = await recordAudio(2);

    systemEvents.emit('recordingNotificationPause');

    expect(store.getState().recording.status).toBe('paused');
  });
});
