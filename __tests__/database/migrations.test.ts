import { readFileSync } from 'node:fs';
import path from 'node:path';

import SqliteDatabase from 'better-sqlite3';
import range from 'lodash/range';

import { openDatabase } from '@database/openDatabase';
import { fetchRecordsIncludingDeleted } from '@database/queries';
import { schema } from '@database/schema';
import { TABLE_NAMES } from '@domain/records';

import { createSqliteFactory } from '../support/database';
import { createTemporaryPath } from '../support/temporaryDirectory';

const readFixture = (fileName: string) =>
  readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');

it.each(range(1, schema.version + 1))(
  'opens a journal of schema version %i whole',
  async version => {
    const filePath = createTemporaryPath('journal.db');
    new SqliteDatabase(filePath)
      .exec(readFixture(`version${version}.sql`))
      .close();
    const expected = JSON.parse(readFixture(`version${version}.json`));

    const database = await openDatabase(createSqliteFactory(filePath));

    for (const table of TABLE_NAMES) {
      expect(await fetchRecordsIncludingDeleted(database, table)).toMatchObject(
        expected[table] ?? [],
      );
    }
  },
);
