import { randomInt, randomUUID } from 'node:crypto';

import { Router } from 'express';
import { z } from 'zod';

import type { AuthSession } from '@api/generated/types.gen';
import {
  zLoginCodeRequest,
  zLoginCodeVerification,
  zRefreshRequest,
} from '@api/generated/zod.gen';

import { requireAuthSession } from '../authentication';
import { HttpError } from '../errors';
import { closeUnauthorizedSockets } from '../events';
import type { Account, State, StoredAuthSession } from '../state';
import { enforceRateLimit, HOUR_MS, MINUTE_MS } from '../validation';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;
const TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const normalizeEmail = (email: string): string =>
  z.email().parse(email.trim().toLowerCase());

const consumeLoginCode = (state: State, email: string, code: string): void => {
  const loginCode = state.loginCodes.findLast(entry => entry.email === email);
  if (
    !loginCode?.remainingAttempts ||
    Date.now() >= loginCode.createdAt + CODE_LIFETIME_MS
  ) {
    throw new HttpError('invalid_code', 'code is expired, used or unknown');
  }
  if (loginCode.code !== code.replace(/\s/g, '')) {
    loginCode.remainingAttempts -= 1;
    throw new HttpError('invalid_code', 'code is wrong');
  }
  loginCode.remainingAttempts = 0;
};

const createAccount = (email: string): Account => ({
  profile: { id: randomUUID(), email, displayName: '', isModerator: false },
  records: new Map(),
  revision: 0,
  checkpoints: [],
  media: new Map(),
  blocks: new Map(),
});

const issueTokens = (
  state: State,
  authSession: StoredAuthSession,
): AuthSession => {
  const token = randomUUID();
  const expiresAt = Date.now() + TOKEN_LIFETIME_MS;
  state.accessTokens.set(token, { authSession, expiresAt });
  const { refresh, account } = authSession;
  return { token, refresh, profile: account.profile };
};

export const createAuthRouter = (
  state: State,
  sendLoginCode: (email: string, code: string) => void,
): Router => {
  const router = Router();

  router.post('/auth/request', (request, response) => {
    const body = zLoginCodeRequest.strict().parse(request.body);
    const email = normalizeEmail(body.email);
    const history = state.loginCodes.filter(entry => entry.email === email);
    enforceRateLimit(history, { limit: 10, windowMs: 24 * HOUR_MS });
    enforceRateLimit(history, { limit: 5, windowMs: HOUR_MS });

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    state.loginCodes.push({
      email,
      code,
      createdAt: Date.now(),
      remainingAttempts: MAX_CODE_ATTEMPTS,
    });
    sendLoginCode(email, code);
    response.sendStatus(204);
  });

  router.post('/auth/verify', (request, response) => {
    const body = zLoginCodeVerification.strict().parse(request.body);
    const email = normalizeEmail(body.email);
    consumeLoginCode(state, email, body.code);

    const account = state.accounts.get(email) ?? createAccount(email);
    const authSession = {
      account,
      refresh: randomUUID(),
      previousRefresh: null,
    };
    state.accounts.set(email, account);
    state.authSessions.add(authSession);
    response.json(issueTokens(state, authSession));
  });

  router.post('/auth/refresh', (request, response) => {
    const { refresh } = zRefreshRequest.strict().parse(request.body);
    const authSession = Array.from(state.authSessions).find(
      entry => entry.refresh === refresh || entry.previousRefresh === refresh,
    );
    if (!authSession) {
      throw new HttpError('unauthorized', 'refresh token is invalid');
    }
    if (authSession.refresh === refresh) {
      authSession.previousRefresh = refresh;
      authSession.refresh = randomUUID();
    }
    response.json(issueTokens(state, authSession));
  });

  router.post('/auth/logout', (request, response) => {
    state.authSessions.delete(requireAuthSession(state, request));
    closeUnauthorizedSockets(state);
    response.sendStatus(204);
  });

  return router;
};
