import {
  compareLabels,
  createIntegerSchema,
  createTextSchema,
  parseDecimal,
} from '@domain/text';

describe('compareLabels', () => {
  it('sorts numbers by value', () => {
    expect(['A #10', 'a #2', 'A #1'].sort(compareLabels)).toEqual([
      'A #1',
      'a #2',
      'A #10',
    ]);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema(3);

  it('counts an emoji as one character', () => {
    expect(schema.parse('🎷🎷🎷')).toBe('🎷🎷🎷');
  });

  it('names the limit when the text is too long', () => {
    expect(() => schema.parse('abcd')).toThrow('Use 3 characters or fewer.');
  });

  it('trims before it counts', () => {
    expect(schema.parse('  abc ')).toBe('abc');
  });

  it.each([
    ['U+0000', 'a\u0000b'],
    ['an unpaired surrogate', 'a\ud83cb'],
  ])('removes %s', (_description, text) => {
    expect(schema.parse(text)).toBe('ab');
  });
});

describe('parseDecimal', () => {
  it.each([
    ['3.5', 3.5],
    ['3,5', 3.5],
    [' 12 ', 12],
    ['', NaN],
    ['1e3', NaN],
    ['-1', NaN],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['1,000', '1.000'])('refuses the ambiguous "%s"', text => {
    expect(parseDecimal(text)).toBeNaN();
  });
});

describe('createIntegerSchema', () => {
  const schema = createIntegerSchema(1, 240);

  it.each(['1', '240'])('accepts "%s"', text => {
    expect(schema.parse(text)).toBe(Number(text));
  });

  it.each(['', '0', '241', '2.5', 'five'])('names the range for "%s"', text => {
    expect(() => schema.parse(text)).toThrow(
      'Enter a whole number from 1 to 240.',
    );
  });
});
