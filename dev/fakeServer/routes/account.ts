import { Router } from 'express';

import { zProfileUpdate } from '@api/generated/zod.gen';
import { DELETED_DISPLAY_NAME, isReservedDisplayName } from '@domain/community';

import { requireAccount } from '../authentication';
import { HttpError } from '../errors';
import { closeUnauthorizedSockets, publishEvent } from '../events';
import type { Account, State } from '../state';
import { trimRequiredText } from '../validation';

const deleteAccount = (state: State, account: Account): void => {
  state.accounts.delete(account.profile.email);
  state.accounts.forEach(({ blocks }) => blocks.delete(account));

  state.authSessions.forEach(authSession => {
    if (authSession.account === account) {
      state.authSessions.delete(authSession);
    }
  });
  closeUnauthorizedSockets(state);

  for (const post of state.posts) {
    post.reports.delete(account);
    if (post.author === account) {
      post.author = null;
      publishEvent(state, { type: 'thread_changed', threadId: post.threadId });
    }
  }
};

export const createAccountRouter = (state: State): Router => {
  const router = Router();

  router.get('/profile', (request, response) => {
    response.json(requireAccount(state, request).profile);
  });

  router.patch('/profile', (request, response) => {
    const { profile } = requireAccount(state, request);
    const { displayName } = zProfileUpdate.strict().parse(request.body);
    if (isReservedDisplayName(displayName.trim())) {
      throw new HttpError(
        'invalid_request',
        `displayName must not be "${DELETED_DISPLAY_NAME}"`,
      );
    }
    profile.displayName = trimRequiredText('displayName', displayName);
    response.json(profile);
  });

  router.delete('/account', (request, response) => {
    deleteAccount(state, requireAccount(state, request));
    response.sendStatus(204);
  });

  return router;
};
