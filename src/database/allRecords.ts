import type { Database, Model } from '@nozbe/watermelondb';

import { TABLE_NAMES } from '@domain/records';

import { writeSyncMetadata } from './syncMetadata';

const fetchAllModels = async (database: Database): Promise<Model[]> => {
  const modelsByTable = await Promise.all(
    TABLE_NAMES.map(table => database.get(table).query().fetch()),
  );
  return modelsByTable.flat();
};

export const hasAnyRecord = async (database: Database): Promise<boolean> => {
  const counts = await Promise.all(
    TABLE_NAMES.map(table => database.get(table).query().fetchCount()),
  );
  return counts.some(count => count > 0);
};

/** Queues every record for the next push, without changing its `updatedAt`. */
export const markAllRecordsUnsynced = (database: Database): Promise<void> =>
  database.write(async () => {
    const models = await fetchAllModels(database);
    await database.batch(
      models.map(model =>
        model.prepareUpdate(() => {
          model._raw._status = 'updated';
        }),
      ),
    );
  });

/**
 * Removes every record from this device only, in one transaction that live
 * queries observe. Call it inside `database.write`.
 */
export const destroyAllRecords = async (database: Database): Promise<void> => {
  // A cursor that outlived the records would make the next pull skip them.
  await writeSyncMetadata(database, 'cursor', null);
  const models = await fetchAllModels(database);
  await database.batch(models.map(model => model.prepareDestroyPermanently()));
};
