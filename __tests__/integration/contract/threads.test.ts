import type { SignedInClient } from '../../../dev/apiClient';

import {
  createReply,
  createSearchTerm,
  createThread,
  getIds,
  listPosts,
  listThreads,
  searchThreads,
} from './support/community';
import { describeContract } from './support/describeContract';
import { parseError } from './support/responses';

describeContract('reading threads', ({ createClient, signInAuthor }) => {
  let author: SignedInClient;
  let searchTerm: string;
  beforeEach(async () => {
    author = await signInAuthor('Marta');
    searchTerm = createSearchTerm();
  });

  it('summarises a thread for a reader without a token', async () => {
    const firstPost = await createThread(author, {
      title: searchTerm,
      body: '🎷'.repeat(201),
    });
    const reply = await createReply(author, firstPost.id);

    expect(await searchThreads(createClient(), searchTerm)).toEqual([
      {
        id: firstPost.id,
        title: searchTerm,
        preview: '🎷'.repeat(200),
        authorId: author.profile.id,
        authorDisplay: 'Marta',
        replyCount: 1,
        createdAt: firstPost.createdAt,
        lastActivityAt: reply.createdAt,
        hidden: false,
      },
    ]);
  });

  it('lists threads without a query', async () => {
    await createThread(author);

    const { threads } = await listThreads(createClient(), 'limit=1');

    expect(threads).toHaveLength(1);
  });

  it('lists the thread with the latest reply first', async () => {
    const olderThread = await createThread(author, { title: searchTerm });
    const newerThread = await createThread(author, { title: searchTerm });

    await createReply(author, olderThread.id);

    const threads = await searchThreads(author, searchTerm);
    expect(getIds(threads)).toEqual([olderThread.id, newerThread.id]);
  });

  it('continues from a cursor after a new thread is created', async () => {
    const olderThread = await createThread(author, { title: searchTerm });
    await createThread(author, { title: searchTerm });
    const queryString = `query=${searchTerm}&limit=1`;
    const { nextCursor } = await listThreads(author, queryString);
    await createThread(author, { title: searchTerm });

    const lastPage = await listThreads(
      author,
      `${queryString}&cursor=${nextCursor}`,
    );

    expect(lastPage).toMatchObject({
      threads: [{ id: olderThread.id }],
      nextCursor: null,
    });
  });

  it('pages the posts of a thread, oldest first', async () => {
    const firstPost = await createThread(author);
    const firstReply = await createReply(author, firstPost.id);
    const secondReply = await createReply(author, firstPost.id);

    const firstPage = await listPosts(author, firstPost.id, 'limit=2');
    const lastPage = await listPosts(
      author,
      firstPost.id,
      `cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.posts).toEqual([firstPost, firstReply]);
    expect(lastPage).toMatchObject({ posts: [secondReply], nextCursor: null });
  });

  it('finds a thread by the words of a reply, in any case and order', async () => {
    const { id } = await createThread(author);
    await createReply(author, id, { body: `Ligature model ${searchTerm}` });

    const threads = await searchThreads(author, `${searchTerm} LIGATURE`);

    expect(getIds(threads)).toEqual([id]);
  });

  it('requires every word of a search', async () => {
    await createThread(author, { title: searchTerm });

    expect(await searchThreads(author, `${searchTerm} ligature`)).toEqual([]);
  });

  it.each(['limit=0', 'limit=101', 'cursor=malformed'])(
    'refuses %s',
    async queryString => {
      const response = await author.sendRequest(
        'GET',
        `/threads?${queryString}`,
      );

      expect(await parseError(response)).toBe('400 invalid_request');
    },
  );
});
