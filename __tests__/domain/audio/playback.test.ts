import fc from 'fast-check';

import {
  createPlayback,
  getPlayingRecordingId,
  getTrackVolume,
  reducePlayback,
  type Playback,
  type PlaybackAction,
} from '@domain/audio/playback';

import { buildRecording } from '../../support/records';

const quiet = buildRecording({ durationSec: 100, loudnessDb: -26 });
const loud = buildRecording({ durationSec: 60, loudnessDb: -20 });

/** Starts from `quiet` playing at 30 s, with `loud` aligned at 10 s. */
const applyActions = (...actions: PlaybackAction[]) => {
  const setupActions: PlaybackAction[] = [
    { type: 'seek', trackIndex: 0, positionSec: 30 },
    { type: 'seek', trackIndex: 1, positionSec: 10 },
    { type: 'toggle', recording: quiet },
  ];
  return [...setupActions, ...actions].reduce(
    reducePlayback,
    createPlayback([quiet, loud]),
  );
};

const getPositions = ({ tracks }: Playback) =>
  tracks.map(track => track.positionSec);

test('scrubbing one side leaves the other where it is', () => {
  const playback = applyActions({
    type: 'seek',
    trackIndex: 1,
    positionSec: 45,
  });

  expect(getPositions(playback)).toEqual([30, 45]);
});

test('both sides advance together', () => {
  const playback = applyActions({ type: 'progress', positionSec: 34 });

  expect(getPositions(playback)).toEqual([34, 14]);
});

test('a skip stops where the first side runs out', () => {
  const playback = applyActions({ type: 'skip', offsetSec: -25 });

  expect(getPositions(playback)).toEqual([20, 0]);
});

test('only scrubbing changes the alignment', () => {
  const action = fc.oneof<fc.Arbitrary<PlaybackAction>[]>(
    fc
      .integer({ min: -200, max: 200 })
      .map(offsetSec => ({ type: 'skip', offsetSec })),
    fc.nat(110).map(positionSec => ({ type: 'progress', positionSec })),
    fc.nat(1).map(trackIndex => ({ type: 'switch', trackIndex })),
    fc.constant({ type: 'toggle', recording: loud }),
    fc.constant({ type: 'end' }),
  );
  fc.assert(
    fc.property(fc.array(action), actions => {
      const [firstSec, secondSec] = getPositions(applyActions(...actions));

      expect(firstSec - secondSec).toBe(20);
    }),
  );
});

test('switching sides causes no seek', () => {
  const playback = applyActions();

  const switched = reducePlayback(playback, { type: 'switch', trackIndex: 1 });

  expect(switched.tracks).toBe(playback.tracks);
});

test('the end of either side pauses and rewinds both', () => {
  const playback = applyActions({ type: 'end' });

  expect(getPlayingRecordingId(playback)).toBeNull();
  expect(getPositions(playback)).toEqual([20, 0]);
});

test('an alignment that leaves nothing to play is reset at the end', () => {
  const playback = applyActions(
    { type: 'seek', trackIndex: 0, positionSec: 0 },
    { type: 'seek', trackIndex: 1, positionSec: 60 },
    { type: 'end' },
  );

  expect(getPositions(playback)).toEqual([0, 0]);
});

test('replacing one side keeps the position of the other', () => {
  const playback = applyActions({
    type: 'load',
    recordings: [quiet, buildRecording()],
  });

  expect(getPositions(playback)).toEqual([30, 0]);
});

test('playing a third recording plays it alone', () => {
  const recording = buildRecording();

  const playback = applyActions({ type: 'toggle', recording });

  expect(playback).toMatchObject({ isPlaying: true, tracks: [{ recording }] });
});

test('the louder side is turned down to match', () => {
  const playback = applyActions({ type: 'switch', trackIndex: 1 });

  expect(getTrackVolume(playback, 1)).toBeCloseTo(0.5);
});
