import sumBy from 'lodash/sumBy';

import type { CaptureListener, Recorder } from '@services/audio/types';

import { mediaStore, segmentStore } from './blobStore';
import {
  createWavFile,
  encodePcm,
  getWavDurationSec,
  WAV_SAMPLE_RATE,
} from './wav';

const BUFFER_LENGTH = 2048;
/** About one second. */
const BUFFERS_PER_SEGMENT = 10;

const openMicrophone = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({
    audio: {
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
    },
  });

const closeMicrophone = (stream: MediaStream): void =>
  stream.getTracks().forEach(track => track.stop());

/** Resolves to the function that ends the capture. */
const captureSegments = async (
  recordingId: string,
  listener: CaptureListener,
): Promise<() => Promise<void>> => {
  const stream = await openMicrophone();
  stream.getAudioTracks()[0].onended = listener.onInterruption;

  const buffers: Blob[] = [];
  let segmentIndex = 0;
  const writeSegment = (): Promise<void> =>
    segmentStore.writeBlob(
      `${recordingId}/${String(segmentIndex++).padStart(6, '0')}`,
      new Blob(buffers.splice(0)),
    );

  const context = new AudioContext({ sampleRate: WAV_SAMPLE_RATE });
  const processor = context.createScriptProcessor(BUFFER_LENGTH, 1, 1);
  processor.onaudioprocess = ({ inputBuffer }) => {
    const samples = inputBuffer.getChannelData(0);
    buffers.push(encodePcm(samples));
    if (buffers.length === BUFFERS_PER_SEGMENT) {
      writeSegment().catch(listener.onError);
    }
    listener.onSamples(samples, WAV_SAMPLE_RATE);
  };
  context
    .createMediaStreamSource(stream)
    .connect(processor)
    .connect(context.destination);

  return async () => {
    processor.onaudioprocess = null;
    closeMicrophone(stream);
    await Promise.all([writeSegment(), context.close()]);
  };
};

/** Records WAV, so it reaches the size limit after about 18 minutes. */
export const createBrowserRecorder = (): Recorder => {
  let endCapture: (() => Promise<void>) | undefined;

  return {
    requestPermission: async () => {
      try {
        closeMicrophone(await openMicrophone());
        return true;
      } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') {
          return false;
        }
        throw error;
      }
    },
    startCapture: async (recordingId, listener) => {
      endCapture = await captureSegments(recordingId, listener);
    },
    stopCapture: async () => endCapture?.(),
    getCapturedBytes: async recordingId =>
      sumBy(await segmentStore.readBlobs(recordingId), 'size'),
    joinSegments: async recordingId => {
      const pcm = new Blob(await segmentStore.readBlobs(recordingId));
      if (pcm.size > 0) {
        await mediaStore.writeBlob(recordingId, createWavFile(pcm));
      }
      await segmentStore.deleteBlobs(recordingId);

      const [file] = await mediaStore.readBlobs(recordingId);
      return file
        ? { durationSec: getWavDurationSec(file), sizeBytes: file.size }
        : null;
    },
  };
};
