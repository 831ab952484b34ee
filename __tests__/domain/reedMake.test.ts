import {
  getLifespanKey,
  getMakeKey,
  normalizeStrength,
} from '@domain/reedMake';

import { buildReedRecord } from '../support/records';

const reed = buildReedRecord({
  brand: "D'Addario",
  cut: 'Reserve Classic',
  strength: '3.5',
});

describe('normalizeStrength', () => {
  it.each([
    ['3,5', '3.5'],
    ['3 ½', '3.5'],
    ['3 1/2', '3.5'],
    ['3.50', '3.5'],
    ['3.0', '3'],
    ['2¾', '2.75'],
    ['3½+', '3.5+'],
    ['3M', '3m'],
    ['Medium Soft', 'mediumsoft'],
  ])('converts %s to %s', (strength, expected) => {
    expect(normalizeStrength(strength)).toBe(expected);
  });
});

describe('getMakeKey', () => {
  it.each([
    { brand: 'd’addario' },
    { cut: ' RESERVE  classic' },
    { strength: '3 ½' },
  ])('is the same with %j', changes => {
    expect(getMakeKey({ ...reed, ...changes })).toBe(getMakeKey(reed));
  });

  it.each([
    { instrument: 'alto_sax' as const },
    { instrumentId: 'bass' },
    { brand: '' },
    { cut: 'Reserve' },
    { strength: '3.5+' },
  ])('differs with %j', changes => {
    expect(getMakeKey({ ...reed, ...changes })).not.toBe(getMakeKey(reed));
  });
});

describe('getLifespanKey', () => {
  it('ignores strength', () => {
    expect(getLifespanKey({ ...reed, strength: '4' })).toBe(
      getLifespanKey(reed),
    );
  });
});
