import { ratingCell } from '@domain/csv/cells/cellTypes';
import { instrumentTypeCell } from '@domain/csv/cells/choiceCells';

const context = {
  header: 'Rating',
  dateOrder: 'dayFirst',
  clockUnit: 'hours',
} as const;

it.each(['4', '4.0', '4,0', '4/5', '4 stars', '★★★★☆', '⭐️⭐️⭐️⭐️', '****'])(
  'reads the rating %s as 4',
  text => {
    expect(ratingCell.parse(text, context)).toBe(4);
  },
);

it.each(['0', '6', '3.5', '4/10', 'good'])('refuses the rating %s', text => {
  expect(ratingCell.parse(text, context)).toBeNull();
});

it.each([
  ['Bb Clarinet', 'clarinet'],
  ['Alto clarinet', 'clarinet'],
  ['ALTO SAXOPHONE', 'alto_sax'],
  ['Bari', 'baritone_sax'],
  ['Contrabassoon', 'bassoon'],
  ['Cor anglais', 'other'],
  ['Sax', null],
])('reads the instrument %s as %s', (text, expected) => {
  expect(instrumentTypeCell.parse(text)).toBe(expected);
});
