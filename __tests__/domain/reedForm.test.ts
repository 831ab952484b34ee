import { buildBatchLabels, suggestNextLabel } from '@domain/reedBatch';
import {
  createReedFormSchema,
  toReedFields,
  toReedFormValues,
  type ReedFormValues,
} from '@domain/reedForm';

import { buildReedRecord } from '../support/records';

const buildValues = (overrides: Partial<ReedFormValues>) => ({
  ...toReedFormValues(buildReedRecord()),
  ...overrides,
});

const getInvalidFields = (overrides: Partial<ReedFormValues>) =>
  createReedFormSchema([])
    .safeParse(buildValues(overrides))
    .error?.issues.map(issue => issue.path[0]) ?? [];

describe('createReedFormSchema', () => {
  it.each([
    ['a blank label', { label: '  ' }, 'label'],
    ['a 31-character label', { label: 'x'.repeat(31) }, 'label'],
    ['a 101-character brand', { brand: 'x'.repeat(101) }, 'brand'],
    ['notes of 10,001 characters', { notes: 'x'.repeat(10_001) }, 'notes'],
    ['a batch without a name', { mode: 'batch', batchName: ' ' }, 'batchName'],
    [
      'a batch of 1',
      { mode: 'batch', batchName: 'B', batchSize: 1 },
      'batchSize',
    ],
    [
      'a batch of 21',
      { mode: 'batch', batchName: 'B', batchSize: 21 },
      'batchSize',
    ],
    [
      'a batch whose tenth label has 31 characters',
      { mode: 'batch', batchName: 'x'.repeat(27) },
      'batchName',
    ],
  ] as const)('rejects %s', (_name, overrides, expected) => {
    expect(getInvalidFields(overrides)).toEqual([expected]);
  });

  it('accepts a label of 30 emoji', () => {
    expect(getInvalidFields({ label: '🎷'.repeat(30) })).toEqual([]);
  });

  it('ignores the hidden label of a batch', () => {
    expect(
      getInvalidFields({ mode: 'batch', batchName: 'B', label: '' }),
    ).toEqual([]);
  });
});

describe('toReedFields', () => {
  it('gives each reed of a batch its number, and the batch name as its box', () => {
    const values = buildValues({
      mode: 'batch',
      batchName: 'Box B',
      batchSize: 2,
    });

    expect(toReedFields(values, [])).toMatchObject([
      { label: 'Box B #1', box: 'Box B' },
      { label: 'Box B #2', box: 'Box B' },
    ]);
  });
});

describe('buildBatchLabels', () => {
  it('continues after the highest number with the same name', () => {
    expect(
      buildBatchLabels('Box B', 2, ['box b #10', 'Box B #2', 'Box C #15']),
    ).toEqual(['Box B #11', 'Box B #12']);
  });
});

describe('suggestNextLabel', () => {
  it('skips numbers that are in use', () => {
    expect(suggestNextLabel('Box B #1', ['Box B #3'])).toBe('Box B #4');
  });

  it('suggests nothing after an unnumbered label', () => {
    expect(suggestNextLabel('Red thread', [])).toBe('');
  });
});
