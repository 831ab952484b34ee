import {
  applyReedChanges,
  retireReed,
  unretireReed,
} from '@domain/reedLifecycle';

import {
  buildHydratedReed,
  buildReedRecord,
  buildRoutine,
} from '../support/records';

const routine = buildRoutine();

describe('unretireReed', () => {
  it('makes a reed that retired during its break-in active', () => {
    const retiredReed = retireReed(
      buildReedRecord({ routineId: routine.id }),
      '2027-01-08',
      'chipped',
    );

    expect(
      buildHydratedReed(unretireReed(retiredReed), { routine }),
    ).toMatchObject({ status: 'active', retireReason: null });
  });
});

describe('applyReedChanges', () => {
  const record = buildReedRecord({
    routineId: routine.id,
    isBreakInSkipped: true,
  });

  it('restarts a skipped break-in when the routine changes', () => {
    expect(
      applyReedChanges(record, { routineId: 'other' }).isBreakInSkipped,
    ).toBe(false);
  });

  it('keeps a break-in skipped when another field changes', () => {
    expect(applyReedChanges(record, { notes: 'Bright' }).isBreakInSkipped).toBe(
      true,
    );
  });
});
