import {
  type AppSchema,
  type Database,
  type DatabaseAdapter,
} from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { JournalDatabase } from './JournalDatabase';
import { migrations } from './migrations';
import { modelClasses } from './models';
import { schema } from './schema';

export type AdapterFactory = (options: {
  schema: AppSchema;
  migrations: SchemaMigrations;
  onSetUpError: (error: Error) => void;
}) => DatabaseAdapter;

/** Resolves once the database answers a query, after any migration. */
export const openDatabase = (
  createAdapter: AdapterFactory,
): Promise<Database> =>
  new Promise((resolve, reject) => {
    const adapter = createAdapter({ schema, migrations, onSetUpError: reject });
    const database = new JournalDatabase({ adapter, modelClasses });
    database
      .get('settings')
      .query()
      .fetchCount()
      .then(() => resolve(database), reject);
  });
