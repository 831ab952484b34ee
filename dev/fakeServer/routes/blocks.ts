import { Router } from 'express';

import { zUuid } from '@api/generated/zod.gen';

import { requireAccount } from '../authentication';
import { HttpError } from '../errors';
import { selectPage } from '../paging';
import type { Account, State } from '../state';

const findAuthor = (state: State, authorId: string): Account | undefined =>
  Array.from(state.accounts.values()).find(
    ({ profile }) => profile.id === authorId,
  );

export const createBlockRouter = (state: State): Router => {
  const router = Router();

  router.get('/blocks', (request, response) => {
    const { page, nextCursor } = selectPage(
      request,
      Array.from(requireAccount(state, request).blocks),
      ([, sequence]) => -sequence,
    );
    const authors = page.map(([{ profile }]) => ({
      id: profile.id,
      displayName: profile.displayName,
    }));
    response.json({ authors, nextCursor });
  });

  router.put('/blocks/:authorId', (request, response) => {
    const account = requireAccount(state, request);
    const authorId = zUuid.parse(request.params.authorId);
    const author = findAuthor(state, authorId);
    if (!author) {
      throw new HttpError('not_found', `author ${authorId} not found`);
    }
    if (author === account) {
      throw new HttpError('invalid_request', "authorId is the caller's id");
    }
    if (!account.blocks.has(author)) {
      account.blocks.set(author, ++state.lastSequence);
    }
    response.sendStatus(204);
  });

  router.delete('/blocks/:authorId', (request, response) => {
    const account = requireAccount(state, request);
    const author = findAuthor(state, zUuid.parse(request.params.authorId));
    if (author) {
      account.blocks.delete(author);
    }
    response.sendStatus(204);
  });

  return router;
};
