import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { AudioPlayerProps } from '@services/audio/types';

export const BrowserAudioPlayer = ({
  uri,
  isPlaying,
  volume,
  seekRequest,
  onPositionChange,
  onEnd,
  onError,
}: AudioPlayerProps): ReactElement => {
  const audioRef = useRef<HTMLAudioElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (audioRef.current) {
      audioRef.current.volume = volume;
    }
  }, [volume]);

  useEffect(() => {
    if (audioRef.current) {
      audioRef.current.currentTime = seekRequest.positionSec;
    }
  }, [seekRequest]);

  useEffect(() => {
    const audio = audioRef.current;
    if (!audio || !isPlaying) {
      return;
    }
    audio.play().catch((error: DOMException) => {
      // A pause before playback begins aborts `play`.
      if (error.name !== 'AbortError') {
        reportError(error);
      }
    });
    return () => audio.pause();
  }, [isPlaying]);

  return (
    <audio
      ref={audioRef}
      src={uri}
      preload="auto"
      onTimeUpdate={event => onPositionChange(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={event => onError(event.currentTarget.error)}
    />
  );
};
