import fc from 'fast-check';

import { endSession, isSessionStale, suggestEndTime } from '@domain/session';

import { buildSession } from '../support/records';

const HOUR_MS = 3_600_000;

describe('endSession', () => {
  it('never gives a negative duration', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (startedAt, now) => {
        const { durationSec } = endSession(buildSession({ startedAt }), now);
        expect(durationSec).toBeGreaterThanOrEqual(0);
      }),
    );
  });
});

describe('isSessionStale', () => {
  it('is false at exactly six hours', () => {
    expect(isSessionStale(0, 6 * HOUR_MS)).toBe(false);
  });

  it('is true a second later', () => {
    expect(isSessionStale(0, 6 * HOUR_MS + 1000)).toBe(true);
  });
});

describe('suggestEndTime', () => {
  it('suggests the target of a break-in step', () => {
    const session = buildSession({ startedAt: 0, targetDurationSec: 300 });

    expect(suggestEndTime(session)).toBe(300_000);
  });

  it('suggests an hour for any other session', () => {
    expect(suggestEndTime(buildSession({ startedAt: 0 }))).toBe(HOUR_MS);
  });
});
