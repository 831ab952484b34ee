import { Database, Model, Q } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';

import { fetchInChunks } from './queries';

/** Replaces the values of `models`, all of one table, with their stored rows. */
const reloadModels = async (models: Model[]): Promise<void> => {
  const { collection } = models[0];
  const modelsById = keyBy(models, 'id');
  const rows = await fetchInChunks(Object.keys(modelsById), ids =>
    collection.query(Q.where('id', Q.oneOf(ids))).unsafeFetchRaw(),
  );
  for (const row of rows) {
    modelsById[row.id]._raw = sanitizedRaw(row, collection.schema);
  }
};

/**
 * WatermelonDB changes its cached models before a transaction, and keeps the
 * changes if that fails. Later edits and pulls would then start from values
 * that were never stored, so a failed `batch` reloads its models.
 */
export class JournalDatabase extends Database {
  async batch(...operations: Parameters<Database['batch']>): Promise<void> {
    const models = operations.flat().filter(model => model instanceof Model);
    try {
      await super.batch(models);
    } catch (error) {
      const modelsByTable = groupBy(models, 'table');
      await Promise.all(Object.values(modelsByTable).map(reloadModels));
      throw error;
    }
  }
}
