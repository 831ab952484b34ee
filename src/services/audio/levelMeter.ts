import { Subject } from 'rxjs';

import { calculateLoudnessDb, calculatePower } from '@domain/audio/loudness';
import { buildWaveform, toMeterLevel } from '@domain/audio/waveform';
import type { Recording } from '@domain/records';
import type { Unsubscribe } from '@services/types';

const METER_LEVEL_COUNT = 56;

export type Measurements = Pick<
  Recording,
  'durationSec' | 'waveform' | 'loudnessDb'
>;

/** Measures a capture. Outside Redux, because it changes ten times a second. */
export type LevelMeter = {
  reset: () => void;
  addSamples: (samples: Float32Array, sampleRate: number) => void;
  subscribe: (listener: () => void) => Unsubscribe;
  /** The last `METER_LEVEL_COUNT` levels, oldest first. */
  getRecentLevels: () => number[];
  getElapsedSec: () => number;
  getMeasurements: () => Measurements;
};

const SILENT_LEVELS: number[] = Array(METER_LEVEL_COUNT).fill(0);

export const createLevelMeter = (): LevelMeter => {
  const changes = new Subject<void>();
  let powers: number[] = [];
  let recentLevels = SILENT_LEVELS;
  let elapsedSec = 0;

  return {
    reset: () => {
      powers = [];
      recentLevels = SILENT_LEVELS;
      elapsedSec = 0;
      changes.next();
    },
    addSamples: (samples, sampleRate) => {
      const power = calculatePower(samples);
      powers.push(power);
      recentLevels = [...recentLevels.slice(1), toMeterLevel(power)];
      elapsedSec += samples.length / sampleRate;
      changes.next();
    },
    subscribe: listener => {
      const subscription = changes.subscribe(listener);
      return () => subscription.unsubscribe();
    },
    getRecentLevels: () => recentLevels,
    getElapsedSec: () => elapsedSec,
    getMeasurements: () => ({
      durationSec: elapsedSec,
      waveform: buildWaveform(powers),
      loudnessDb: calculateLoudnessDb(powers),
    }),
  };
};
