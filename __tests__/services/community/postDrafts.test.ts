import { NEW_THREAD_KEY } from '@domain/community';

import {
  createFakeServer,
  type FakeServer,
} from '../../../dev/fakeServer/createFakeServer';
import { createMemberDevice } from '../../support/community';
import { relaunchDevice, type Device } from '../../support/device';
import { dropResponse, interceptNextRequest } from '../../support/network';

const TEXT = { title: 'Wavy tips', body: 'What helps?' };

let server: FakeServer;
let device: Device;

const editBody = (body: string) =>
  device.community.editDraft(NEW_THREAD_KEY, { body });

const sendDraft = () => device.community.sendDraft(NEW_THREAD_KEY);

const getDraft = ({ store } = device) =>
  store.getState().postDrafts[NEW_THREAD_KEY];

const fetchThreads = async () => (await device.api.listThreads()).threads;

const sendDraftWithoutResponse = async () => {
  interceptNextRequest('/threads', dropResponse);
  await expect(sendDraft()).rejects.toMatchObject({ code: 'network_error' });
};

beforeEach(async () => {
  server = await createFakeServer();
  device = await createMemberDevice(server);
  device.community.editDraft(NEW_THREAD_KEY, TEXT);
});

afterEach(() => server.close());

it('removes the draft once it is posted', async () => {
  editBody('  What helps?\n');

  await sendDraft();

  expect(getDraft()).toBeUndefined();
});

it('posts markup, emoji and right-to-left text unchanged, without U+0000', async () => {
  editBody('<b>100%</b> "🎷" שלום\u0000');

  const { post } = await sendDraft();

  expect(post.body).toBe('<b>100%</b> "🎷" שלום');
});

it('posts once when a retry follows a lost response and a restart', async () => {
  await sendDraftWithoutResponse();
  device = await relaunchDevice(device);

  await sendDraft();

  expect(await fetchThreads()).toHaveLength(1);
});

it('keeps the edits of a retry whose earlier version was stored', async () => {
  await sendDraftWithoutResponse();
  editBody('What helps in winter?');

  await sendDraft();

  expect(await fetchThreads()).toMatchObject([{ preview: TEXT.body }]);
  expect(getDraft()?.body).toBe('What helps in winter?');
});

it('posts the kept edits when they are sent again', async () => {
  await sendDraftWithoutResponse();
  editBody('What helps in winter?');
  await sendDraft();

  const { post } = await sendDraft();

  expect(post.body).toBe('What helps in winter?');
});

it('keeps text that is typed during the request', async () => {
  const request = sendDraft();
  editBody('What helps? Thanks!');
  await request;

  expect(getDraft()?.body).toBe('What helps? Thanks!');
});

it('can post a draft again after its stored post was deleted', async () => {
  await sendDraftWithoutResponse();
  const [thread] = await fetchThreads();
  await device.api.deletePost(thread.id);
  await expect(sendDraft()).rejects.toMatchObject({ code: 'id_conflict' });

  await sendDraft();

  expect(await fetchThreads()).toHaveLength(1);
});

it('restores the draft after a restart', async () => {
  expect(getDraft(await relaunchDevice(device))).toMatchObject(TEXT);
});

it.each(['signOut', 'deleteAccount'] as const)(
  'erases the draft on %s',
  async method => {
    await device.account[method]();

    expect(getDraft()).toBeUndefined();
    expect(getDraft(await relaunchDevice(device))).toBeUndefined();
  },
);
