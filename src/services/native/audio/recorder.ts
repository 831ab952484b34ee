import { Platform } from 'react-native';

import {
  AudioManager,
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
} from 'react-native-audio-api';

import type { CaptureListener, Recorder } from '@services/audio/types';
import { logError } from '@utils/logError';

import { openCaptureSession, type CloseSession } from './captureSession';
import { getSegmentSubdirectory } from './paths';
import { getCapturedBytes, joinSegments } from './segments';

/** About 44 MB an hour. */
const BIT_RATE = 96_000;
/** Five minutes at `BIT_RATE`. */
const SEGMENT_BYTES = 3_600_000;
/** Ten buffers a second, at a rate that is cheap to measure without a JIT. */
const METER_FORMAT = {
  sampleRate: 16_000,
  bufferLength: 1600,
  channelCount: 1,
};
const MUTED_INPUT_TIMEOUT_SEC = 5;

type RecorderResult =
  { status: 'success' } | { status: 'error'; message: string };

const throwIfFailed = (result: RecorderResult): void => {
  if (result.status === 'error') {
    throw new Error(result.message);
  }
};

const attachListener = (
  recorder: AudioRecorder,
  listener: CaptureListener,
): void => {
  let mutedSec = 0;
  recorder.onError(({ message }) => listener.onError(new Error(message)));
  throwIfFailed(
    recorder.onAudioReady(METER_FORMAT, ({ buffer, numFrames }) => {
      const samples = buffer.getChannelData(0).subarray(0, numFrames);
      listener.onSamples(samples, buffer.sampleRate);

      // While a call has the microphone, Android delivers zeros and no event.
      const isMuted =
        Platform.OS === 'android' && samples.every(sample => sample === 0);
      mutedSec = isMuted ? mutedSec + numFrames / buffer.sampleRate : 0;
      if (mutedSec > MUTED_INPUT_TIMEOUT_SEC) {
        listener.onInterruption();
      }
    }),
  );
};

export const createNativeRecorder = (): Recorder => {
  // Garbage collection of this object would end a capture.
  const recorder = new AudioRecorder();
  let closeSession: CloseSession | null = null;

  const releaseResources = async (): Promise<void> => {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    await closeSession?.().catch(error =>
      logError('Closing the audio session failed', error),
    );
    closeSession = null;
  };

  return {
    requestPermission: async () =>
      (await AudioManager.requestRecordingPermissions()) === 'Granted',

    startCapture: async (recordingId, listener) => {
      try {
        closeSession = await openCaptureSession(listener);
        throwIfFailed(
          recorder.enableFileOutput({
            format: FileFormat.M4A,
            channelCount: 1,
            preset: { ...FilePreset.High, bitRate: BIT_RATE },
            directory: FileDirectory.Document,
            subDirectory: getSegmentSubdirectory(recordingId),
            rotateIntervalBytes: SEGMENT_BYTES,
          }),
        );
        attachListener(recorder, listener);
        throwIfFailed(await recorder.start());
      } catch (error) {
        await releaseResources();
        throw error;
      }
    },

    stopCapture: async () => {
      try {
        // No `isRecording()` guard: it is false during an iOS interruption.
        throwIfFailed(await recorder.stop());
      } finally {
        await releaseResources();
      }
    },

    getCapturedBytes,
    joinSegments,
  };
};
