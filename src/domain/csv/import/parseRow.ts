import truncate from 'lodash/truncate';

import type { SheetFormats } from '../cells/cellTypes';
import type { Column, Columns, Row } from '../columns';
import { RowError } from '../errors';
import type { ColumnMatch } from '../matchColumns';
import { getCellText, type SheetRow } from '../parseSheet';

export type SheetLayout = SheetFormats &
  Pick<ColumnMatch, 'indexByField'> & { headers: string[] };

/** What players type in a cell that has no value. */
export const NO_VALUE = /^([-–—?]|n\/?a)$/i;
const TOTAL_LABEL = /^((grand )?totals?|average):?$/i;

const parseCell = (
  text: string,
  { cell, isRequired }: Column,
  context: SheetFormats & { header: string },
): unknown => {
  if (text === '') {
    if (isRequired) {
      throw new RowError(`${context.header} is empty.`);
    }
    return null;
  }
  const value = cell.parse(text, context);
  if (value === null && (isRequired || !NO_VALUE.test(text))) {
    throw new RowError(
      `${context.header} “${truncate(text, { omission: '…' })}” ${cell.errorText}.`,
    );
  }
  return value;
};

/** The returned function throws `RowError` for a row's first invalid cell. */
export const createRowParser = <C extends Columns>(
  columns: C,
  { headers, indexByField, ...formats }: SheetLayout,
): ((row: SheetRow) => Row<C>) => {
  const fields = Object.entries(columns).map(([field, column]) => {
    const index: number | undefined = indexByField[field];
    const header = headers[index] || column.header;
    return { field, column, index, context: { ...formats, header } };
  });

  // An exported reed can be labelled "Total", and has an id.
  const isTotalsRow = (row: SheetRow): boolean =>
    TOTAL_LABEL.test(getCellText(row, 0)) &&
    !getCellText(row, indexByField.reedId);

  return row => {
    if (isTotalsRow(row)) {
      throw new RowError('This is a row of totals.');
    }
    if (row.cells.slice(headers.length).some(cell => cell.trim() !== '')) {
      throw new RowError(
        'This row has more cells than there are column names. Look for a stray comma.',
      );
    }
    const values: Record<string, unknown> = {};
    for (const { field, column, index, context } of fields) {
      values[field] = parseCell(getCellText(row, index), column, context);
    }
    return values as Row<C>;
  };
};
