import { utf8toString } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';

import { sanitizeText } from '../text';

import { FileRefusedError } from './errors';
import { unescapeFormula } from './formulaEscape';
import { isKnownHeader } from './matchColumns';

export const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_ROWS = 100_000;

const HEADER_SEARCH_LINE_COUNT = 50;
const MAX_HEADER_LENGTH = 10_000;

/** Includes the code fence that ends a table copied from a message. */
const EMPTY_CELL = /^(```)?\s*$/;

export type SheetRow = {
  /** From 1, as a spreadsheet numbers rows: a line break in a cell adds none. */
  lineNumber: number;
  cells: string[];
};

export type Sheet = { headers: string[]; rows: SheetRow[] };

const decodeText = (bytes: Uint8Array): string => {
  try {
    return utf8toString(bytes);
  } catch {
    throw new FileRefusedError('notUtf8');
  }
};

/**
 * Parses each line alone, because a title or decimal commas would mislead
 * papaparse's choice of delimiter. A line with two known names wins over an
 * earlier title such as `Reeds` or `Name:,Ana,Instrument:,Oboe`.
 */
const findHeaderLine = (
  lines: string[],
): { lineIndex: number; delimiter: string } => {
  const candidates = lines.map((line, lineIndex) => {
    const { data, meta } = Papa.parse<string[]>(
      line.slice(0, MAX_HEADER_LENGTH),
      { delimitersToGuess: [',', ';', '\t'] },
    );
    const knownNames = data.flat().filter(isKnownHeader);
    return { lineIndex, delimiter: meta.delimiter, knownNames };
  });
  const header =
    candidates.find(
      ({ knownNames }) =>
        knownNames.filter(name => !name.trim().endsWith(':')).length > 1,
    ) ?? candidates.find(({ knownNames }) => knownNames.length > 0);
  if (!header) {
    throw new FileRefusedError('noHeader');
  }
  return header;
};

/** Returns the rows of `text` that are not empty, the header included. */
const parseRows = (
  text: string,
  delimiter: string,
  firstLineNumber: number,
): SheetRow[] => {
  const rows: SheetRow[] = [];
  let lineNumber = firstLineNumber;
  // papaparse sees an opening quote only directly after the delimiter.
  const spacedQuote = new RegExp(`${delimiter} +"(?!")`, 'g');

  Papa.parse<string[]>(text.replace(spacedQuote, `${delimiter}"`), {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }) => {
      if (errors.length > 0) {
        throw new FileRefusedError('unbalancedQuote', lineNumber);
      }
      if (!cells.every(cell => EMPTY_CELL.test(cell))) {
        rows.push({ lineNumber, cells });
      }
      if (rows.length > MAX_IMPORT_ROWS + 1) {
        throw new FileRefusedError('tooManyRows');
      }
      lineNumber++;
    },
  });
  return rows;
};

/** Throws `FileRefusedError` unless `bytes` hold a table with a known header. */
export const parseSheet = (bytes: Uint8Array): Sheet => {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') {
    throw new FileRefusedError('noRows');
  }
  const lines = text.split('\n', HEADER_SEARCH_LINE_COUNT);
  const { lineIndex, delimiter } = findHeaderLine(lines);
  const headerOffset = lines.slice(0, lineIndex).join('').length + lineIndex;

  const rows = parseRows(text.slice(headerOffset), delimiter, lineIndex + 1);
  if (rows.length < 2) {
    throw new FileRefusedError('noRows');
  }
  return {
    headers: rows[0].cells.map(header => header.trim()),
    rows: rows.slice(1),
  };
};

/** The text of a cell as the journal stores it; blank if `row` has no such cell. */
export const getCellText = (
  row: SheetRow,
  index: number | undefined,
): string =>
  index === undefined
    ? ''
    : unescapeFormula(sanitizeText(row.cells[index] ?? '').trim());
