import { randomUUID } from 'node:crypto';

import { zBlockedAuthorPage } from '@api/generated/zod.gen';

import type { SignedInClient } from '../../../dev/apiClient';

import {
  createReply,
  createSearchTerm,
  createThread,
  getIds,
  listPosts,
  searchThreads,
} from './support/community';
import { describeContract } from './support/describeContract';
import { parseError, parseResponse } from './support/responses';

describeContract('blocks', ({ createClient, signInAuthor }) => {
  let reader: SignedInClient;
  let author: SignedInClient;
  beforeEach(async () => {
    [reader, author] = await Promise.all([
      signInAuthor('Marta'),
      signInAuthor('Theo'),
    ]);
  });

  const blockAuthor = (authorId: string) =>
    reader.sendRequest('PUT', `/blocks/${authorId}`);

  const listBlockedAuthors = async () => {
    const response = await reader.sendRequest('GET', '/blocks');
    return (await parseResponse(response, zBlockedAuthorPage)).authors;
  };

  it("omits a blocked author's thread for the caller only", async () => {
    const { id, body } = await createThread(author, {
      body: createSearchTerm(),
    });

    await blockAuthor(author.profile.id);

    expect(await searchThreads(reader, body)).toEqual([]);
    expect(getIds(await searchThreads(createClient(), body))).toEqual([id]);
  });

  it("omits a blocked author's replies", async () => {
    const firstPost = await createThread(reader);
    await createReply(author, firstPost.id);

    await blockAuthor(author.profile.id);

    expect(await listPosts(reader, firstPost.id)).toMatchObject({
      posts: [firstPost],
      thread: { replyCount: 0 },
    });
  });

  it('lists blocked authors, latest first', async () => {
    const laterAuthor = await signInAuthor('Priya');
    await blockAuthor(author.profile.id);
    await blockAuthor(laterAuthor.profile.id);

    expect(await listBlockedAuthors()).toEqual([
      { id: laterAuthor.profile.id, displayName: 'Priya' },
      { id: author.profile.id, displayName: 'Theo' },
    ]);
  });

  it('accepts a repeated block', async () => {
    await blockAuthor(author.profile.id);

    expect((await blockAuthor(author.profile.id)).status).toBe(204);
  });

  it("shows an unblocked author's posts again", async () => {
    const firstPost = await createThread(author);
    await blockAuthor(author.profile.id);

    await reader.requestJson('DELETE', `/blocks/${author.profile.id}`);

    expect((await listPosts(reader, firstPost.id)).posts).toEqual([firstPost]);
  });

  it('removes the block of a deleted account', async () => {
    await blockAuthor(author.profile.id);

    await author.requestJson('DELETE', '/account');

    expect(await listBlockedAuthors()).toEqual([]);
  });

  it("refuses the caller's own id", async () => {
    expect(await parseError(await blockAuthor(reader.profile.id))).toBe(
      '400 invalid_request',
    );
  });

  it('refuses an unknown author', async () => {
    expect(await parseError(await blockAuthor(randomUUID()))).toBe(
      '404 not_found',
    );
  });
});
