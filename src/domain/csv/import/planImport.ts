import type { RecordByTable, SyncedRecord } from '../../records';
import type { SheetKind } from '../columns';
import type { Journal } from '../journal';
import type { ColumnMatch } from '../matchColumns';
import type { Sheet } from '../parseSheet';

import { adjustmentImporter } from './adjustmentImporter';
import {
  classifyRows,
  type ClassifiedRows,
  type ProgressListener,
} from './classifyRows';
import {
  createImportContext,
  type ImportContext,
  type ImportEnvironment,
} from './importContext';
import type { RecordIndex } from './recordIndex';
import { reedImporter } from './reedImporter';
import {
  resolveFormats,
  type ImportAnswers,
  type ImportQuestion,
} from './resolveFormats';
import { sessionImporter } from './sessionImporter';

export type ImportPlan = ClassifiedRows<RecordByTable[SheetKind]> & {
  kind: SheetKind;
  /** The sheet is Reedwell's own, and so describes its reeds in full. */
  isExport: boolean;
  /** The records of `newRows`, with the new reeds and equipment that they use. */
  records: Journal;
};

export type ImportRequest = {
  sheet: Sheet;
  match: ColumnMatch;
  answers: ImportAnswers;
  onProgress: ProgressListener;
};

const selectCreated = <R extends SyncedRecord>(
  { createdRecords }: RecordIndex<R>,
  ids: (string | null)[],
): R[] => {
  const idSet = new Set(ids);
  return createdRecords.filter(({ id }) => idSet.has(id));
};

/** Leaves out the reeds and equipment that only a skipped row created. */
const addReferencedRecords = (
  { reeds = [], sessions = [], adjustments = [] }: Partial<Journal>,
  context: ImportContext,
): Journal => {
  const reedIds = [...sessions, ...adjustments].map(({ reedId }) => reedId);
  const newReeds = [...reeds, ...selectCreated(context.reeds, reedIds)];
  const instrumentIds = [...newReeds, ...sessions].map(
    ({ instrumentId }) => instrumentId,
  );
  const mouthpieceIds = sessions.map(({ mouthpieceId }) => mouthpieceId);
  return {
    instruments: selectCreated(context.instruments, instrumentIds),
    mouthpieces: selectCreated(context.mouthpieces, mouthpieceIds),
    reeds: newReeds,
    sessions,
    adjustments,
  };
};

/**
 * Calculates what importing `sheet` would add to the journal. Returns a question
 * instead when it needs an answer that `answers` lacks.
 */
export const planImport = async (
  { sheet, match, answers, onProgress }: ImportRequest,
  environment: ImportEnvironment,
): Promise<ImportPlan | ImportQuestion> => {
  await onProgress(0);
  const formats = resolveFormats(sheet, match, answers);
  if ('topic' in formats) {
    return formats;
  }

  const { journal } = environment;
  const context = createImportContext(
    environment,
    answers.instrument ?? 'other',
  );
  const { kind, indexByField } = match;
  const layout = { ...formats, headers: sheet.headers, indexByField };
  const source = { rows: sheet.rows, layout, context, onProgress };
  const classifiersByKind = {
    reeds: () => classifyRows(reedImporter, journal.reeds, source),
    sessions: () => classifyRows(sessionImporter, journal.sessions, source),
    adjustments: () =>
      classifyRows(adjustmentImporter, journal.adjustments, source),
  };
  const rows = await classifiersByKind[kind]();

  // Only reading every row shows whether a new reed lacks an instrument.
  const { labelsWithoutInstrument } = context;
  if (labelsWithoutInstrument.length > 0 && !answers.instrument) {
    return { topic: 'instrument', reedLabels: labelsWithoutInstrument };
  }
  const newRecords = { [kind]: rows.newRows.map(row => row.record) };
  return {
    ...rows,
    kind,
    isExport: 'reedId' in indexByField,
    records: addReferencedRecords(newRecords, context),
  };
};
