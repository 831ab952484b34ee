import { useEffect, useEffectEvent, useReducer } from 'react';

import type { PlaybackProps } from '@components/audio/PlaybackOutput';
import { observeQuery } from '@database/observeQuery';
import {
  fetchExistingRecordingIds,
  RECORDING_TABLES,
} from '@database/recordings';
import { createPlayback, reducePlayback } from '@domain/audio/playback';
import type { Recording } from '@domain/records';
import { useRuntime } from '@hooks/useRuntime';
import { logError } from '@utils/logError';

/** Unloads a track once it is deleted, and falls back to `defaultRecording`. */
export const useListPlayback = (defaultRecording: Recording): PlaybackProps => {
  const { database } = useRuntime();
  const [playback, dispatch] = useReducer(
    reducePlayback,
    [defaultRecording],
    createPlayback,
  );
  const loadedRecordings = playback.tracks.map(track => track.recording);
  const loadedIdList = loadedRecordings.map(({ id }) => id).join();

  const keepRecordings = useEffectEvent((existingIds: string[]) => {
    const remaining = loadedRecordings.filter(({ id }) =>
      existingIds.includes(id),
    );
    if (remaining.length < loadedRecordings.length) {
      const recordings = remaining.length > 0 ? remaining : [defaultRecording];
      dispatch({ type: 'load', recordings });
    }
  });

  // Also runs for a new default, because the previous one may be the deleted one.
  useEffect(() => {
    const subscription = observeQuery(database, RECORDING_TABLES, () =>
      fetchExistingRecordingIds(database, loadedIdList.split(',')),
    ).subscribe({
      next: existingIds => keepRecordings(existingIds),
      error: error => logError('Observing the loaded tracks failed', error),
    });
    return () => subscription.unsubscribe();
  }, [database, loadedIdList, defaultRecording.id]);

  return { playback, dispatch };
};
