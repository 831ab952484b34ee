import type { InstrumentType } from '../../records';
import {
  dateCell,
  durationCell,
  retirementCell,
  type CellType,
  type SheetFormats,
} from '../cells/cellTypes';
import { listDateOrders } from '../cells/parseDate';
import { listClockUnits } from '../cells/parseDuration';
import { COLUMNS_BY_KIND } from '../columns';
import type { ColumnMatch } from '../matchColumns';
import { getCellText, type Sheet } from '../parseSheet';

/** Something that the sheet leaves open, and that only the player can settle. */
export type ImportQuestion =
  | { topic: keyof SheetFormats; example: string }
  | { topic: 'instrument'; reedLabels: string[] };

export type ImportAnswers = Partial<
  SheetFormats & { instrument: InstrumentType }
>;

const listDistinctTexts = (
  sheet: Sheet,
  { kind, indexByField }: ColumnMatch,
  cellTypes: CellType<unknown>[],
): string[] => {
  const texts = Object.entries(indexByField)
    .filter(([field]) => cellTypes.includes(COLUMNS_BY_KIND[kind][field].cell))
    .flatMap(([, index]) => sheet.rows.map(row => getCellText(row, index)));
  return [...new Set(texts)];
};

/**
 * A text that fits one format only proves the format of the sheet. Without
 * proof, or with conflicting proof, returns a text that fits two.
 */
const deduceFormat = <Format>(
  texts: string[],
  listFormats: (text: string) => Format[],
): { format?: Format; ambiguousText?: string } => {
  const formatsByText = texts.map(listFormats);
  const provenFormats = new Set(
    formatsByText.filter(formats => formats.length === 1).flat(),
  );
  return provenFormats.size === 1
    ? { format: [...provenFormats][0] }
    : {
        ambiguousText: texts.find(
          (_, index) => formatsByText[index].length > 1,
        ),
      };
};

export const resolveFormats = (
  sheet: Sheet,
  match: ColumnMatch,
  answers: ImportAnswers,
): SheetFormats | ImportQuestion => {
  const dates = deduceFormat(
    listDistinctTexts(sheet, match, [dateCell, retirementCell]),
    listDateOrders,
  );
  if (dates.ambiguousText && !answers.dateOrder) {
    return { topic: 'dateOrder', example: dates.ambiguousText };
  }
  const durations = deduceFormat(
    listDistinctTexts(sheet, match, [durationCell]),
    listClockUnits,
  );
  if (durations.ambiguousText && !answers.clockUnit) {
    return { topic: 'clockUnit', example: durations.ambiguousText };
  }
  // No cell depends on a format that is neither answered nor proven.
  return {
    dateOrder: answers.dateOrder ?? dates.format ?? 'dayFirst',
    clockUnit: answers.clockUnit ?? durations.format ?? 'hours',
  };
};
