import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';

import type { ErrorCode } from '@api/generated/types.gen';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 401,
  unauthorized: 401,
  forbidden: 403,
  display_name_required: 403,
  not_found: 404,
  method_not_allowed: 405,
  unknown_checkpoint: 409,
  id_conflict: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSec: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSec?: number) {
    super(message);
    this.code = code;
    this.retryAfterSec = retryAfterSec;
  }
}

export const describeIssues = (error: ZodError): string =>
  error.issues
    .map(({ path, message }) => [...path, message].join(': '))
    .join('; ');

/** Express's body parsers set `status`, and `limit` in bytes. */
type RequestError = Error & { status?: number; limit?: number };

const toHttpError = (error: RequestError): HttpError => {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof ZodError) {
    return new HttpError('invalid_request', describeIssues(error));
  }
  if (error.status === 413) {
    const message = `request body exceeds ${error.limit} bytes`;
    return new HttpError('payload_too_large', message);
  }
  if (error.status && error.status < 500) {
    return new HttpError('invalid_request', error.message);
  }
  console.error(error);
  return new HttpError('internal_error', 'internal error');
};

export const sendError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { code, message, retryAfterSec } = toHttpError(error);
  if (retryAfterSec) {
    response.set('Retry-After', String(retryAfterSec));
  }
  response.status(STATUS_BY_CODE[code]).json({ code, message });
};
