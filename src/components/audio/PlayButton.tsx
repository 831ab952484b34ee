import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PressableOpacity } from '@components/PressableOpacity';
import { useAppSelector } from '@hooks/useAppSelector';

import type { PlaybackProps } from './PlaybackOutput';
import { PlayIndicator, type PlayIndicatorProps } from './PlayIndicator';

type PlayButtonProps = PlaybackProps &
  Pick<PlayIndicatorProps, 'variant' | 'size'> & {
    /** Follows "Play" or "Pause" in the button's name. */
    subject?: string;
  };

export const PlayButton = ({
  playback: { tracks, audibleIndex, isPlaying },
  dispatch,
  subject = '',
  ...indicatorProps
}: PlayButtonProps): ReactElement => {
  const downloadProgress = useAppSelector(state =>
    tracks
      .map(track => state.media.downloadProgress[track.recording.id])
      .find(progress => progress !== undefined),
  );
  const { recording } = tracks[audibleIndex];

  return (
    <PressableOpacity
      aria-label={`${isPlaying ? 'Pause' : 'Play'} ${subject}`.trim()}
      aria-busy={downloadProgress !== undefined}
      onPress={() => dispatch({ type: 'toggle', recording })}
      style={styles.button}
    >
      <PlayIndicator
        isPlaying={isPlaying}
        downloadProgress={downloadProgress}
        {...indicatorProps}
      />
    </PressableOpacity>
  );
};

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
