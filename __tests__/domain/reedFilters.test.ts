import { matchesInstrument, searchReeds } from '@domain/reedFilters';
import { getInstrumentKey } from '@domain/rotation';

import { buildReedRecord } from '../support/records';

describe('searchReeds', () => {
  const reed = buildReedRecord({
    label: 'Box B #2',
    brand: 'Légère',
    cut: 'Signature',
    box: 'Spring',
  });
  const reeds = [buildReedRecord(), reed];

  it.each(['box b', 'B2', 'legere sig', 'SPRING'])(
    'finds a reed by "%s"',
    searchText => {
      expect(searchReeds(reeds, searchText)).toEqual([reed]);
    },
  );

  it.each(['%', '.*', '('])('treats "%s" as plain text', searchText => {
    expect(searchReeds(reeds, searchText)).toEqual([]);
  });
});

describe('matchesInstrument', () => {
  const bassReed = buildReedRecord({ instrumentId: 'bass' });

  it('includes an assigned reed in its instrument type', () => {
    expect(matchesInstrument(bassReed, 'clarinet')).toBe(true);
  });

  it('excludes an unassigned reed from one instrument', () => {
    expect(
      matchesInstrument(buildReedRecord(), getInstrumentKey(bassReed)),
    ).toBe(false);
  });
});
