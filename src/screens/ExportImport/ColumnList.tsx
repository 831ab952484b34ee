import { useMemo, useState, type ReactElement } from 'react';

import findKey from 'lodash/findKey';

import { Badge } from '@components/Badge';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import type { Option } from '@components/option';
import { OptionSheet } from '@components/OptionSheet';
import { COLUMNS_BY_KIND, type Columns } from '@domain/csv/columns';
import { assignColumn, type ColumnMatch } from '@domain/csv/matchColumns';
import { getCellText, type Sheet } from '@domain/csv/parseSheet';
import { joinDetails } from '@utils/joinDetails';

const SAMPLE_ROW_COUNT = 20;
const SAMPLE_VALUE_COUNT = 2;

type SheetColumn = { index: number; title: string; sample: string };

/** Leaves out the blank columns that a spreadsheet pads its rows with. */
const listSheetColumns = ({ headers, rows }: Sheet): SheetColumn[] =>
  headers.flatMap((header, index) => {
    const texts = rows
      .slice(0, SAMPLE_ROW_COUNT)
      .map(row => getCellText(row, index))
      .filter(Boolean);
    const sample = joinDetails(
      ...[...new Set(texts)].slice(0, SAMPLE_VALUE_COUNT),
    );
    return header || sample
      ? { index, sample, title: header || `Column ${index + 1}` }
      : [];
  });

const listFieldOptions = (columns: Columns): Option<string | null>[] => [
  { value: null, label: 'Leave out' },
  ...Object.entries(columns)
    .filter(([, column]) => !column.isInternal)
    .map(([field, column]) => ({ value: field, label: column.header })),
];

type ColumnListProps = {
  sheet: Sheet;
  match: ColumnMatch;
  onChange: (match: ColumnMatch) => void;
};

export const ColumnList = ({
  sheet,
  match,
  onChange,
}: ColumnListProps): ReactElement => {
  const sheetColumns = useMemo(() => listSheetColumns(sheet), [sheet]);
  const [editedColumn, setEditedColumn] = useState<SheetColumn | null>(null);
  const columns = COLUMNS_BY_KIND[match.kind];

  const findField = ({ index }: SheetColumn): string | null =>
    findKey(match.indexByField, other => other === index) ?? null;

  const renderRow = (sheetColumn: SheetColumn): ReactElement | null => {
    const field = findField(sheetColumn);
    if (field && columns[field].isInternal) {
      return null;
    }
    const header = field && columns[field].header;
    return (
      <ListRow
        key={sheetColumn.index}
        title={sheetColumn.title}
        isTitleBold
        subtitle={sheetColumn.sample}
        subtitleLineCount={1}
        accessibilityLabel={`${sheetColumn.title}, ${header ? `imported as ${header}` : 'left out'}`}
        value={header ? <Badge label={header} tone="accent" /> : 'Left out'}
        hasChevron
        onPress={() => setEditedColumn(sheetColumn)}
      />
    );
  };

  return (
    <>
      <ListGroup>{sheetColumns.map(renderRow)}</ListGroup>
      <OptionSheet
        isVisible={editedColumn !== null}
        title={`Import “${editedColumn?.title}” as`}
        options={listFieldOptions(columns)}
        value={editedColumn && findField(editedColumn)}
        onChange={field =>
          editedColumn &&
          onChange(assignColumn(match, editedColumn.index, field))
        }
        onClose={() => setEditedColumn(null)}
      />
    </>
  );
};
