import once from 'lodash/once';

import { MAX_RECORDING_SEC } from '@domain/audio/recordingLimits';
import type { RecordingNotice } from '@store/recordingSlice';
import { logError } from '@utils/logError';

import type { LevelMeter } from './levelMeter';
import type { CaptureListener } from './types';

// Counted in recorded audio, because Android suspends timers while locked.
const FIRST_CHECKPOINT_SEC = 1;
const CHECKPOINT_INTERVAL_SEC = 5;

type CaptureHandlers = Pick<CaptureListener, 'onPauseChange'> & {
  onCheckpoint: () => void;
  /** Called at most once, when the capture cannot go on. */
  onStopRequest: (notice: RecordingNotice) => void;
};

/** Feeds `levelMeter`, and turns a capture's events into `handlers` calls. */
export const createCaptureListener = (
  levelMeter: LevelMeter,
  handlers: CaptureHandlers,
): CaptureListener => {
  const requestStop = once(handlers.onStopRequest);
  let nextCheckpointSec = FIRST_CHECKPOINT_SEC;

  return {
    onSamples: (samples, sampleRate) => {
      levelMeter.addSamples(samples, sampleRate);
      const elapsedSec = levelMeter.getElapsedSec();
      if (elapsedSec >= MAX_RECORDING_SEC) {
        requestStop('durationLimit');
      } else if (elapsedSec >= nextCheckpointSec) {
        nextCheckpointSec = elapsedSec + CHECKPOINT_INTERVAL_SEC;
        handlers.onCheckpoint();
      }
    },
    onPauseChange: handlers.onPauseChange,
    onInterruption: () => requestStop('interrupted'),
    onError: error => {
      logError('The capture failed', error);
      requestStop('captureFailed');
    },
  };
};
