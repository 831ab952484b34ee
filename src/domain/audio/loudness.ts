import clamp from 'lodash/clamp';
import mean from 'lodash/mean';

const SILENCE_DB = -120;

// Gating as in ITU-R BS.1770, so that rests do not lower the loudness.
const ABSOLUTE_GATE_DB = -70;
const RELATIVE_GATE_DB = -10;

/** Keeps a recording audible beside one that is nearly silent. */
const MAX_ATTENUATION_DB = 24;

const toPower = (decibels: number): number => 10 ** (decibels / 10);

export const toDecibels = (power: number): number =>
  clamp(10 * Math.log10(power), SILENCE_DB, 0);

/** Returns the mean square of `samples`, where full scale is 1. */
export const calculatePower = (samples: Float32Array): number =>
  samples.length === 0
    ? 0
    : samples.reduce((sum, sample) => sum + sample * sample, 0) /
      samples.length;

/** `powers` holds `calculatePower` of each buffer of a recording. */
export const calculateLoudnessDb = (powers: number[]): number => {
  const absoluteGate = toPower(ABSOLUTE_GATE_DB);
  const audiblePowers = powers.filter(power => power > absoluteGate);
  if (audiblePowers.length === 0) {
    return SILENCE_DB;
  }
  const relativeGate = mean(audiblePowers) * toPower(RELATIVE_GATE_DB);
  return toDecibels(mean(audiblePowers.filter(power => power > relativeGate)));
};

/** Returns the linear gain that lowers `loudnessDb` to `targetDb`, at most 1. */
export const calculateMatchingGain = (
  loudnessDb: number,
  targetDb: number,
): number => 10 ** (clamp(targetDb - loudnessDb, -MAX_ATTENUATION_DB, 0) / 20);
