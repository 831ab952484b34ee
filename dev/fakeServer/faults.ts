import { setTimeout } from 'node:timers/promises';

import type { RequestHandler } from 'express';
import { z } from 'zod';

import { HttpError } from './errors';

const CODE_BY_STATUS = {
  401: 'unauthorized',
  429: 'rate_limited',
  500: 'internal_error',
  503: 'service_unavailable',
} as const;

const faultSchema = z.strictObject({
  /** Without it, the request is handled normally after `delayMs`. */
  status: z.literal([401, 429, 500, 503]).optional(),
  delayMs: z.int().min(0).max(600_000).default(0),
  /** The `Retry-After` of status 429. */
  retryAfterSec: z.int().min(1).default(60),
  pathPrefix: z.string().startsWith('/').default('/'),
  method: z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']).optional(),
  /** The number of requests to affect. Without it, every matching one. */
  requestCount: z.int().min(1).optional(),
});

export type Fault = z.input<typeof faultSchema>;

export type FaultControls = {
  /** Replaces the current fault. WebSockets are not affected. */
  setFault: (fault: Fault) => void;
  clearFault: () => void;
};

export type FaultInjector = FaultControls & { injectFault: RequestHandler };

export const createFaultInjector = (): FaultInjector => {
  let fault = faultSchema.parse({});
  let remainingCount = 0;

  return {
    setFault: input => {
      fault = faultSchema.parse(input);
      remainingCount = fault.requestCount ?? Infinity;
    },
    clearFault: () => {
      remainingCount = 0;
    },
    injectFault: async (request, _response, next) => {
      const { status, delayMs, retryAfterSec, pathPrefix, method } = fault;
      const isAffected =
        remainingCount > 0 &&
        request.path.startsWith(pathPrefix) &&
        (!method || method === request.method);
      if (isAffected) {
        remainingCount -= 1;
        await setTimeout(delayMs, undefined, { ref: false });
        if (status) {
          throw new HttpError(
            CODE_BY_STATUS[status],
            'injected fault',
            status === 429 ? retryAfterSec : undefined,
          );
        }
      }
      next();
    },
  };
};
