import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { Audio, type AudioTagHandle } from 'react-native-audio-api';

import type { AudioPlayerProps } from '@services/audio/types';

import { getAudioContext, playbackOutput } from './playbackOutput';

export const NativeAudioPlayer = ({
  uri,
  isPlaying,
  volume,
  seekRequest,
  onPositionChange,
  onEnd,
  onInterruption,
  onError,
}: AudioPlayerProps): ReactElement => {
  const audioRef = useRef<AudioTagHandle>(null);
  const appliedSeekRef = useRef<typeof seekRequest>(null);
  const reportInterruption = useEffectEvent(onInterruption);
  const reportError = useEffectEvent(onError);

  // The native seek queue holds 16 entries and drains only after `play`, so a
  // seek waits until playback starts.
  useEffect(() => {
    if (isPlaying && appliedSeekRef.current !== seekRequest) {
      appliedSeekRef.current = seekRequest;
      audioRef.current?.seekToTime(seekRequest.positionSec);
    }
  }, [isPlaying, seekRequest]);

  useEffect(() => {
    const audio = audioRef.current;
    if (!audio || !isPlaying) {
      return;
    }
    const subscription = playbackOutput.subscribe({
      next: () => reportInterruption(),
      error: error => reportError(error),
    });
    audio.play();
    return () => {
      audio.pause();
      subscription.unsubscribe();
    };
  }, [isPlaying]);

  return (
    <Audio
      ref={audioRef}
      context={getAudioContext()}
      source={uri}
      volume={volume}
      onPositionChange={onPositionChange}
      onEnded={onEnd}
      onError={onError}
    />
  );
};
