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

type Environment = { journal: Journal; now: Timestamp; createId: () => string };

/** Returns the `records` with one of `ids` that a resolver added after `storedRecords`. */
const selectCreated = <R extends SyncedRecord>(
  records: R[],
  storedRecords: R[],
  ids: (string | null)[],
): R[] => {
  const idSet = new Set(ids);
  return records.slice(storedRecords.length).filter(({ id }) => idSet.has(id));
};

/** Leaves out the reeds and equipment that only a skipped row created. */
const addReferencedRecords = (
  { reeds = [], sessions = [], adjustments = [] }: Partial<Journal>,
  context: RowContext,
): Journal => {
  const { journal } = context;
  const reedIds = [...sessions, ...adjustments].map(({ reedId }) => reedId);
  const newReeds = [
    ...reeds,
    ...selectCreated(context.reeds, journal.reeds, reedIds),
  ];
  return {
    instruments: selectCreated(
      context.instruments,
      journal.instruments,
      [...newReeds, ...sessions].map(({ instrumentId }) => instrumentId),
    ),
    mouthpieces: selectCreated(
      context.mouthpieces,
      journal.mouthpieces,
      sessions.map(({ mouthpieceId }) => mouthpieceId),
    ),
    reeds: newReeds,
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
  const equipmentContext = {
    ...importContext,
    ...createEquipmentResolver(importContext),
  };
  const context = {
    ...equipmentContext,
    ...createReedResolver(equipmentContext),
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
  return {
    ...rows,
    kind,
    isExport: 'reedId' in indexByField,
    records: addReferencedRecords(newRecords, context),
  };
};
