import { hasErrorCode } from '@api/errors';
import { MAX_POSTS_PER_HOUR } from '@domain/community';
import type { Timestamp } from '@domain/records';
import { formatTime } from '@utils/formatDate';

const MINUTE_MS = 60_000;

export const describeSendError = (error: unknown, now: Timestamp): string => {
  if (hasErrorCode(error, 'rate_limited')) {
    const retryAt = now + (error.retryAfterSec ?? 0) * 1000;
    // Rounded up, so that posting at the stated minute succeeds.
    const time = formatTime(Math.ceil(retryAt / MINUTE_MS) * MINUTE_MS);
    return `You’ve reached the limit of ${MAX_POSTS_PER_HOUR} posts an hour. You can post again at ${time}. Your draft is saved.`;
  }
  if (hasErrorCode(error, 'id_conflict')) {
    return 'This was posted earlier, and has since been removed.';
  }
  if (hasErrorCode(error, 'not_found')) {
    return 'This thread has been removed, so it can’t take replies.';
  }
  return 'Couldn’t post that. Your draft is saved, so please try again.';
};
