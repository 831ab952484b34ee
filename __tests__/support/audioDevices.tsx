import { View } from 'react-native';

import type {
  AudioDevices,
  AudioFileInfo,
  AudioPlayerProps,
  CaptureListener,
  DownloadRequest,
  TransferRequest,
} from '@services/audio/types';

/** Low, so that an hour of audio is quick to emit. */
const SAMPLE_RATE = 80;
const BUFFERS_PER_SECOND = 8;
const BYTES_PER_SECOND = 12_000;

/** Drive it with `fireEvent(screen.getByTestId('audio-player'), 'end')`. */
const TestAudioPlayer = (props: AudioPlayerProps) => (
  <View testID="audio-player" {...props} />
);

export const createTestAudioDevices = () => {
  const files = new Map<string, AudioFileInfo>();
  const segments = new Map<string, AudioFileInfo>();
  let capture: { audio: AudioFileInfo; listener: CaptureListener } | null =
    null;

  const recorder = {
    requestPermission: jest.fn(async () => true),
    startCapture: jest.fn(async (id: string, listener: CaptureListener) => {
      capture = { audio: { durationSec: 0, sizeBytes: 0 }, listener };
      segments.set(id, capture.audio);
    }),
    stopCapture: jest.fn(async () => {
      capture = null;
    }),
    getCapturedBytes: jest.fn(
      async (id: string) => segments.get(id)?.sizeBytes ?? 0,
    ),
    joinSegments: jest.fn(async (id: string) => {
      const audio = segments.get(id);
      if (audio?.sizeBytes) {
        files.set(id, audio);
      }
      segments.delete(id);
      return files.get(id) ?? null;
    }),

    /** Undefined unless a capture runs. */
    getListener: () => capture?.listener,
    /** Feeds the running capture a constant signal of `amplitude`, 0 to 1. */
    emitAudio: (durationSec: number, amplitude = 0.1) => {
      const samples = new Float32Array(SAMPLE_RATE / BUFFERS_PER_SECOND);
      samples.fill(amplitude);
      const bufferCount = durationSec * BUFFERS_PER_SECOND;
      for (let index = 0; capture && index < bufferCount; index++) {
        capture.audio.durationSec += 1 / BUFFERS_PER_SECOND;
        capture.audio.sizeBytes += BYTES_PER_SECOND / BUFFERS_PER_SECOND;
        capture.listener.onSamples(samples, SAMPLE_RATE);
      }
    },
  };

  const addFile = (id: string) => {
    files.set(id, { durationSec: 1, sizeBytes: BYTES_PER_SECOND });
  };

  const mediaFiles = {
    format: { extension: 'm4a', mimeType: 'audio/mp4' },
    listRecordingIds: async () => [...files.keys()],
    getFileUri: async (id: string) => `file:///recordings/${id}.m4a`,
    getFreeBytes: jest.fn(async () => Infinity),
    deleteFile: async (id: string) => {
      files.delete(id);
      segments.delete(id);
    },
    uploadFile: jest.fn(async (_request: TransferRequest) => ({
      status: 200,
      body: '',
    })),
    downloadFile: jest.fn(async ({ recordingId }: DownloadRequest) => {
      addFile(recordingId);
      return { status: 200, body: '' };
    }),
    addFile,
  };

  const devices = { recorder, mediaFiles, AudioPlayer: TestAudioPlayer };
  return devices satisfies AudioDevices;
};
