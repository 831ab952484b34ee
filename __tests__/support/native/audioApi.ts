/** A double of react-native-audio-api, whose own mock lacks most of this. */

import { EventEmitter } from 'node:events';

import { useImperativeHandle, type Ref } from 'react';

import { disk, fileSystem, type StoredFile } from './fileSystem';

const SAMPLE_RATE = 16;
const SUCCESS = { status: 'success' };

type FileOptions = {
  subDirectory: string;
  rotateIntervalBytes: number;
  preset: { bitRate: number };
};

const toPath = (uri: string) => uri.replace('file://', '');

export const systemEvents = new EventEmitter();

const addEventListener = (name: string, listener: () => void) => {
  systemEvents.on(name, listener);
  return { remove: () => systemEvents.off(name, listener) };
};

export class AudioRecorder {
  static latest: AudioRecorder;

  /** An encoder may exceed the bit rate that it is asked for. */
  bitRateFactor = 1;
  errorListener?: (error: { message: string }) => void;
  private audioListener?: (event: object) => void;
  private options!: FileOptions;
  private segment: StoredFile | null = null;
  private segmentSec = 0;
  private totalSec = 0;

  constructor() {
    AudioRecorder.latest = this;
  }

  static isRecordingOngoing() {
    return AudioRecorder.latest.segment !== null;
  }

  enableFileOutput(options: FileOptions) {
    this.options = options;
    return SUCCESS;
  }

  onAudioReady(_format: object, listener: (event: object) => void) {
    this.audioListener = listener;
    return SUCCESS;
  }

  clearOnAudioReady() {
    this.audioListener = undefined;
  }

  onError(listener: (error: { message: string }) => void) {
    this.errorListener = listener;
  }

  clearOnError() {
    this.errorListener = undefined;
  }

  async start(): Promise<object> {
    this.openSegment();
    return SUCCESS;
  }

  async stop() {
    if (!this.segment) {
      return {
        status: 'error',
        message: 'Recorder is not in recording state.',
      };
    }
    this.segment.durationSec = this.segmentSec;
    this.segment = null;
    return SUCCESS;
  }

  /** Writes one second of a constant signal, unless the recorder has stopped. */
  captureSecond(amplitude: number) {
    if (!this.segment) {
      return;
    }
    this.segment.size += (this.options.preset.bitRate / 8) * this.bitRateFactor;
    this.segmentSec += 1;
    this.totalSec += 1;
    if (this.segment.size >= this.options.rotateIntervalBytes) {
      this.segment.durationSec = this.segmentSec;
      this.openSegment();
    }
    const samples = new Float32Array(SAMPLE_RATE).fill(amplitude);
    this.audioListener?.({
      numFrames: SAMPLE_RATE,
      buffer: { sampleRate: SAMPLE_RATE, getChannelData: () => samples },
    });
  }

  /** An M4A file is unreadable until it is closed. */
  private openSegment() {
    const directory = `${fileSystem.DocumentDirectoryPath}/${this.options.subDirectory}`;
    const timestamp = String(this.totalSec).padStart(6, '0');
    this.segment = { size: 0 };
    this.segmentSec = 0;
    disk.files.set(`${directory}/recording_${timestamp}.m4a`, this.segment);
  }
}

const readAudioFile = (uri: string) => {
  const { size = 0, durationSec } = disk.files.get(toPath(uri)) ?? {};
  if (durationSec === undefined) {
    throw new Error(`Failed to open input file: ${uri}`);
  }
  return { size, durationSec };
};

const concatAudioFiles = async (inputUris: string[], outputUri: string) => {
  const output = inputUris.map(readAudioFile).reduce((total, file) => ({
    size: total.size + file.size,
    durationSec: total.durationSec + file.durationSec,
  }));
  const freeBytes = disk.getFreeBytes();
  if (output.size > freeBytes) {
    disk.files.set(toPath(outputUri), { size: freeBytes });
    throw new Error('No space left on device');
  }
  disk.files.set(toPath(outputUri), output);
  return outputUri;
};

export const audioHandle = {
  play: jest.fn(),
  pause: jest.fn(),
  seekToTime: jest.fn(),
};

export const audioContext = {
  resume: jest.fn(async () => true),
  suspend: jest.fn(async () => true),
};

const Audio = ({ ref }: { ref: Ref<typeof audioHandle> }) => {
  useImperativeHandle(ref, () => audioHandle);
  return null;
};

export const audioApi = {
  Audio,
  AudioContext: jest.fn(() => audioContext),
  AudioRecorder,
  AudioManager: {
    requestRecordingPermissions: jest.fn(async () => 'Granted'),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async (_isActive: boolean) => {}),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: addEventListener,
  },
  RecordingNotificationManager: {
    show: jest.fn(async () => {}),
    hide: jest.fn(async () => {}),
    addEventListener,
  },
  FileDirectory: { Document: 0 },
  FileFormat: { M4A: 2 },
  FilePreset: { High: { sampleRate: 48_000, bitRate: 192_000 } },
  getAudioDuration: async (uri: string) => readAudioFile(uri).durationSec,
  concatAudioFiles,
};

beforeEach(() => {
  systemEvents.removeAllListeners();
  jest.clearAllMocks();
});
