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
  /** Plays `recording`, or pauses it if it is sounding. */
  | { type: 'toggle'; recording: Recording }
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

const findTrackIndex = (tracks: Track[], { id }: Recording): number =>
  tracks.findIndex(track => track.recording.id === id);

/** Returns the id of the recording that can be heard, or null while paused. */
export const getPlayingRecordingId = (playback: Playback): string | null =>
  playback.isPlaying
    ? playback.tracks[playback.audibleIndex].recording.id
    : null;

const toggleRecording = (
  playback: Playback,
  recording: Recording,
): Playback => {
  const audibleIndex = findTrackIndex(playback.tracks, recording);
  const isPlaying = getPlayingRecordingId(playback) !== recording.id;
  return audibleIndex === -1
    ? { ...createPlayback([recording]), isPlaying }
    : { ...playback, audibleIndex, isPlaying };
};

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
            tracks[findTrackIndex(tracks, recording)]?.positionSec ?? 0,
          ),
        ),
        audibleIndex: 0,
        isPlaying: false,
      };
    case 'toggle':
      return toggleRecording(playback, action.recording);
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
