import type { ColumnSchema, DirtyRaw } from '@nozbe/watermelondb';
import camelCase from 'lodash/camelCase';
import mapValues from 'lodash/mapValues';

import type { RecordByTable, TableName } from '@domain/records';

import { schema } from './schema';

type ColumnMapping = {
  columnName: string;
  fieldName: string;
  type: ColumnSchema['type'] | 'json';
};

const JSON_COLUMN_NAMES = ['steps', 'waveform'];

const toColumnMapping = ({ name, type }: ColumnSchema): ColumnMapping => ({
  columnName: name,
  fieldName: name === 'is_deleted' ? 'deleted' : camelCase(name),
  type: JSON_COLUMN_NAMES.includes(name) ? 'json' : type,
});

const MAPPINGS_BY_TABLE = mapValues(schema.tables, table =>
  table.columnArray.map(toColumnMapping),
);

const readColumn = (
  raw: DirtyRaw,
  { columnName, type }: ColumnMapping,
): unknown => {
  switch (type) {
    case 'json':
      return JSON.parse(raw[columnName]);
    case 'boolean':
      // SQLite returns 0 or 1.
      return Boolean(raw[columnName]);
    default:
      return raw[columnName] ?? null;
  }
};

/** Converts a database row of `table` to its record. */
export const toRecord = <T extends TableName>(
  table: T,
  raw: DirtyRaw,
): RecordByTable[T] => {
  const record: Record<string, unknown> = { id: raw.id };
  for (const mapping of MAPPINGS_BY_TABLE[table]) {
    record[mapping.fieldName] = readColumn(raw, mapping);
  }
  return record as RecordByTable[T];
};

/** Converts a record of `table` to its database row. */
export const toRawRecord = (
  table: TableName,
  record: Record<string, unknown>,
): DirtyRaw => {
  const raw: DirtyRaw = { id: record.id };
  for (const { columnName, fieldName, type } of MAPPINGS_BY_TABLE[table]) {
    const value = record[fieldName];
    raw[columnName] = type === 'json' ? JSON.stringify(value) : value;
  }
  return raw;
};
