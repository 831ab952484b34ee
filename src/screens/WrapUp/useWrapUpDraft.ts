import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { updateRecord } from '@database/writes';
import { sessionNotesSchema, type WrapUpValues } from '@domain/sessionForm';
import { useConfirm } from '@hooks/useConfirm';
import { useRuntime } from '@hooks/useRuntime';
import { logError } from '@utils/logError';

type DraftStorageOptions = {
  sessionId: string;
  isDirty: boolean;
  getValues: () => WrapUpValues;
};

/**
 * Stores the rating and notes when the player leaves the screen or the app
 * without saving. Call the returned function once the draft is obsolete.
 */
export const useWrapUpDraft = ({
  sessionId,
  isDirty,
  getValues,
}: DraftStorageOptions): (() => void) => {
  const { database } = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isObsolete = useRef(false);

  const storeDraft = useCallback(async (): Promise<boolean> => {
    const { rating, notes } = getValues();
    try {
      await updateRecord(database, 'sessions', sessionId, {
        rating,
        notes: sessionNotesSchema.parse(notes),
      });
      return true;
    } catch (error) {
      logError(`Storing the draft of session ${sessionId} failed`, error);
      return false;
    }
  }, [database, getValues, sessionId]);

  const confirmLoss = (): Promise<boolean> =>
    confirm({
      title: 'Leave without your rating and notes?',
      message: 'They couldn’t be saved. The session itself is safe.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isObsolete.current || (await storeDraft()) || (await confirmLoss())) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    // The system may terminate a backgrounded app without notice.
    const subscription = AppState.addEventListener('change', state => {
      if (isDirty && state !== 'active') {
        storeDraft();
      }
    });
    return () => subscription.remove();
  }, [isDirty, storeDraft]);

  return () => {
    isObsolete.current = true;
  };
};
