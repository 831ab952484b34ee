import { randomUUID } from 'node:crypto';

import mapValues from 'lodash/mapValues';
import times from 'lodash/times';

import type { SignedInClient } from '../../../dev/apiClient';

import { describeContract } from './support/describeContract';
import { getSchemaExample } from './support/openApi';
import { buildRecord, pullChanges, pushChanges } from './support/records';
import { parseError } from './support/responses';

const SCHEMA_NAME_BY_TABLE = {
  reeds: 'Reed',
  routines: 'Routine',
  instruments: 'Instrument',
  mouthpieces: 'Mouthpiece',
  sessions: 'Session',
  recordings: 'Recording',
  adjustments: 'Adjustment',
  settings: 'Settings',
};

const buildInstruments = (count: number) =>
  times(count, () => buildRecord('Instrument'));

describeContract('sync', ({ signIn }) => {
  let client: SignedInClient;
  beforeEach(async () => {
    client = await signIn();
  });

  const pushReeds = (...reeds: unknown[]) => pushChanges(client, { reeds });
  const pullReeds = async (since?: number) =>
    (await pullChanges(client, since)).changes.reeds;

  it('returns every table and no checkpoint for a new account', async () => {
    expect(await pullChanges(client)).toEqual({
      changes: mapValues(SCHEMA_NAME_BY_TABLE, () => []),
      cursor: 0,
      checkpoint: null,
      hasMore: false,
    });
  });

  it('returns a record of each table as it was pushed', async () => {
    const changes = mapValues(SCHEMA_NAME_BY_TABLE, schemaName => [
      getSchemaExample(schemaName),
    ]);

    await pushChanges(client, changes);

    expect((await pullChanges(client)).changes).toEqual(changes);
  });

  it('returns only the records after the cursor', async () => {
    await pushReeds(buildRecord('Reed'));
    const { cursor } = await pullChanges(client);
    const reed = buildRecord('Reed', { updatedAt: '2001-01-01T00:00:00.000Z' });

    await pushReeds(reed);

    expect(await pullReeds(cursor)).toEqual([reed]);
  });

  it.each([
    { updatedAt: '2027-03-14T09:00:00.001Z', expectedLabel: 'incoming' },
    { updatedAt: '2027-03-14T09:00:00.000Z', expectedLabel: 'stored' },
    { updatedAt: '2027-03-14T08:59:59.999Z', expectedLabel: 'stored' },
  ])(
    'returns the $expectedLabel version when $updatedAt is pushed over 09:00',
    async ({ updatedAt, expectedLabel }) => {
      const reed = buildRecord('Reed', {
        label: 'stored',
        updatedAt: '2027-03-14T09:00:00.000Z',
      });
      await pushReeds(reed);
      const { cursor } = await pullChanges(client);

      await pushReeds({ ...reed, label: 'incoming', updatedAt });

      expect(await pullReeds(cursor)).toMatchObject([{ label: expectedLabel }]);
    },
  );

  it('returns a deleted record', async () => {
    const reed = buildRecord('Reed', { deleted: true });

    await pushReeds(reed);

    expect(await pullReeds()).toEqual([reed]);
  });

  it('counts the length of a label in code points', async () => {
    const reed = buildRecord('Reed', { label: '🎷'.repeat(30) });

    await pushReeds(reed);

    expect(await pullReeds()).toEqual([reed]);
  });

  it.each([
    ['label', 'a'.repeat(31)],
    ['instrument', 'trumpet'],
    ['openedOn', '2027-02-30'],
    ['notes', null],
    ['id', 'malformed'],
  ])('rejects only the record with an invalid %s', async (field, value) => {
    const validReed = buildRecord('Reed');
    const invalidReed = buildRecord('Reed', { [field]: value });

    const { rejected } = await pushReeds(invalidReed, validReed);

    expect(rejected).toEqual([
      {
        table: 'reeds',
        id: invalidReed.id,
        reason: expect.stringContaining(field),
      },
    ]);
    expect(await pullReeds()).toEqual([validReed]);
  });

  it('rejects a record that is not an object', async () => {
    const { rejected } = await pushReeds(null);

    expect(rejected).toMatchObject([{ table: 'reeds', id: '' }]);
  });

  it('ignores unknown fields of a record', async () => {
    const reed = buildRecord('Reed');

    await pushReeds({ ...reed, ownerId: randomUUID() });

    expect(await pullReeds()).toEqual([reed]);
  });

  it('stores the same id separately for each account', async () => {
    const reed = buildRecord('Reed');
    await pushReeds(reed);

    await pushChanges(await signIn(), {
      reeds: [
        { ...reed, deleted: true, updatedAt: '2030-01-01T00:00:00.000Z' },
      ],
    });

    expect(await pullReeds()).toEqual([reed]);
  });

  it('refuses an unknown table', async () => {
    const response = await client.sendRequest('POST', '/sync/push', {
      changes: { ligatures: [] },
    });

    expect(await parseError(response)).toBe('400 invalid_request');
  });

  it('refuses a push of more than 1,000 records in total', async () => {
    const response = await client.sendRequest('POST', '/sync/push', {
      changes: {
        reeds: [buildRecord('Reed')],
        instruments: buildInstruments(1000),
      },
    });

    expect(await parseError(response)).toBe('413 payload_too_large');
    expect(await pullReeds()).toEqual([]);
  });

  it('returns 2,000 revisions a page', async () => {
    for (const count of [1000, 1000, 1]) {
      await pushChanges(client, { instruments: buildInstruments(count) });
    }

    const firstPage = await pullChanges(client);
    const lastPage = await pullChanges(client, firstPage.cursor);

    expect(firstPage.changes.instruments).toHaveLength(2000);
    expect(lastPage.changes.instruments).toHaveLength(1);
    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
  });

  it('accepts an earlier checkpoint of the account', async () => {
    await pushReeds(buildRecord('Reed'));
    const { cursor, checkpoint } = await pullChanges(client);
    await pushReeds(buildRecord('Reed'));

    const response = await client.sendRequest(
      'GET',
      `/sync/pull?since=${cursor}&checkpoint=${checkpoint}`,
    );

    expect(response.status).toBe(200);
  });

  it.each([
    [
      'an unknown checkpoint',
      `since=0&checkpoint=${randomUUID()}`,
      '409 unknown_checkpoint',
    ],
    ['a cursor above the revision', 'since=1', '409 unknown_checkpoint'],
    ['a negative cursor', 'since=-1', '400 invalid_request'],
    ['no cursor', '', '400 invalid_request'],
  ])('refuses a pull with %s', async (_description, queryString, expected) => {
    const response = await client.sendRequest(
      'GET',
      `/sync/pull?${queryString}`,
    );

    expect(await parseError(response)).toBe(expected);
  });
});
