import { HttpError } from './errors';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const trimRequiredText = (fieldName: string, value: string): string => {
  if (!value.trim()) {
    throw new HttpError('invalid_request', `${fieldName} must not be blank`);
  }
  return value.trim();
};

/** `history` is oldest first. Throws if it has no room for another entry. */
export const enforceRateLimit = (
  history: { createdAt: number }[],
  { limit, windowMs }: { limit: number; windowMs: number },
): void => {
  const oldestCounted = history.at(-limit);
  const waitMs = oldestCounted
    ? oldestCounted.createdAt + windowMs - Date.now()
    : 0;
  if (waitMs > 0) {
    throw new HttpError(
      'rate_limited',
      `the limit is ${limit} requests in ${windowMs / MINUTE_MS} minutes`,
      Math.ceil(waitMs / 1000),
    );
  }
};
