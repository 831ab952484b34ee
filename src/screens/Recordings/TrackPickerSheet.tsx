import type { ReactElement } from 'react';

import type { PlaybackProps } from '@components/audio/PlaybackOutput';
import { BottomSheet } from '@components/BottomSheet';
import type { Recording } from '@domain/records';

import { TRACK_NAMES } from './trackNames';
import { TrackPickerList } from './TrackPickerList';

type TrackPickerSheetProps = PlaybackProps & {
  /** The reed whose recordings are offered first. */
  reedId: string;
  /** The track to add or replace, or null while the sheet is closed. */
  trackIndex: number | null;
  onClose: () => void;
};

export const TrackPickerSheet = ({
  playback,
  dispatch,
  reedId,
  trackIndex,
  onClose,
}: TrackPickerSheetProps): ReactElement => {
  const targetIndex = trackIndex ?? 1;

  const loadTrack = (recording: Recording): void => {
    const recordings = playback.tracks.map(track => track.recording);
    recordings[targetIndex] = recording;
    dispatch({ type: 'load', recordings });
    onClose();
  };

  return (
    <BottomSheet
      body="list"
      isVisible={trackIndex !== null}
      title={
        playback.tracks.length === 1
          ? 'Compare with'
          : `Choose recording ${TRACK_NAMES[targetIndex]}`
      }
      onClose={onClose}
    >
      <TrackPickerList
        reedId={reedId}
        excludedIds={playback.tracks.map(track => track.recording.id)}
        onSelect={loadTrack}
      />
    </BottomSheet>
  );
};
