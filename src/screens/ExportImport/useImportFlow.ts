import { useEffect, useRef, useState } from 'react';

import { saveImportedRecords } from '@database/spreadsheets';
import { FileRefusedError } from '@domain/csv/errors';
import type { ImportPlan } from '@domain/csv/import/planImport';
import type {
  ImportAnswers,
  ImportQuestion,
} from '@domain/csv/import/resolveFormats';
import { suggestColumnMatch, type ColumnMatch } from '@domain/csv/matchColumns';
import type { Sheet } from '@domain/csv/parseSheet';
import { useAction, type Action } from '@hooks/useAction';
import { useRuntime } from '@hooks/useRuntime';
import { previewImport, readSheet } from '@services/spreadsheets';
import type { PickedFile } from '@services/types';
import { logError } from '@utils/logError';
import { waitUnlessAborted } from '@utils/waitUnlessAborted';

type MatchedSheet = { sheet: Sheet; match: ColumnMatch };

type ImportState =
  | { step: 'opening' }
  | { step: 'refused'; refusal: FileRefusedError | null }
  | { step: 'matching'; source: MatchedSheet }
  | { step: 'reading'; source: MatchedSheet; progress: number }
  | {
      step: 'question';
      source: MatchedSheet;
      question: ImportQuestion;
      answers: ImportAnswers;
    }
  | { step: 'preview'; source: MatchedSheet; plan: ImportPlan }
  | { step: 'done'; plan: ImportPlan };

type ImportFlowResult = {
  state: ImportState;
  /** Also stops a read in progress. */
  showMatch: (source: MatchedSheet) => void;
  /** Leads to the preview, or to the next question that `answers` leave open. */
  readRows: (source: MatchedSheet, answers: ImportAnswers) => Promise<void>;
  savePlan: Action<[ImportPlan]>;
};

const toRefusedState = (error: unknown): ImportState => {
  if (error instanceof FileRefusedError) {
    return { step: 'refused', refusal: error };
  }
  logError('Reading the CSV file failed', error);
  return { step: 'refused', refusal: null };
};

const openFile = async (file: PickedFile): Promise<ImportState> => {
  try {
    const sheet = await readSheet(file);
    const match = suggestColumnMatch(sheet.headers);
    return { step: 'matching', source: { sheet, match } };
  } catch (error) {
    return toRefusedState(error);
  }
};

export const useImportFlow = (file: PickedFile): ImportFlowResult => {
  const { database } = useRuntime();
  const [state, setState] = useState<ImportState>({ step: 'opening' });
  const readControllerRef = useRef<AbortController>(null);

  useEffect(() => {
    setState({ step: 'opening' });
    openFile(file).then(setState);
    return () => readControllerRef.current?.abort();
  }, [file]);

  const showMatch = (source: MatchedSheet): void => {
    readControllerRef.current?.abort();
    setState({ step: 'matching', source });
  };

  const readRows = async (
    source: MatchedSheet,
    answers: ImportAnswers,
  ): Promise<void> => {
    readControllerRef.current?.abort();
    readControllerRef.current = new AbortController();
    const { signal } = readControllerRef.current;

    // Yields to the event loop, for rendering and for a press on Cancel.
    const onProgress = async (progress: number): Promise<void> => {
      await waitUnlessAborted(0, signal);
      setState({ step: 'reading', source, progress });
    };

    setState({ step: 'reading', source, progress: 0 });
    try {
      const result = await previewImport(database, {
        ...source,
        answers,
        onProgress,
      });
      setState(
        'topic' in result
          ? { step: 'question', source, question: result, answers }
          : { step: 'preview', source, plan: result },
      );
    } catch (error) {
      if (!signal.aborted) {
        setState(toRefusedState(error));
      }
    }
  };

  const savePlan = useAction(async (plan: ImportPlan) => {
    await saveImportedRecords(database, plan.records);
    setState({ step: 'done', plan });
  }, 'Couldn’t import that, so nothing was added. Please try again.');

  return { state, showMatch, readRows, savePlan };
};
