import memoize from 'lodash/memoize';
import { v4 as createUuid } from 'uuid';

import { findByteLimit } from '@domain/audio/recordingLimits';
import type { CoreRuntime } from '@services/runtime';
import { recordingChanged, type RecordingNotice } from '@store/recordingSlice';
import { createTaskQueue } from '@utils/createTaskQueue';
import { logError } from '@utils/logError';

import { createCaptureListener } from './captureListener';
import { finalizeRecordingDraft } from './drafts';
import {
  loadDrafts,
  removeDraft,
  storeDraft,
  type RecordingDraft,
} from './draftStorage';
import { createLevelMeter, type LevelMeter } from './levelMeter';
import type { CaptureListener, Recorder } from './types';

/** No method rejects: each reports a failure as the store's `notice`. */
export type RecordingService = {
  levelMeter: LevelMeter;
  /** Does nothing unless a session runs. */
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
  /** Saves what a terminated process or a failed save left behind. */
  recoverRecordings: () => Promise<void>;
  /** Ends any capture, and leaves its draft for the next runtime to recover. */
  releaseMicrophone: () => Promise<void>;
};

/** A recorder outlives the runtime when Android destroys the activity. */
const getTaskQueue = memoize((_recorder: Recorder) => createTaskQueue());

export const createRecordingService = (
  core: CoreRuntime,
  refreshLocalFiles: () => Promise<void>,
): RecordingService => {
  const { store, services } = core;
  const { recorder, mediaFiles } = services.audio;
  const levelMeter = createLevelMeter();
  const enqueueTask = getTaskQueue(recorder);
  let activeDraft: RecordingDraft | null = null;

  const setIdle = (notice: RecordingNotice | null): void => {
    store.dispatch(recordingChanged({ status: 'idle', notice }));
  };

  const runTask = (
    task: () => Promise<unknown>,
    failureNotice: RecordingNotice = 'saveFailed',
  ): Promise<void> =>
    enqueueTask(async () => {
      try {
        await task();
      } catch (error) {
        logError('A recording task failed', error);
        // A failed checkpoint leaves the capture running.
        if (!activeDraft) {
          setIdle(failureNotice);
        }
      }
    });

  const storeMeasurements = async (
    draft: RecordingDraft,
  ): Promise<RecordingDraft> => {
    const measuredDraft = { ...draft, ...levelMeter.getMeasurements() };
    await storeDraft(services.keyValueStorage, measuredDraft).catch(error =>
      logError(`Storing the draft of recording ${draft.id} failed`, error),
    );
    return measuredDraft;
  };

  /** Resolves to null when no capture was running. */
  const endCapture = async (): Promise<RecordingDraft | null> => {
    const draft = activeDraft;
    if (!draft) {
      return null;
    }
    activeDraft = null;
    store.dispatch(recordingChanged({ status: 'saving' }));
    // The closed segments are playable even when the last one fails to close.
    await recorder
      .stopCapture()
      .catch(error => logError('Stopping the capture failed', error));
    return storeMeasurements(draft);
  };

  const saveCapture = async (notice: RecordingNotice | null): Promise<void> => {
    const draft = await endCapture();
    if (draft) {
      const isSaved = await finalizeRecordingDraft(core, draft);
      await refreshLocalFiles();
      setIdle(isSaved ? notice : 'unrecoverable');
    }
  };

  const runCheckpoint = async (draft: RecordingDraft): Promise<void> => {
    await storeMeasurements(draft);
    const limit = findByteLimit(
      await recorder.getCapturedBytes(draft.id),
      await mediaFiles.getFreeBytes(),
    );
    if (limit) {
      await saveCapture(limit);
    }
  };

  const createListener = (draft: RecordingDraft): CaptureListener => {
    const runIfActive = (task: () => Promise<void>): Promise<void> =>
      runTask(async () => activeDraft === draft && task());
    return createCaptureListener(levelMeter, {
      onCheckpoint: () => runIfActive(() => runCheckpoint(draft)),
      onStopRequest: notice => runIfActive(() => saveCapture(notice)),
      onPauseChange: isPaused =>
        store.dispatch(
          recordingChanged({ status: isPaused ? 'paused' : 'recording' }),
        ),
    });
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
    try {
      await recorder.startCapture(draft.id, createListener(draft));
    } catch (error) {
      await mediaFiles.deleteFile(draft.id);
      await removeDraft(services.keyValueStorage, draft.id);
      throw error;
    }
    activeDraft = draft;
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
      const isSaved = await finalizeRecordingDraft(core, draft);
      await refreshLocalFiles();
      setIdle(isSaved ? 'recovered' : 'unrecoverable');
    }
  };

  return {
    levelMeter,
    startRecording: () => runTask(beginCapture, 'startFailed'),
    stopRecording: () => runTask(() => saveCapture(null)),
    recoverRecordings: () => runTask(saveAbandonedDrafts),
    releaseMicrophone: () => runTask(endCapture),
  };
};
