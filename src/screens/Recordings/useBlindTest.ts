import { useState } from 'react';

import type { PlaybackProps } from '@components/audio/PlaybackOutput';

export type BlindTestResult = {
  trackIndex: number;
  /** Where the preferred track was in the shuffled order. */
  shuffledIndex: number;
};

export type BlindTest = {
  /** The track indexes in shuffled order, or null unless a test runs. */
  trackOrder: number[] | null;
  /** The last choice between the two loaded tracks. */
  result: BlindTestResult | null;
  startTest: () => void;
  cancelTest: () => void;
  chooseTrack: (result: BlindTestResult) => void;
};

type TestState = Pick<BlindTest, 'trackOrder' | 'result'>;

const IDLE_STATE: TestState = { trackOrder: null, result: null };

/** A test and its result last until either track is replaced or unloaded. */
export const useBlindTest = ({
  playback,
  dispatch,
}: PlaybackProps): BlindTest => {
  const pairKey = playback.tracks.map(track => track.recording.id).join();
  const [previousPairKey, setPreviousPairKey] = useState(pairKey);
  const [state, setState] = useState(IDLE_STATE);

  if (pairKey !== previousPairKey) {
    setPreviousPairKey(pairKey);
    setState(IDLE_STATE);
  }

  return {
    ...state,
    startTest: () => {
      const trackOrder = Math.random() < 0.5 ? [0, 1] : [1, 0];
      // Without a pause, a change in the sound would reveal the order.
      dispatch({ type: 'pause' });
      dispatch({ type: 'switch', trackIndex: trackOrder[0] });
      setState({ trackOrder, result: null });
    },
    cancelTest: () => setState(IDLE_STATE),
    chooseTrack: result => {
      dispatch({ type: 'switch', trackIndex: result.trackIndex });
      setState({ trackOrder: null, result });
    },
  };
};
