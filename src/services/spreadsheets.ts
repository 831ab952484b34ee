import type { Database } from '@nozbe/watermelondb';
import { v4 as createUuid } from 'uuid';

import {
  fetchJournalForExport,
  fetchJournalForImport,
} from '@database/spreadsheets';
import { toLocalDate } from '@domain/calendar';
import type { SheetKind } from '@domain/csv/columns';
import { FileRefusedError } from '@domain/csv/errors';
import { formatSheet } from '@domain/csv/formatSheet';
import {
  planImport,
  type ImportPlan,
  type ImportRequest,
} from '@domain/csv/import/planImport';
import type { ImportQuestion } from '@domain/csv/import/resolveFormats';
import {
  MAX_IMPORT_BYTES,
  parseSheet,
  type Sheet,
} from '@domain/csv/parseSheet';

import type { PickedFile, SharedFile } from './types';

export const exportSheet = async (
  database: Database,
  kind: SheetKind,
): Promise<SharedFile & { text: string }> => ({
  fileName: `Reedwell ${kind} ${toLocalDate(Date.now())}.csv`,
  mimeType: 'text/csv',
  text: formatSheet(kind, await fetchJournalForExport(database, kind)),
});

/** Rejects with `FileRefusedError` when `file` is not a sheet within the limits. */
export const readSheet = async (file: PickedFile): Promise<Sheet> => {
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    throw new FileRefusedError('tooLarge');
  }
  return parseSheet(await file.readBytes());
};

/** Compares the sheet of `request` with the stored journal, and writes nothing. */
export const previewImport = async (
  database: Database,
  request: ImportRequest,
): Promise<ImportPlan | ImportQuestion> =>
  planImport(request, {
    journal: await fetchJournalForImport(database, request.match.kind),
    now: Date.now(),
    createId: createUuid,
  });
