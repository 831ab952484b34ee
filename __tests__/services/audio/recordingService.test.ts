import { stopSession } from '@database/runningSession';
import { updateRecord } from '@database/writes';
import { loadDrafts } from '@services/audio/draftStorage';

import { failNextWrite } from '../../support/database';
import { startTestSession, waitForIdleRecorder } from '../../support/recording';
import { createTestRuntime } from '../../support/runtime';
import { createTestServices } from '../../support/services';

const createPracticeRuntime = async () => {
  const services = createTestServices();
  const runtime = await createTestRuntime(services);
  const sessionId = await startTestSession(runtime);
  const { recorder, mediaFiles } = services.audio;
  const recordAudio = async (durationSec: number) => {
    await runtime.audio.startRecording();
    recorder.emitAudio(durationSec);
  };
  return { ...runtime, recorder, mediaFiles, sessionId, recordAudio };
};

test('a recording is saved with its length, waveform and loudness', async () => {
  const runtime = await createPracticeRuntime();
  await runtime.recordAudio(16);
  runtime.recorder.emitAudio(16, 0);

  await runtime.audio.stopRecording();

  expect(await waitForIdleRecorder(runtime)).toMatchObject({
    notice: null,
    recordings: [
      {
        sessionId: runtime.sessionId,
        durationSec: 32,
        sizeBytes: 384_000,
        waveform: [...Array(64).fill(100), ...Array(64).fill(0)],
        loudnessDb: expect.closeTo(-20),
      },
    ],
  });
});

test('a session holds several recordings', async () => {
  const runtime = await createPracticeRuntime();

  for (const durationSec of [3, 5]) {
    await runtime.recordAudio(durationSec);
    await runtime.audio.stopRecording();
  }

  const { recordings } = await waitForIdleRecorder(runtime);
  expect(recordings.map(recording => recording.durationSec).sort()).toEqual([
    3, 5,
  ]);
});

test('starting twice quickly captures once', async () => {
  const { audio, recorder } = await createPracticeRuntime();

  await Promise.all([audio.startRecording(), audio.startRecording()]);

  expect(recorder.startCapture).toHaveBeenCalledTimes(1);
});

test('stopping during the permission prompt leaves the microphone off', async () => {
  const { audio, recorder } = await createPracticeRuntime();

  await Promise.all([audio.startRecording(), audio.stopRecording()]);

  expect(recorder.getListener()).toBeUndefined();
});

test('ending the session stops and saves the recording', async () => {
  const runtime = await createPracticeRuntime();
  await runtime.recordAudio(4);

  await stopSession(runtime.database, Date.now());

  const { recordings } = await waitForIdleRecorder(runtime);
  expect(recordings).toMatchObject([{ durationSec: 4 }]);
});

test('deleting the running session discards its audio', async () => {
  const runtime = await createPracticeRuntime();
  await runtime.recordAudio(4);

  await updateRecord(runtime.database, 'sessions', runtime.sessionId, {
    deleted: true,
  });

  expect((await waitForIdleRecorder(runtime)).recordings).toEqual([]);
  expect(await runtime.mediaFiles.listRecordingIds()).toEqual([]);
});

test('measuring audio changes neither the database nor the store', async () => {
  const runtime = await createPracticeRuntime();
  await runtime.audio.startRecording();
  const batch = jest.spyOn(runtime.database.adapter, 'batch');
  const setLocal = jest.spyOn(runtime.database.adapter, 'setLocal');
  const state = runtime.store.getState();

  runtime.recorder.emitAudio(30);
  // Queues behind the checkpoints, and does nothing while recording.
  await runtime.audio.startRecording();

  expect(batch).not.toHaveBeenCalled();
  expect(setLocal).not.toHaveBeenCalled();
  expect(runtime.store.getState()).toBe(state);
});

test('a nearly full phone refuses to start', async () => {
  const runtime = await createPracticeRuntime();
  runtime.mediaFiles.getFreeBytes.mockResolvedValue(5_000_000);

  await runtime.audio.startRecording();

  expect(await waitForIdleRecorder(runtime)).toEqual({
    notice: 'insufficientStorage',
    recordings: [],
  });
});

test('audio whose record failed to save is kept for the next attempt', async () => {
  const runtime = await createPracticeRuntime();
  await runtime.recordAudio(4);
  failNextWrite(runtime.database);
  await runtime.audio.stopRecording();
  await runtime.audio.refreshLocalFiles();

  await runtime.audio.recoverRecordings();

  expect(await waitForIdleRecorder(runtime)).toMatchObject({
    notice: 'recovered',
    recordings: [{ durationSec: 4 }],
  });
});

test('a failed start leaves nothing to recover', async () => {
  const { audio, recorder, services } = await createPracticeRuntime();
  recorder.startCapture.mockRejectedValueOnce(new Error('Input is busy'));

  await audio.startRecording();

  expect(await loadDrafts(services.keyValueStorage)).toEqual([]);
});
