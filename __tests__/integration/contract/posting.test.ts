import { randomUUID } from 'node:crypto';

import type { SignedInClient } from '../../../dev/apiClient';

import {
  buildReply,
  buildThread,
  createReply,
  createThread,
  listPosts,
} from './support/community';
import { describeContract } from './support/describeContract';
import { parseError } from './support/responses';

describeContract('posting', ({ signIn, signInAuthor }) => {
  let author: SignedInClient;
  beforeEach(async () => {
    author = await signInAuthor('Marta');
  });

  const createTenPosts = async () => {
    const firstPost = await createThread(author);
    for (let count = 0; count < 9; count++) {
      await createReply(author, firstPost.id);
    }
    return firstPost;
  };

  it('creates a thread with trimmed plain text', async () => {
    const id = randomUUID();

    const post = await createThread(author, {
      id,
      title: ' Cane & cut ',
      body: '<b>3.5</b>\n',
    });

    expect(post).toEqual({
      id,
      threadId: id,
      authorId: author.profile.id,
      authorDisplay: 'Marta',
      title: 'Cane & cut',
      body: '<b>3.5</b>',
      createdAt: expect.any(String),
      hidden: false,
    });
  });

  it('creates a reply without a title', async () => {
    const { threadId } = await createThread(author);

    const reply = await createReply(author, threadId, { body: 'Agreed.' });

    expect(reply).toMatchObject({ threadId, title: null, body: 'Agreed.' });
  });

  it('counts lengths in code points', async () => {
    const content = { title: '🎷'.repeat(120), body: '🎷'.repeat(4000) };

    expect(await createThread(author, content)).toMatchObject(content);
  });

  it.each([
    ['a blank title', { title: ' ' }],
    ['a blank body', { body: '\n' }],
    ['a title over 120 characters', { title: 'a'.repeat(121) }],
    ['a body over 4,000 characters', { body: 'a'.repeat(4001) }],
  ])('refuses %s', async (_description, content) => {
    const response = await author.sendRequest(
      'POST',
      '/threads',
      buildThread(content),
    );

    expect(await parseError(response)).toBe('400 invalid_request');
  });

  it('requires a display name', async () => {
    const client = await signIn();

    const response = await client.sendRequest(
      'POST',
      '/threads',
      buildThread(),
    );

    expect(await parseError(response)).toBe('403 display_name_required');
  });

  it('refuses a reply to an unknown thread', async () => {
    const response = await author.sendRequest(
      'POST',
      `/threads/${randomUUID()}/posts`,
      buildReply(),
    );

    expect(await parseError(response)).toBe('404 not_found');
  });

  it('stores a repeated request once', async () => {
    const firstPost = await createThread(author);
    const reply = await createReply(author, firstPost.id);

    await createReply(author, firstPost.id, { id: reply.id });

    const { posts } = await listPosts(author, firstPost.id);
    expect(posts).toEqual([firstPost, reply]);
  });

  it("refuses the id of another author's post", async () => {
    const { id } = await createThread(await signInAuthor());

    const response = await author.sendRequest(
      'POST',
      '/threads',
      buildThread({ id }),
    );

    expect(await parseError(response)).toBe('409 id_conflict');
  });

  it('refuses the eleventh post in an hour', async () => {
    await createTenPosts();

    const response = await author.sendRequest(
      'POST',
      '/threads',
      buildThread(),
    );

    expect(await parseError(response)).toBe('429 rate_limited');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(3000);
  });

  it('counts deleted posts towards the rate limit', async () => {
    const { id } = await createTenPosts();
    await author.requestJson('DELETE', `/posts/${id}`);

    const response = await author.sendRequest(
      'POST',
      '/threads',
      buildThread(),
    );

    expect(await parseError(response)).toBe('429 rate_limited');
  });

  it('accepts a repeated request at the rate limit', async () => {
    const firstPost = await createTenPosts();

    expect(await createThread(author, { id: firstPost.id })).toEqual(firstPost);
  });

  it('deletes a reply', async () => {
    const firstPost = await createThread(author);
    const reply = await createReply(author, firstPost.id);

    await author.requestJson('DELETE', `/posts/${reply.id}`);

    expect((await listPosts(author, firstPost.id)).posts).toEqual([firstPost]);
  });

  it('deletes a thread with its first post', async () => {
    const { id } = await createThread(author);
    await createReply(author, id);

    await author.requestJson('DELETE', `/posts/${id}`);

    const response = await author.sendRequest('GET', `/threads/${id}/posts`);
    expect(await parseError(response)).toBe('404 not_found');
  });

  it('accepts a repeated deletion', async () => {
    const { id } = await createThread(author);
    await author.requestJson('DELETE', `/posts/${id}`);

    const response = await author.sendRequest('DELETE', `/posts/${id}`);

    expect(response.status).toBe(204);
  });

  it("refuses to delete another author's post", async () => {
    const { id } = await createThread(await signInAuthor());

    const response = await author.sendRequest('DELETE', `/posts/${id}`);

    expect(await parseError(response)).toBe('403 forbidden');
  });
});
