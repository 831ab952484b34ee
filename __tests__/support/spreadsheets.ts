import type { Database } from '@nozbe/watermelondb';

import { saveImportedRecords } from '@database/spreadsheets';
import type { SheetKind } from '@domain/csv/columns';
import type { ImportAnswers } from '@domain/csv/import/resolveFormats';
import { suggestColumnMatch } from '@domain/csv/matchColumns';
import { exportSheet, previewImport, readSheet } from '@services/spreadsheets';
import type { PickedFile } from '@services/types';

export const buildPickedFile = (content: string | Buffer): PickedFile => {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    fileName: 'Reed log.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  };
};

/** A player's own sheet of sessions, with `rows` below its header. */
export const buildSessionSheet = (...rows: string[]) =>
  ['Date,Reed,Minutes,Rating', ...rows].join('\n');

export const exportText = async (database: Database, kind: SheetKind) =>
  (await exportSheet(database, kind)).text;

/** Resolves to the plan or the question, with the suggested column match. */
export const previewText = async (
  database: Database,
  text: string,
  answers: ImportAnswers = {},
) => {
  const sheet = await readSheet(buildPickedFile(text));
  const match = suggestColumnMatch(sheet.headers);
  return previewImport(database, {
    sheet,
    match,
    answers,
    onProgress: async () => {},
  });
};

/** Saves the import of `text`, and resolves to its plan. */
export const importText = async (
  database: Database,
  text: string,
  answers: ImportAnswers = { instrument: 'clarinet' },
) => {
  const result = await previewText(database, text, answers);
  if ('topic' in result) {
    throw new Error(`The import needs an answer for ${result.topic}`);
  }
  await saveImportedRecords(database, result.records);
  return result;
};
