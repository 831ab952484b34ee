import type { FileRefusedError } from '@domain/csv/errors';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@domain/csv/parseSheet';
import { formatInteger } from '@utils/formatNumber';

const SPLIT_ADVICE = 'Split the sheet, and import each part.';

export const describeRefusal = (
  refusal: FileRefusedError | null,
): { title: string; message: string } => {
  switch (refusal?.reason) {
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `A file can be up to ${MAX_IMPORT_BYTES / 1e6} MB. ${SPLIT_ADVICE}`,
      };
    case 'tooManyRows':
      return {
        title: 'This sheet is too long',
        message: `A sheet can have up to ${formatInteger(MAX_IMPORT_ROWS)} rows. ${SPLIT_ADVICE}`,
      };
    case 'notUtf8':
      return {
        title: 'Save it as UTF-8',
        message:
          'Names would be garbled in this file’s format. In Excel, save as CSV UTF-8. In Numbers or Sheets, export or download as CSV.',
      };
    case 'noHeader':
      return {
        title: 'No column names found',
        message:
          'Add a row of names like these above your data, and save the sheet as CSV UTF-8.',
      };
    case 'noRows':
      return {
        title: 'This sheet is empty',
        message:
          'It has no rows to import. Check that you saved the right tab of your spreadsheet.',
      };
    case 'unbalancedQuote':
      return {
        title: `Line ${refusal.lineNumber} has a stray quotation mark`,
        message:
          'It hides where the row ends. Remove it, or save the file again from your spreadsheet.',
      };
    case undefined:
      return {
        title: 'Couldn’t read this file',
        message:
          'If it’s stored online, download it to your phone and try again.',
      };
  }
};
