import type { Post } from '@api/generated/types.gen';
import { zReportPage } from '@api/generated/zod.gen';

import type { ApiClient } from '../../../dev/apiClient';

import {
  buildReply,
  createReply,
  createSearchTerm,
  createThread,
  listPosts,
  searchThreads,
} from './support/community';
import { describeContract } from './support/describeContract';
import { parseError, parseResponse } from './support/responses';

describeContract('moderation', ({ signIn, signInAuthor, signInModerator }) => {
  let author: ApiClient;
  let reader: ApiClient;
  let moderator: ApiClient;
  let firstPost: Post;
  let reply: Post;

  beforeAll(async () => {
    [reader, moderator] = await Promise.all([signIn(), signInModerator()]);
  });

  beforeEach(async () => {
    author = await signInAuthor();
    firstPost = await createThread(author, { body: createSearchTerm() });
    reply = await createReply(author, firstPost.id, {
      body: createSearchTerm(),
    });
  });

  const hidePost = ({ id }: Post) =>
    moderator.requestJson('POST', `/posts/${id}/hide`);

  const reportPost = (client: ApiClient, { id }: Post, reason = 'spam') =>
    client.requestJson('POST', `/posts/${id}/report`, { reason });

  const listThreadReports = async () => {
    const response = await moderator.sendRequest('GET', '/reports?limit=100');
    const { reports } = await parseResponse(response, zReportPage);
    return reports.filter(({ post }) => post.threadId === firstPost.id);
  };

  it.each([
    ['POST', '/posts/{id}/hide'],
    ['POST', '/posts/{id}/unhide'],
    ['GET', '/reports'],
    ['DELETE', '/reports/{id}'],
  ] as const)('%s %s requires a moderator', async (method, pathTemplate) => {
    const response = await author.sendRequest(
      method,
      pathTemplate.replace('{id}', reply.id),
    );

    expect(await parseError(response)).toBe('403 forbidden');
  });

  it('omits a hidden reply from the posts and the summary', async () => {
    await hidePost(reply);

    expect(await listPosts(author, firstPost.id)).toMatchObject({
      posts: [firstPost],
      thread: { replyCount: 0, lastActivityAt: firstPost.createdAt },
    });
  });

  it('omits a hidden reply from search', async () => {
    await hidePost(reply);

    expect(await searchThreads(reader, reply.body)).toEqual([]);
  });

  it('marks a hidden reply for a moderator', async () => {
    await hidePost(reply);

    expect(await listPosts(moderator, firstPost.id)).toMatchObject({
      posts: [firstPost, { ...reply, hidden: true }],
      thread: { replyCount: 0 },
    });
  });

  it('does not return a hidden reply when its request is repeated', async () => {
    await hidePost(reply);

    const response = await author.sendRequest(
      'POST',
      `/threads/${firstPost.id}/posts`,
      { id: reply.id, body: reply.body },
    );

    expect(await parseError(response)).toBe('409 id_conflict');
  });

  it("does not reveal a hidden post to another account's deletion", async () => {
    await hidePost(reply);

    const response = await reader.sendRequest('DELETE', `/posts/${reply.id}`);

    expect(await parseError(response)).toBe('404 not_found');
  });

  it('hides a thread with its first post', async () => {
    await hidePost(firstPost);

    const response = await reader.sendRequest(
      'GET',
      `/threads/${firstPost.id}/posts`,
    );
    expect(await parseError(response)).toBe('404 not_found');
    expect(await searchThreads(reader, reply.body)).toEqual([]);
  });

  it('marks a hidden thread for a moderator', async () => {
    await hidePost(firstPost);

    expect(await searchThreads(moderator, firstPost.body)).toMatchObject([
      { id: firstPost.id, hidden: true, replyCount: 1 },
    ]);
  });

  it('refuses a reply to a hidden thread, even from a moderator', async () => {
    await hidePost(firstPost);

    const response = await moderator.sendRequest(
      'POST',
      `/threads/${firstPost.id}/posts`,
      buildReply(),
    );

    expect(await parseError(response)).toBe('404 not_found');
  });

  it('shows an unhidden post again', async () => {
    await hidePost(reply);

    await moderator.requestJson('POST', `/posts/${reply.id}/unhide`);

    const { posts } = await listPosts(reader, firstPost.id);
    expect(posts).toEqual([firstPost, reply]);
  });

  it('groups the reports of a post', async () => {
    await reportPost(reader, reply, 'spam');
    await reportPost(moderator, reply, 'abuse');

    expect(await listThreadReports()).toMatchObject([
      {
        post: reply,
        threadTitle: firstPost.title,
        reportCount: 2,
        reasons: ['abuse', 'spam'],
      },
    ]);
  });

  it('replaces the reason when an account reports again', async () => {
    await reportPost(reader, reply, 'spam');
    await reportPost(reader, reply, 'other');

    expect(await listThreadReports()).toMatchObject([
      { reportCount: 1, reasons: ['other'] },
    ]);
  });

  it('lists the earliest reported post first', async () => {
    await reportPost(reader, reply);
    await reportPost(reader, firstPost);

    expect(await listThreadReports()).toMatchObject([
      { post: reply },
      { post: firstPost },
    ]);
  });

  it('refuses a report of a hidden post', async () => {
    await hidePost(reply);

    const response = await reader.sendRequest(
      'POST',
      `/posts/${reply.id}/report`,
      { reason: 'spam' },
    );

    expect(await parseError(response)).toBe('404 not_found');
  });

  it('closes the reports of a post that is hidden', async () => {
    await reportPost(reader, reply);

    await hidePost(reply);

    expect(await listThreadReports()).toEqual([]);
  });

  it('closes the reports of a thread that is deleted', async () => {
    await reportPost(reader, reply);

    await author.requestJson('DELETE', `/posts/${firstPost.id}`);

    expect(await listThreadReports()).toEqual([]);
  });

  it('dismisses reports without hiding the post', async () => {
    await reportPost(reader, reply);

    await moderator.requestJson('DELETE', `/reports/${reply.id}`);

    expect(await listThreadReports()).toEqual([]);
    expect((await listPosts(reader, firstPost.id)).posts).toContainEqual(reply);
  });
});
