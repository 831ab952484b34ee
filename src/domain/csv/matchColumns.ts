import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import {
  COLUMNS_BY_KIND,
  SHEET_KINDS,
  type Column,
  type SheetKind,
} from './columns';
import { toWordKey } from './matchKeys';

export type ColumnMatch = {
  kind: SheetKind;
  /** The column index of each matched field. */
  indexByField: Record<string, number>;
};

/** Drops a unit or a scale in brackets, as in `Rating (1–5)`. */
const toHeaderKey = (header: string): string =>
  toWordKey(header.split(/[([]/, 1)[0]);

const listHeaderKeys = ({ header, synonyms = [] }: Column): string[] =>
  [header, ...synonyms].map(toHeaderKey);

const KNOWN_HEADER_KEYS = new Set(
  SHEET_KINDS.flatMap(kind => Object.values(COLUMNS_BY_KIND[kind])).flatMap(
    listHeaderKeys,
  ),
);

export const isKnownHeader = (header: string): boolean =>
  KNOWN_HEADER_KEYS.has(toHeaderKey(header));

/** Gives each of `headers` to one field at most; required fields choose first. */
export const matchColumns = (
  headers: string[],
  kind: SheetKind,
): ColumnMatch => {
  const unmatchedKeys: (string | null)[] = headers.map(toHeaderKey);
  const indexByField: Record<string, number> = {};
  const columns = sortBy(
    Object.entries(COLUMNS_BY_KIND[kind]),
    ([, column]) => !column.isRequired,
  );
  for (const [field, column] of columns) {
    const index = listHeaderKeys(column)
      .map(key => unmatchedKeys.indexOf(key))
      .find(keyIndex => keyIndex >= 0);
    if (index !== undefined) {
      indexByField[field] = index;
      unmatchedKeys[index] = null;
    }
  }
  return { kind, indexByField };
};

/** Matches `headers` as the kind of sheet that uses the most of them. */
export const suggestColumnMatch = (headers: string[]): ColumnMatch => {
  const matches = SHEET_KINDS.map(kind => matchColumns(headers, kind));
  return (
    maxBy(matches, match => Object.keys(match.indexByField).length) ??
    matches[0]
  );
};

/** Reads the column at `index` as `field`, or leaves it out if `field` is null. */
export const assignColumn = (
  { kind, indexByField }: ColumnMatch,
  index: number,
  field: string | null,
): ColumnMatch => {
  const otherFields = Object.fromEntries(
    Object.entries(indexByField).filter(([, other]) => other !== index),
  );
  return {
    kind,
    indexByField: field ? { ...otherFields, [field]: index } : otherFields,
  };
};

export const listMissingColumns = ({
  kind,
  indexByField,
}: ColumnMatch): Column[] =>
  Object.entries(COLUMNS_BY_KIND[kind])
    .filter(([field, column]) => column.isRequired && !(field in indexByField))
    .map(([, column]) => column);
