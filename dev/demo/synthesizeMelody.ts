import sum from 'lodash/sum';
import times from 'lodash/times';

const WAVETABLE_LENGTH = 2048;
const BEAT_SEC = 0.42;
const ATTACK_SEC = 0.05;
const RELEASE_SEC = 0.09;

/** A MIDI pitch, or null for a rest, and a length in beats. */
type Note = [pitch: number | null, beatCount: number];

const toRun = (pitches: number[]): Note[] => pitches.map(pitch => [pitch, 1]);

/** A long tone, a scale and an arpeggio in F major. */
const WARM_UP: Note[] = [
  [53, 8],
  [null, 1],
  ...toRun([53, 55, 57, 58, 60, 62, 64]),
  [65, 5],
  [null, 1],
  ...toRun([65, 69, 72]),
  [77, 6],
  ...toRun([76, 74, 72, 70, 69, 67]),
  [65, 4],
  [null, 2],
  ...toRun([60, 57]),
  [53, 8],
];

export type Tone = {
  /** From 0, a pure tone, to 1, a buzzing one. */
  brightness: number;
  /** The peak amplitude, from 0 to 1. */
  gain: number;
  repeatCount: number;
};

/** One period. A clarinet's tone is mostly odd harmonics. */
const createWavetable = (brightness: number): number[] => {
  const weights = times(6, index => brightness ** index / (index + 1));
  return times(WAVETABLE_LENGTH, sampleIndex => {
    const phase = (2 * Math.PI * sampleIndex) / WAVETABLE_LENGTH;
    const partials = weights.map(
      (weight, index) => weight * Math.sin((2 * index + 1) * phase),
    );
    return sum(partials) / sum(weights);
  });
};

const synthesizeNote = (
  [pitch, beatCount]: Note,
  wavetable: number[],
  sampleRate: number,
): number[] => {
  const durationSec = beatCount * BEAT_SEC;
  const frequency = pitch === null ? 0 : 440 * 2 ** ((pitch - 69) / 12);
  // Higher notes are louder, and longer ones swell more.
  const level = ((pitch ?? 0) - 35) / 42;
  const swellDepth = beatCount / 10;

  return times(Math.round(durationSec * sampleRate), sampleIndex => {
    const timeSec = sampleIndex / sampleRate;
    const edge = Math.min(
      1,
      timeSec / ATTACK_SEC,
      (durationSec - timeSec) / RELEASE_SEC,
    );
    const swell =
      1 - swellDepth * (1 - Math.sin((Math.PI * timeSec) / durationSec));
    const tableIndex = Math.floor(timeSec * frequency * WAVETABLE_LENGTH);
    return level * edge * swell * wavetable[tableIndex % WAVETABLE_LENGTH];
  });
};

export const synthesizeMelody = (
  { brightness, gain, repeatCount }: Tone,
  sampleRate: number,
): Float32Array => {
  const wavetable = createWavetable(brightness).map(sample => sample * gain);
  const melody = WARM_UP.flatMap(note =>
    synthesizeNote(note, wavetable, sampleRate),
  );
  const samples = new Float32Array(melody.length * repeatCount);
  times(repeatCount, index => samples.set(melody, index * melody.length));
  return samples;
};
