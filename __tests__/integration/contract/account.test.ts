import { zProfile } from '@api/generated/zod.gen';

import { createThread, listPosts } from './support/community';
import { describeContract } from './support/describeContract';
import { buildRecord, pullChanges, pushChanges } from './support/records';
import { parseError, parseResponse } from './support/responses';

describeContract('account', ({ createClient, signIn, signInAuthor }) => {
  it('stores the display name without surrounding spaces', async () => {
    const client = await signIn();

    const response = await client.sendRequest('PATCH', '/profile', {
      displayName: ' Zoë ',
    });

    expect(await parseResponse(response, zProfile)).toEqual({
      ...client.profile,
      displayName: 'Zoë',
    });
  });

  it.each([
    ['a blank display name', { displayName: '  ' }],
    ['a display name over 100 characters', { displayName: 'a'.repeat(101) }],
    ['the display name of deleted accounts', { displayName: 'deleted PLAYER' }],
    ['a change to isModerator', { displayName: 'Marta', isModerator: true }],
  ])('refuses %s', async (_description, body) => {
    const client = await signIn();

    const response = await client.sendRequest('PATCH', '/profile', body);

    expect(await parseError(response)).toBe('400 invalid_request');
  });

  it('applies a moderator grant to existing tokens', async () => {
    const client = await signIn({ isModerator: true });

    const response = await client.sendRequest('GET', '/profile');

    expect((await parseResponse(response, zProfile)).isModerator).toBe(true);
  });

  it('shows a new display name on earlier posts', async () => {
    const author = await signInAuthor();
    const { id } = await createThread(author);

    await author.requestJson('PATCH', '/profile', { displayName: 'Marta K' });

    const { posts } = await listPosts(createClient(), id);
    expect(posts[0].authorDisplay).toBe('Marta K');
  });

  it('deletes the records with the account', async () => {
    const client = await signIn();
    await pushChanges(client, { reeds: [buildRecord('Reed')] });

    await client.requestJson('DELETE', '/account');

    const newClient = await signIn({ email: client.profile.email });
    expect((await pullChanges(newClient)).changes.reeds).toEqual([]);
  });

  it('anonymises the posts of a deleted account', async () => {
    const author = await signInAuthor();
    const post = await createThread(author);

    await author.requestJson('DELETE', '/account');

    const { posts } = await listPosts(createClient(), post.id);
    expect(posts).toEqual([
      { ...post, authorId: null, authorDisplay: 'Deleted player' },
    ]);
  });
});
