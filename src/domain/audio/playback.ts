import clamp from 'lodash/clamp';

import type { Recording } from '../records';

import { calculateMatchingGain } from './loudness';

export type Track = {
  recording: Recording;
  positionSec: number;
  /** Replaced whenever the player has to seek. */
  seekRequest: { positionSec: number };
};

/** One track, or two for A/B. Both of two play, and one of them is muted. */
export type Playback = {
  tracks: Track[];
  audibleIndex: number;
  isPlaying: boolean;
};

export type PlaybackAction =
  | { type: 'load'; recordings: Recording[] }
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'switch'; trackIndex: number }
  | { type: 'seek'; trackIndex: number; positionSec: number }
  | { type: 'skip'; offsetSec: number }
  /** The position of the first track, which is the clock for both. */
  | { type: 'progress'; positionSec: number }
  | { type: 'end' };

const createTrack = (recording: Recording, targetSec: number): Track => {
  const positionSec = clamp(targetSec, 0, recording.durationSec);
  return { recording, positionSec, seekRequest: { positionSec } };
};

export const createPlayback = (recordings: Recording[]): Playback => ({
  tracks: recordings.map(recording => createTrack(recording, 0)),
  audibleIndex: 0,
  isPlaying: false,
});

const getRemainingSec = (tracks: Track[]): number =>
  Math.min(
    ...tracks.map(track => track.recording.durationSec - track.positionSec),
  );

/** Limits `offsetSec` to what every track can move, so that they stay aligned. */
const clampOffset = (tracks: Track[], offsetSec: number): number =>
  clamp(
    offsetSec,
    -Math.min(...tracks.map(track => track.positionSec)),
    getRemainingSec(tracks),
  );

const skipTracks = (tracks: Track[], offsetSec: number): Track[] => {
  const shiftSec = clampOffset(tracks, offsetSec);
  return tracks.map(track =>
    createTrack(track.recording, track.positionSec + shiftSec),
  );
};

const advanceTracks = (tracks: Track[], clockSec: number): Track[] => {
  const shiftSec = clampOffset(tracks, clockSec - tracks[0].positionSec);
  return tracks.map(track => ({
    ...track,
    positionSec: track.positionSec + shiftSec,
  }));
};

/** Keeps the alignment, unless that leaves less than a second to play. */
const rewindTracks = (tracks: Track[]): Track[] => {
  const alignedTracks = skipTracks(tracks, -Infinity);
  return getRemainingSec(alignedTracks) >= 1
    ? alignedTracks
    : tracks.map(track => createTrack(track.recording, 0));
};

export const findTrack = (
  { tracks }: Playback,
  recordingId: string,
): Track | undefined =>
  tracks.find(track => track.recording.id === recordingId);

export const reducePlayback = (
  playback: Playback,
  action: PlaybackAction,
): Playback => {
  const { tracks } = playback;
  switch (action.type) {
    case 'load':
      return {
        tracks: action.recordings.map(recording =>
          createTrack(
            recording,
            findTrack(playback, recording.id)?.positionSec ?? 0,
          ),
        ),
        audibleIndex: 0,
        isPlaying: false,
      };
    case 'play':
      return { ...playback, isPlaying: tracks.length > 0 };
    case 'pause':
      return playback.isPlaying ? { ...playback, isPlaying: false } : playback;
    case 'switch':
      return { ...playback, audibleIndex: action.trackIndex };
    case 'seek':
      return {
        ...playback,
        // The other track seeks too, so that it is exactly where it is shown.
        tracks: tracks.map((track, index) =>
          createTrack(
            track.recording,
            index === action.trackIndex
              ? action.positionSec
              : track.positionSec,
          ),
        ),
      };
    case 'skip':
      return { ...playback, tracks: skipTracks(tracks, action.offsetSec) };
    case 'progress':
      return playback.isPlaying
        ? { ...playback, tracks: advanceTracks(tracks, action.positionSec) }
        : playback;
    case 'end':
      return { ...playback, tracks: rewindTracks(tracks), isPlaying: false };
  }
};

/** Returns 0 for the muted track, and matches the other to the quieter one. */
export const getTrackVolume = (
  { tracks, audibleIndex }: Playback,
  trackIndex: number,
): number =>
  trackIndex === audibleIndex
    ? calculateMatchingGain(
        tracks[trackIndex].recording.loudnessDb,
        Math.min(...tracks.map(track => track.recording.loudnessDb)),
      )
    : 0;
