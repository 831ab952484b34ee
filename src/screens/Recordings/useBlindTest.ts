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

export const useBlindTest = ({
  playback,
  dispatch,
}: PlaybackProps): BlindTest => {
  const [trackOrder, setTrackOrder] = useState<number[] | null>(null);
  const [lastChoice, setLastChoice] = useState<
    BlindTestResult & { pairKey: string }
  >();
  const pairKey = playback.tracks.map(track => track.recording.id).join();

  return {
    trackOrder: playback.tracks.length === 2 ? trackOrder : null,
    result: lastChoice?.pairKey === pairKey ? lastChoice : null,
    startTest: () => {
      const order = Math.random() < 0.5 ? [0, 1] : [1, 0];
      // Without a pause, a change in the sound would reveal the order.
      dispatch({ type: 'pause' });
      dispatch({ type: 'switch', trackIndex: order[0] });
      setTrackOrder(order);
      setLastChoice(undefined);
    },
    cancelTest: () => setTrackOrder(null),
    chooseTrack: result => {
      dispatch({ type: 'switch', trackIndex: result.trackIndex });
      setTrackOrder(null);
      setLastChoice({ ...result, pairKey });
    },
  };
};
