import clamp from 'lodash/clamp';

export const WAV_SAMPLE_RATE = 22_050;

const BYTES_PER_SAMPLE = 2;
const BYTES_PER_SECOND = WAV_SAMPLE_RATE * BYTES_PER_SAMPLE;
const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;

/** Converts `samples` from -1 to 1 into 16-bit PCM. */
export const encodePcm = (samples: Float32Array): Blob =>
  new Blob([
    new Int16Array(samples.map(sample => clamp(sample, -1, 1) * 0x7fff)),
  ]);

export const createWavFile = (pcm: Blob): Blob =>
  new Blob(
    [
      'RIFF',
      Uint32Array.of(HEADER_BYTES - 8 + pcm.size),
      'WAVEfmt ',
      Uint32Array.of(FORMAT_CHUNK_BYTES),
      Uint16Array.of(PCM_FORMAT, CHANNEL_COUNT),
      Uint32Array.of(WAV_SAMPLE_RATE, BYTES_PER_SECOND),
      Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
      'data',
      Uint32Array.of(pcm.size),
      pcm,
    ],
    { type: 'audio/wav' },
  );

export const getWavDurationSec = (file: Blob): number =>
  (file.size - HEADER_BYTES) / BYTES_PER_SECOND;
