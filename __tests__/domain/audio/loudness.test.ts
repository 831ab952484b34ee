import fc from 'fast-check';

import {
  calculateLoudnessDb,
  calculateMatchingGain,
  calculatePower,
} from '@domain/audio/loudness';

test('a full-scale sine wave measures -3 dB', () => {
  const sine = Float32Array.from({ length: 100 }, (_, index) =>
    Math.sin((2 * Math.PI * index) / 100),
  );

  expect(calculateLoudnessDb([calculatePower(sine)])).toBeCloseTo(-3.01);
});

test('rests do not lower the loudness', () => {
  const playing = Array(10).fill(0.01);
  const roomNoise = Array(90).fill(0.00001);

  expect(calculateLoudnessDb([...playing, ...roomNoise])).toBeCloseTo(-20);
});

test('the loudness stays within the range that the server accepts', () => {
  fc.assert(
    fc.property(
      fc.array(fc.double({ min: 0, max: 4, noNaN: true })),
      powers => {
        const loudnessDb = calculateLoudnessDb(powers);

        expect(loudnessDb).toBeGreaterThanOrEqual(-120);
        expect(loudnessDb).toBeLessThanOrEqual(0);
      },
    ),
  );
});

test('a recording 6 dB above the target plays at half the amplitude', () => {
  expect(calculateMatchingGain(-14, -20)).toBeCloseTo(0.5);
});

test('a recording below the target is not amplified', () => {
  expect(calculateMatchingGain(-30, -20)).toBe(1);
});

test('a recording stays audible beside a silent one', () => {
  expect(calculateMatchingGain(-20, -120)).toBeCloseTo(0.063);
});
