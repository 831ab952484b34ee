import { ApiError } from '@api/errors';
import { describeSendError } from '@components/community/describeSendError';

it('gives the first whole minute after the rate limit ends', () => {
  const error = new ApiError('rate_limited', '', { retryAfterSec: 601 });

  const message = describeSendError(error, Date.parse('2027-01-08T10:00:00Z'));

  expect(message).toContain('You can post again at 10:11');
});
