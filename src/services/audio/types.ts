import type { ComponentType } from 'react';

export type CaptureListener = {
  /** Mono samples from -1 to 1, about ten times a second, also while locked. */
  onSamples: (samples: Float32Array, sampleRate: number) => void;
  /** The player paused or resumed from the system's notification. */
  onPauseChange: (isPaused: boolean) => void;
  /** A call or another app took the microphone. */
  onInterruption: () => void;
  onError: (error: Error) => void;
};

export type AudioFileInfo = { durationSec: number; sizeBytes: number };

/** Writes the microphone to segments, of which a crash loses only the last. */
export type Recorder = {
  /** Prompts on first use. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  startCapture: (
    recordingId: string,
    listener: CaptureListener,
  ) => Promise<void>;
  stopCapture: () => Promise<void>;
  getCapturedBytes: (recordingId: string) => Promise<number>;
  /**
   * Replaces the readable segments with the recording's media file. Safe to
   * repeat. Resolves to null when there is no playable audio.
   */
  joinSegments: (recordingId: string) => Promise<AudioFileInfo | null>;
};

export type TransferRequest = {
  recordingId: string;
  url: string;
  headers: Record<string, string>;
};

export type DownloadRequest = TransferRequest & {
  expectedBytes: number;
  onProgress: (receivedBytes: number) => void;
};

export type TransferResponse = { status: number; body: string };

/**
 * One complete audio file for each recording id. A transfer resolves with any
 * HTTP status, and rejects when it is cut off.
 */
export type MediaFiles = {
  format: { extension: string; mimeType: string };
  listRecordingIds: () => Promise<string[]>;
  getFileUri: (recordingId: string) => Promise<string>;
  getFreeBytes: () => Promise<number>;
  /** Deletes the file and any segments. A missing file is not an error. */
  deleteFile: (recordingId: string) => Promise<void>;
  uploadFile: (request: TransferRequest) => Promise<TransferResponse>;
  /** Keeps the file only after a 200 response of `expectedBytes` bytes. */
  downloadFile: (request: DownloadRequest) => Promise<TransferResponse>;
};

export type AudioPlayerProps = {
  uri: string;
  isPlaying: boolean;
  /** Linear gain from 0 to 1. */
  volume: number;
  /** Each new object causes one seek. */
  seekRequest: { positionSec: number };
  /** Must keep its identity between renders. */
  onPositionChange: (positionSec: number) => void;
  onEnd: () => void;
  /** A call or another app took the output, or iOS lost its headphones. */
  onInterruption: () => void;
  onError: (error: unknown) => void;
};

export type AudioDevices = {
  recorder: Recorder;
  mediaFiles: MediaFiles;
  /** Streams one file while mounted, and draws nothing. */
  AudioPlayer: ComponentType<AudioPlayerProps>;
};
