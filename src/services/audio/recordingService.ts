import once from 'lodash/once';
import { v4 as createUuid } from 'uuid';

import {
  findByteLimit,
  MAX_RECORDING_SEC,
} from '@domain/audio/recordingLimits';
import type { CoreRuntime } from '@services/runtime';
import { recordingChanged, type RecordingNotice } from '@store/recordingSlice';
import { createTaskQueue } from '@utils/createTaskQueue';
import { logError } from '@utils/logError';

import { saveDraft } from './drafts';
import {
  loadDrafts,
  removeDraft,
  storeDraft,
  type RecordingDraft,
} from './draftStorage';
import { createLevelMeter, type LevelMeter } from './levelMeter';
import type { CaptureListener } from './types';

/** Counted in recorded audio: Android suspends timers while locked. */
const CHECKPOINT_INTERVAL_SEC = 5;

/** No method rejects: each reports a failure as the store's `notice`. */
export type RecordingService = {
  levelMeter: LevelMeter;
  /** Does nothing unless a session runs. */
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
  /** Saves what a terminated process or a failed save left behind. */
  recoverRecordings: () => Promise<void>;
};

export const createRecordingService = (
  core: CoreRuntime,
  refreshLocalFiles: () => Promise<void>,
): RecordingService => {
  const { store, services } = core;
  const { recorder, mediaFiles } = services.audio;
  const levelMeter = createLevelMeter();
  const enqueueTask = createTaskQueue();
  let activeDraft: RecordingDraft | null = null;

  const setIdle = (notice: RecordingNotice | null): void => {
    store.dispatch(recordingChanged({ status: 'idle', notice }));
  };

  const runTask = (
    task: () => Promise<void>,
    failureNotice: RecordingNotice,
  ): Promise<void> =>
    enqueueTask(() =>
      task().catch(error => {
        logError(`Recording task ended with ${failureNotice}`, error);
        setIdle(failureNotice);
      }),
    );

  const storeCheckpoint = async (
    draft: RecordingDraft,
  ): Promise<RecordingDraft> => {
    const measuredDraft = { ...draft, ...levelMeter.getMeasurements() };
    await storeDraft(services.keyValueStorage, measuredDraft).catch(error =>
      logError(`Storing the draft of recording ${draft.id} failed`, error),
    );
    return measuredDraft;
  };

  const endCapture = async (notice: RecordingNotice | null): Promise<void> => {
    const draft = activeDraft;
    if (!draft) {
      return;
    }
    activeDraft = null;
    store.dispatch(recordingChanged({ status: 'saving' }));
    // The closed segments are playable even when the last one fails to close.
    await recorder
      .stopCapture()
      .catch(error => logError('Stopping the capture failed', error));
    const isSaved = await saveDraft(core, await storeCheckpoint(draft));
    await refreshLocalFiles();
    setIdle(isSaved ? notice : 'unrecoverable');
  };

  const createListener = (draft: RecordingDraft): CaptureListener => {
    let nextCheckpointSec = 1;
    const stopWithNotice = once((notice: RecordingNotice) => {
      if (activeDraft === draft) {
        runTask(() => endCapture(notice), 'saveFailed');
      }
    });

    const runCheckpoint = async (): Promise<void> => {
      if (activeDraft !== draft) {
        return;
      }
      await storeCheckpoint(draft);
      const limit = findByteLimit(
        await recorder.getCapturedBytes(draft.id),
        await mediaFiles.getFreeBytes(),
      );
      if (limit) {
        stopWithNotice(limit);
      }
    };

    return {
      onSamples: (samples, sampleRate) => {
        levelMeter.addSamples(samples, sampleRate);
        const elapsedSec = levelMeter.getElapsedSec();
        if (elapsedSec >= MAX_RECORDING_SEC) {
          stopWithNotice('durationLimit');
        } else if (elapsedSec >= nextCheckpointSec) {
          nextCheckpointSec = elapsedSec + CHECKPOINT_INTERVAL_SEC;
          enqueueTask(runCheckpoint).catch(error =>
            logError('Checking the recording limits failed', error),
          );
        }
      },
      onPauseChange: isPaused =>
        store.dispatch(
          recordingChanged({ status: isPaused ? 'paused' : 'recording' }),
        ),
      onInterruption: () => stopWithNotice('interrupted'),
      onError: error => {
        logError(`Capture of recording ${draft.id} failed`, error);
        stopWithNotice('captureFailed');
      },
    };
  };

  const beginCapture = async (): Promise<void> => {
    const sessionId = store.getState().runningSession?.id;
    if (!sessionId || activeDraft) {
      return;
    }
    levelMeter.reset();
    store.dispatch(
      recordingChanged({ sessionId, status: 'starting', notice: null }),
    );
    if (!(await recorder.requestPermission())) {
      return setIdle('permissionDenied');
    }
    if (findByteLimit(0, await mediaFiles.getFreeBytes())) {
      return setIdle('insufficientStorage');
    }

    const draft = {
      ...levelMeter.getMeasurements(),
      id: createUuid(),
      sessionId,
      recordedAt: Date.now(),
    };
    await storeDraft(services.keyValueStorage, draft);
    activeDraft = draft;
    try {
      await recorder.startCapture(draft.id, createListener(draft));
    } catch (error) {
      activeDraft = null;
      await mediaFiles.deleteFile(draft.id);
      await removeDraft(services.keyValueStorage, draft.id);
      throw error;
    }
    store.dispatch(recordingChanged({ status: 'recording' }));
  };

  const saveAbandonedDrafts = async (): Promise<void> => {
    if (activeDraft) {
      return;
    }
    const drafts = await loadDrafts(services.keyValueStorage);
    // Latest first, so that an older draft that keeps failing blocks no other.
    for (const draft of drafts.reverse()) {
      const { sessionId } = draft;
      store.dispatch(
        recordingChanged({ sessionId, status: 'saving', notice: null }),
      );
      const isSaved = await saveDraft(core, draft);
      await refreshLocalFiles();
      setIdle(isSaved ? 'recovered' : 'unrecoverable');
    }
  };

  return {
    levelMeter,
    startRecording: () => runTask(beginCapture, 'startFailed'),
    stopRecording: () => runTask(() => endCapture(null), 'saveFailed'),
    recoverRecordings: () => runTask(saveAbandonedDrafts, 'saveFailed'),
  };
};
