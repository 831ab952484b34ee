import { randomUUID } from 'node:crypto';

import type { AuthSession } from '@api/generated/types.gen';

/** What tools and tests need from a running server, Go or fake. */
export type ServerHandle = {
  /** The API's address, without a trailing slash. */
  url: string;
  /** Waits for the login code sent to `email`. Returns each code only once. */
  takeLoginCode: (email: string) => Promise<string>;
  /** The account of `email` must exist. */
  grantModerator: (email: string) => Promise<void>;
};

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A `body` is sent as JSON, unless it is a `Blob`. */
export type ApiClient = {
  /** Resolves to the response, whatever its status. */
  sendRequest: (
    method: Method,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ) => Promise<Response>;
  /** Resolves to the parsed response body. Rejects unless the status is 2xx. */
  requestJson: <Result = void>(
    method: Method,
    path: string,
    body?: unknown,
  ) => Promise<Result>;
};

export type SignedInClient = ApiClient & AuthSession;

export type AccountOptions = {
  email?: string;
  displayName?: string;
  isModerator?: boolean;
};

export const createUniqueEmail = (): string =>
  `player-${randomUUID().slice(-12)}@example.com`;

export const createApiClient = (url: string, token?: string): ApiClient => {
  const sendRequest: ApiClient['sendRequest'] = (method, path, body, headers) =>
    fetch(url + path, {
      method,
      headers: {
        'Content-Type': body instanceof Blob ? body.type : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body instanceof Blob ? body : JSON.stringify(body),
    });

  const requestJson: ApiClient['requestJson'] = async (method, path, body) => {
    const response = await sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  };

  return { sendRequest, requestJson };
};

/** Signs in through the API, as a new account unless `email` is given. */
export const createSignedInClient = async (
  server: ServerHandle,
  {
    email = createUniqueEmail(),
    displayName,
    isModerator,
  }: AccountOptions = {},
): Promise<SignedInClient> => {
  const anonymousClient = createApiClient(server.url);
  await anonymousClient.requestJson('POST', '/auth/request', { email });
  const authSession = await anonymousClient.requestJson<AuthSession>(
    'POST',
    '/auth/verify',
    { email, code: await server.takeLoginCode(email) },
  );

  const client = createApiClient(server.url, authSession.token);
  if (displayName) {
    await client.requestJson('PATCH', '/profile', { displayName });
  }
  if (isModerator) {
    await server.grantModerator(email);
  }
  return {
    ...client,
    ...authSession,
    profile: await client.requestJson('GET', '/profile'),
  };
};
