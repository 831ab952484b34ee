import fc from 'fast-check';

import { zRecording } from '@api/generated/zod.gen';
import {
  buildWaveform,
  resampleValues,
  toMeterLevel,
  trimWaveform,
} from '@domain/audio/waveform';

test('a waveform holds amplitudes relative to the loudest', () => {
  expect(buildWaveform([0, 0.01, 0.04])).toEqual([0, 50, 100]);
});

test('every waveform is one that the server accepts', () => {
  const power = fc.double({ min: 0, max: 4, noNaN: true });
  fc.assert(
    fc.property(fc.array(power, { maxLength: 500, size: 'max' }), powers => {
      const waveform = buildWaveform(powers);

      expect(zRecording.shape.waveform.parse(waveform)).toEqual(waveform);
    }),
  );
});

test.each([
  { values: [10, 30, 50, 70], length: 2, expected: [20, 60] },
  { values: [10, 30], length: 4, expected: [10, 10, 30, 30] },
  { values: [], length: 2, expected: [0, 0] },
])('$values resamples to $expected', ({ values, length, expected }) => {
  expect(resampleValues(values, length)).toEqual(expected);
});

test('trimming keeps the share of the waveform that was saved', () => {
  const durations = { measuredSec: 400, savedSec: 300 };

  expect(trimWaveform([1, 2, 3, 4], durations)).toEqual([1, 2, 3]);
});

test.each([
  { power: 0, expected: 0 },
  { power: 0.001, expected: 50 },
  { power: 2, expected: 100 },
])('the meter shows power $power as $expected', ({ power, expected }) => {
  expect(toMeterLevel(power)).toBeCloseTo(expected);
});
