import { toLocalDate } from '../calendar';
import type { RecordByTable, SyncedRecord, Timestamp } from '../records';

import { adjustmentImporter } from './adjustmentImporter';
import {
  classifyRows,
  type ClassifiedRows,
  type ProgressListener,
} from './classifyRows';
import type { SheetKind } from './columns';
import { createEquipmentResolver } from './equipmentResolver';
import type { ImportContext } from './importContext';
import type { RowContext } from './importer';
import type { Journal } from './journal';
import type { ColumnMatch } from './matchColumns';
import type { Sheet } from './parseSheet';
import { reedImporter } from './reedImporter';
import { createReedResolver } from './reedResolver';
import {
  resolveFormats,
  type ImportAnswers,
  type ImportQuestion,
} from './resolveFormats';
import { sessionImporter } from './sessionImporter';

export type ImportPlan = ClassifiedRows<RecordByTable[SheetKind]> & {
  kind: SheetKind;
  /** The records of `newRows`, with the new reeds and equipment that they use. */
  records: Journal;
};

export type ImportRequest = {
  sheet: Sheet;
  match: ColumnMatch;
  answers: ImportAnswers;
  onProgress: ProgressListener;
};

type Environment = { journal: Journal; now: Timestamp; createId: () => string };

/** Leaves out the reeds and equipment that only a skipped row created. */
const addReferencedRecords = (
  { reeds = [], sessions = [], adjustments = [] }: Partial<Journal>,
  context: RowContext,
): Journal => {
  const referencedIds = new Set([
    ...reeds.map(reed => reed.instrumentId),
    ...adjustments.map(adjustment => adjustment.reedId),
    ...sessions.flatMap(session => [
      session.reedId,
      session.instrumentId,
      session.mouthpieceId,
    ]),
  ]);
  const selectCreated = <R extends SyncedRecord>(
    records: R[],
    storedRecords: R[],
  ): R[] =>
    records
      .slice(storedRecords.length)
      .filter(({ id }) => referencedIds.has(id));

  const { journal } = context;
  return {
    instruments: selectCreated(context.instruments, journal.instruments),
    mouthpieces: selectCreated(context.mouthpieces, journal.mouthpieces),
    reeds: [...reeds, ...selectCreated(context.reeds, journal.reeds)],
    sessions,
    adjustments,
  };
};

/**
 * Works out what importing `sheet` would add to `journal`. Returns a question
 * instead when it needs an answer that `answers` lacks.
 */
export const planImport = async (
  { sheet, match, answers, onProgress }: ImportRequest,
  { journal, now, createId }: Environment,
): Promise<ImportPlan | ImportQuestion> => {
  await onProgress(0);
  const formats = resolveFormats(sheet, match, answers);
  if ('topic' in formats) {
    return formats;
  }

  const labelsWithoutInstrument: string[] = [];
  const importContext: ImportContext = {
    journal,
    now,
    today: toLocalDate(now),
    createSyncFields: id => ({
      id: id ?? createId(),
      updatedAt: 0,
      deleted: false,
    }),
    getFallbackInstrument: label => {
      labelsWithoutInstrument.push(label);
      return answers.instrument ?? 'other';
    },
  };
  const context: RowContext = {
    ...importContext,
    ...createReedResolver(importContext),
    ...createEquipmentResolver(importContext),
  };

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

  if (labelsWithoutInstrument.length > 0 && !answers.instrument) {
    return { topic: 'instrument', reedLabels: labelsWithoutInstrument };
  }
  const newRecords = { [kind]: rows.newRows.map(row => row.record) };
  return { ...rows, kind, records: addReferencedRecords(newRecords, context) };
};
