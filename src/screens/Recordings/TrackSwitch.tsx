import type { ReactElement } from 'react';

import type { PlaybackProps } from '@components/audio/PlaybackOutput';
import { SegmentedControl } from '@components/SegmentedControl';

type TrackSwitchProps = PlaybackProps & {
  /** The track index behind each of `names`. */
  trackOrder: number[];
  names: string[];
};

export const TrackSwitch = ({
  playback,
  dispatch,
  trackOrder,
  names,
}: TrackSwitchProps): ReactElement => (
  <SegmentedControl
    label="Recording to listen to"
    options={trackOrder.map((trackIndex, index) => ({
      value: trackIndex,
      label: `Listen to ${names[index]}`,
    }))}
    value={playback.audibleIndex}
    onChange={trackIndex => dispatch({ type: 'switch', trackIndex })}
  />
);
