import attempt from 'lodash/attempt';

import type { ErrorCode } from './generated/types.gen';
import { zApiError } from './generated/zod.gen';

/** The server's codes, and those of a request that got no usable response. */
export type ApiErrorCode =
  ErrorCode | 'network_error' | 'timeout' | 'aborted' | 'invalid_response';

type ApiErrorDetails = { status?: number; retryAfterSec?: number };

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, if a response arrived. */
  readonly status?: number;
  readonly retryAfterSec?: number;

  constructor(
    code: ApiErrorCode,
    message: string,
    { status, retryAfterSec }: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSec = retryAfterSec;
  }
}

export const hasErrorCode = (
  error: unknown,
  code: ApiErrorCode,
): error is ApiError => error instanceof ApiError && error.code === code;

/** A `body` outside the contract, such as a proxy's page, is `invalid_response`. */
export const createResponseError = (
  status: number,
  body: string = '',
  retryAfterSec?: number,
): ApiError => {
  const { data } = zApiError.safeParse(attempt(JSON.parse, body));
  return new ApiError(
    data?.code ?? 'invalid_response',
    data?.message ?? `Response has status ${status} and no error body`,
    { status, retryAfterSec },
  );
};
