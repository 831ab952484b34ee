import { Q, type Database, type Model } from '@nozbe/watermelondb';
import omit from 'lodash/omit';
import { v4 as createUuid } from 'uuid';

import {
  TABLE_NAMES,
  type RecordByTable,
  type RecordFields,
  type RecordSet,
  type SyncedRecord,
  type TableName,
} from '@domain/records';

import type { SyncedModel } from './models';
import { fetchInChunks, findRecord } from './queries';
import { toRawRecord } from './rawRecords';

/** Returns an unsaved record with a new id. Saving sets its `updatedAt`. */
export const buildRecord = <F extends object>(fields: F): F & SyncedRecord => ({
  ...fields,
  id: createUuid(),
  updatedAt: 0,
  deleted: false,
});

export const markDeleted = <R extends SyncedRecord>(record: R): R => ({
  ...record,
  deleted: true,
});

const fetchModelsById = async (
  database: Database,
  table: TableName,
  records: SyncedRecord[],
): Promise<Map<string, SyncedModel>> => {
  const models = await fetchInChunks(
    records.map(record => record.id),
    ids =>
      database
        .get<SyncedModel>(table)
        .query(Q.where('id', Q.oneOf(ids)))
        .fetch(),
  );
  return new Map(models.map(model => [model.id, model]));
};

const prepareUpdate = (
  model: SyncedModel,
  record: SyncedRecord,
  now: number,
): Model =>
  model.prepareUpdate(() => {
    Object.assign(model, omit(record, 'id', 'updatedAt'));
    // An edit must win over the version it replaces, whatever the clocks say.
    model.modifiedAt = Math.max(now, model.modifiedAt + 1);
  });

/**
 * Creates or replaces every record of `recordSet` in one transaction.
 * Call it inside `database.write`, after the reads that it depends on.
 */
export const saveRecords = async (
  database: Database,
  recordSet: RecordSet,
): Promise<void> => {
  const getRecords = (table: TableName): SyncedRecord[] =>
    recordSet[table] ?? [];
  const storedModels = await Promise.all(
    TABLE_NAMES.map(table =>
      fetchModelsById(database, table, getRecords(table)),
    ),
  );

  const now = Date.now();
  const operations = TABLE_NAMES.flatMap((table, tableIndex) =>
    getRecords(table).map(record => {
      const model = storedModels[tableIndex].get(record.id);
      return model
        ? prepareUpdate(model, record, now)
        : database
            .get(table)
            .prepareCreateFromDirtyRaw(
              toRawRecord(table, { ...record, updatedAt: now }),
            );
    }),
  );
  await database.batch(operations);
};

/** Resolves to the id of the new record. */
export const createRecord = <T extends TableName>(
  database: Database,
  table: T,
  fields: RecordFields<RecordByTable[T]>,
): Promise<string> =>
  database.write(async () => {
    const record = buildRecord(fields);
    await saveRecords(database, { [table]: [record] });
    return record.id;
  });

/** Rejects when the record is missing or deleted. */
export const updateRecord = <T extends TableName>(
  database: Database,
  table: T,
  id: string,
  changes: Partial<RecordByTable[T]>,
): Promise<void> =>
  database.write(async () => {
    const record = await findRecord(database, table, id);
    if (!record) {
      throw new Error(`Table ${table} has no record with id ${id}`);
    }
    await saveRecords(database, { [table]: [{ ...record, ...changes }] });
  });
