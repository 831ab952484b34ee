import type { Request } from 'express';

import { HttpError } from './errors';
import type { AccessToken, Account, State, StoredAuthSession } from './state';

export const isTokenValid = (state: State, token: AccessToken): boolean =>
  token.expiresAt > Date.now() && state.authSessions.has(token.authSession);

export const requireAuthSession = (
  state: State,
  request: Request,
): StoredAuthSession => {
  const [, bearerToken] = request.get('Authorization')?.split('Bearer ') ?? [];
  const token = state.accessTokens.get(bearerToken);
  if (!token || !isTokenValid(state, token)) {
    throw new HttpError('unauthorized', 'access token is missing or invalid');
  }
  return token.authSession;
};

export const requireAccount = (state: State, request: Request): Account =>
  requireAuthSession(state, request).account;

/** Null without a token. An invalid token is still refused. */
export const getOptionalAccount = (
  state: State,
  request: Request,
): Account | null =>
  request.get('Authorization') ? requireAccount(state, request) : null;

export const requireModerator = (state: State, request: Request): void => {
  if (!requireAccount(state, request).profile.isModerator) {
    throw new HttpError('forbidden', 'account is not a moderator');
  }
};
