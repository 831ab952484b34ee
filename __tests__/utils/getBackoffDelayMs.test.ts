import { getBackoffDelayMs } from '@utils/getBackoffDelayMs';

describe('getBackoffDelayMs', () => {
  it.each([
    [1, 1000],
    [3, 4000],
    [5000, 60_000],
  ])(
    'after %d failures is between half and all of %d ms',
    (failureCount, limitMs) => {
      const delayMs = getBackoffDelayMs(failureCount, {
        initialMs: 1000,
        maxMs: 60_000,
      });

      expect(delayMs).toBeGreaterThanOrEqual(limitMs / 2);
      expect(delayMs).toBeLessThanOrEqual(limitMs);
    },
  );
});
