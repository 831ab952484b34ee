import type { Database } from '@nozbe/watermelondb';

import {
  destroyAllRecords,
  markAllRecordsUnsynced,
} from '@database/allRecords';
import { findRecord } from '@database/queries';
import { updateRecord } from '@database/writes';

import {
  createTestDatabase,
  failNextWrite,
  insertRecords,
} from '../support/database';
import { buildReedRecord, buildSession } from '../support/records';

const reed = buildReedRecord({ label: 'Stored' });
const editedReed = { ...reed, label: 'Edited' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase({ reeds: [reed] });
  failNextWrite(database);
});

const destroyRecords = () => database.write(() => destroyAllRecords(database));

it.each([
  ['edit', () => insertRecords(database, { reeds: [editedReed] })],
  [
    'edit and insertion',
    () =>
      insertRecords(database, {
        reeds: [editedReed],
        sessions: [buildSession({ reedId: reed.id })],
      }),
  ],
  ['change of sync status', () => markAllRecordsUnsynced(database)],
  ['removal', destroyRecords],
])('leaves the cached model unchanged by a failed %s', async (_name, write) => {
  const model = await database.get('reeds').find(reed.id);
  const expected = { ...model._raw };

  await expect(write()).rejects.toThrow('disk is full');

  expect(model._raw).toEqual(expected);
});

it('accepts an edit after a failed removal', async () => {
  await expect(destroyRecords()).rejects.toThrow('disk is full');

  await updateRecord(database, 'reeds', reed.id, { label: 'Edited' });

  expect(await findRecord(database, 'reeds', reed.id)).toMatchObject({
    label: 'Edited',
  });
});
