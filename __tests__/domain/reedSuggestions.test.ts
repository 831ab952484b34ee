import { suggestMakeValues } from '@domain/reedSuggestions';

import { buildReedRecord } from '../support/records';

const blankDraft = buildReedRecord();

describe('suggestMakeValues', () => {
  it('puts earlier entries before common makes', () => {
    const actual = suggestMakeValues('brand', blankDraft, [
      buildReedRecord({ brand: 'Steuer' }),
    ]);

    expect(actual.slice(0, 2)).toEqual(['Steuer', 'Vandoren']);
  });

  it('ignores entries for another instrument', () => {
    const oboeReed = buildReedRecord({ instrument: 'oboe', brand: 'Howarth' });

    expect(suggestMakeValues('brand', blankDraft, [oboeReed])).not.toContain(
      'Howarth',
    );
  });

  it('completes typed text without its accents', () => {
    expect(
      suggestMakeValues('brand', buildReedRecord({ brand: 'lege' }), []),
    ).toEqual(['Légère']);
  });

  it('offers only the cuts of the chosen brand', () => {
    const earlierReed = buildReedRecord({ brand: 'Vandoren', cut: 'V12' });

    expect(
      suggestMakeValues('cut', buildReedRecord({ brand: 'gonzalez' }), [
        earlierReed,
      ]),
    ).toEqual(['FOF', 'GD']);
  });

  it('offers a strength once, as the player wrote it', () => {
    const earlierReed = buildReedRecord({ strength: '3 ½' });

    expect(
      suggestMakeValues('strength', buildReedRecord({ strength: '3' }), [
        earlierReed,
      ]),
    ).toEqual(['3 ½', '3']);
  });
});
