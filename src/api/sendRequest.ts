import attempt from 'lodash/attempt';
import { z } from 'zod';

import { sanitizeText } from '@domain/text';

import { ApiError, createResponseError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiRequest<T> = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: object;
  /** `z.void()` for a response without a body. */
  responseSchema: z.ZodType<T>;
  token?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
};

export type RequestSender = <T>(request: ApiRequest<T>) => Promise<T>;

const buildUrl = (
  apiUrl: string,
  { path, query = {} }: ApiRequest<unknown>,
): string => {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      // React Native's URLSearchParams throws on an unpaired surrogate.
      parameters.append(name, sanitizeText(String(value)));
    }
  }
  const queryString = parameters.toString();
  return queryString ? `${apiUrl}${path}?${queryString}` : apiUrl + path;
};

/** `timeoutMs` covers the response body too. */
const fetchText = async (
  url: string,
  request: ApiRequest<unknown>,
): Promise<{ response: Response; text: string }> => {
  const { method, path, body, token, signal } = request;
  const { timeoutMs = DEFAULT_TIMEOUT_MS } = request;

  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }

  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return { response, text: await response.text() };
  } catch (error) {
    if (signal?.aborted) {
      throw new ApiError('aborted', `${method} ${path} was aborted`);
    }
    throw controller.signal.aborted
      ? new ApiError('timeout', `${method} ${path} exceeded ${timeoutMs} ms`)
      : new ApiError('network_error', `${method} ${path} failed: ${error}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
};

/** Resolves to the validated response body, or rejects with an `ApiError`. */
export const sendRequest = async <T>(
  apiUrl: string,
  request: ApiRequest<T>,
): Promise<T> => {
  const { response, text } = await fetchText(
    buildUrl(apiUrl, request),
    request,
  );
  const { status } = response;
  if (!response.ok) {
    const retryAfterSec = Number(response.headers.get('Retry-After'));
    throw createResponseError(status, text, retryAfterSec || undefined);
  }

  const result = request.responseSchema.safeParse(
    text ? attempt(JSON.parse, text) : undefined,
  );
  if (!result.success) {
    throw new ApiError(
      'invalid_response',
      `${request.method} ${request.path}: ${z.prettifyError(result.error)}`,
      { status },
    );
  }
  return result.data;
};
