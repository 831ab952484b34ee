import { selectTableLayout } from '@screens/Compare/tableLayout';

it.each([
  { count: 4, length: 8, width: 390, fontScale: 1, expected: 'columns' },
  { count: 3, length: 8, width: 320, fontScale: 1, expected: 'columns' },
  { count: 4, length: 2, width: 320, fontScale: 1, expected: 'rows' },
  { count: 3, length: 30, width: 390, fontScale: 1, expected: 'rows' },
  { count: 2, length: 8, width: 390, fontScale: 2, expected: 'rows' },
])(
  'uses $expected for $count labels of $length characters at $width dp and font scale $fontScale',
  ({ count, length, expected, ...dimensions }) => {
    const labels = Array(count).fill('a'.repeat(length));

    expect(selectTableLayout(labels, dimensions)).toBe(expected);
  },
);
