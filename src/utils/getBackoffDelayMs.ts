import random from 'lodash/random';

type Backoff = { initialMs: number; maxMs: number };

/**
 * Doubles with each failure, up to `maxMs`. It is randomly shortened by up to
 * half, so that devices do not all retry at once after an outage.
 */
export const getBackoffDelayMs = (
  failureCount: number,
  { initialMs, maxMs }: Backoff,
): number => {
  const delayMs = Math.min(initialMs * 2 ** (failureCount - 1), maxMs);
  return random(delayMs / 2, delayMs);
};
