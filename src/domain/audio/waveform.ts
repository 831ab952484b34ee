import clamp from 'lodash/clamp';
import mean from 'lodash/mean';
import times from 'lodash/times';

import { toDecibels } from './loudness';

const MAX_WAVEFORM_LENGTH = 128;
export const MAX_LEVEL = 100;

const METER_FLOOR_DB = -60;

/** Stretches or averages `values` to exactly `length` evenly spaced values. */
export const resampleValues = (values: number[], length: number): number[] =>
  times(length, index => {
    const startIndex = Math.floor((index * values.length) / length);
    const endIndex = Math.floor(((index + 1) * values.length) / length);
    return endIndex > startIndex
      ? mean(values.slice(startIndex, endIndex))
      : (values[startIndex] ?? 0);
  });

/** Returns amplitudes relative to the loudest, from the buffers' `powers`. */
export const buildWaveform = (powers: number[]): number[] => {
  const length = Math.min(powers.length, MAX_WAVEFORM_LENGTH);
  const amplitudes = resampleValues(powers, length).map(Math.sqrt);
  const peak = Math.max(...amplitudes);
  return amplitudes.map(amplitude =>
    peak > 0 ? Math.round((amplitude / peak) * MAX_LEVEL) : 0,
  );
};

/** Drops the levels of the audio that was measured but did not reach the file. */
export const trimWaveform = (
  waveform: number[],
  { measuredSec, savedSec }: { measuredSec: number; savedSec: number },
): number[] =>
  savedSec < measuredSec
    ? waveform.slice(0, Math.ceil((waveform.length * savedSec) / measuredSec))
    : waveform;

/** Maps `power` to a level on a decibel scale, so that quiet playing shows. */
export const toMeterLevel = (power: number): number =>
  clamp(1 - toDecibels(power) / METER_FLOOR_DB, 0, 1) * MAX_LEVEL;
