import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type Dispatch,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import noop from 'lodash/noop';

import {
  getTrackVolume,
  type Playback,
  type PlaybackAction,
} from '@domain/audio/playback';
import { useAppSelector } from '@hooks/useAppSelector';
import { useAudioFocus } from '@hooks/useAudioFocus';
import { useRuntime } from '@hooks/useRuntime';
import { useToast } from '@hooks/useToast';
import { selectIsRecording } from '@store/recordingSlice';
import { logError } from '@utils/logError';

import { LOAD_FAILURE_MESSAGES } from './messages';

export type PlaybackProps = {
  playback: Playback;
  dispatch: Dispatch<PlaybackAction>;
};

/** Makes `playback` audible, once every track's file is on this device. */
export const PlaybackOutput = ({
  playback,
  dispatch,
}: PlaybackProps): ReactElement => {
  const { audio, services } = useRuntime();
  const { AudioPlayer } = services.audio;
  const showToast = useToast();
  const isRecording = useAppSelector(selectIsRecording);
  const [uriById, setUriById] = useState<Partial<Record<string, string>>>({});

  const { tracks, isPlaying } = playback;
  const unloadedRecording = tracks
    .map(track => track.recording)
    .find(recording => !uriById[recording.id]);

  const pausePlayback = (): void => dispatch({ type: 'pause' });
  const pauseWithMessage = (message: string): void => {
    pausePlayback();
    showToast(message);
  };
  const reportFailure = useEffectEvent(pauseWithMessage);
  const reportPosition = useCallback(
    (positionSec: number) => dispatch({ type: 'progress', positionSec }),
    [dispatch],
  );

  useAudioFocus(isPlaying, pausePlayback);

  useEffect(() => {
    if (isPlaying && isRecording) {
      reportFailure('Turn off recording to listen.');
    }
  }, [isPlaying, isRecording]);

  useEffect(() => {
    if (!isPlaying || !unloadedRecording) {
      return;
    }
    let isCurrent = true;
    audio.loadFile(unloadedRecording).then(result => {
      if ('uri' in result) {
        setUriById(uris => ({ ...uris, [unloadedRecording.id]: result.uri }));
      } else if (isCurrent) {
        reportFailure(LOAD_FAILURE_MESSAGES[result.failure]);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [audio, isPlaying, unloadedRecording]);

  return (
    <View style={styles.output}>
      {tracks.map(({ recording, seekRequest }, index) => {
        const uri = uriById[recording.id];
        return uri ? (
          <AudioPlayer
            key={recording.id}
            uri={uri}
            isPlaying={isPlaying && !isRecording && !unloadedRecording}
            volume={getTrackVolume(playback, index)}
            seekRequest={seekRequest}
            onPositionChange={index === 0 ? reportPosition : noop}
            onEnd={() => dispatch({ type: 'end' })}
            onInterruption={pausePlayback}
            onError={error => {
              logError(`Playing recording ${recording.id} failed`, error);
              // Unmounts the player, so that the next attempt starts afresh.
              setUriById(uris => ({ ...uris, [recording.id]: undefined }));
              pauseWithMessage('Couldn’t play this recording.');
            }}
          />
        ) : null;
      })}
    </View>
  );
};

const styles = StyleSheet.create({ output: { position: 'absolute' } });
