import { act, cleanup, render, screen } from '@testing-library/react-native';

import { NativeAudioPlayer } from '@services/native/audio/NativeAudioPlayer';

import {
  audioApi,
  audioContext,
  audioHandle,
  systemEvents,
} from '../../../support/native/audioApi';

jest.mock(
  'react-native-audio-api',
  () => require('../../../support/native/audioApi').audioApi,
);

const PROPS = {
  uri: 'file:///recordings/first.m4a',
  isPlaying: false,
  volume: 1,
  seekRequest: { positionSec: 0 },
  onPositionChange: jest.fn(),
  onEnd: jest.fn(),
  onInterruption: jest.fn(),
  onError: jest.fn(),
};

const flushOutputChanges = () => act(async () => {});

afterEach(async () => {
  cleanup();
  await flushOutputChanges();
});

test('scrubbing before the first play sends one seek, not a queue of them', () => {
  render(<NativeAudioPlayer {...PROPS} />);
  for (let positionSec = 1; positionSec < 20; positionSec++) {
    screen.rerender(
      <NativeAudioPlayer {...PROPS} seekRequest={{ positionSec }} />,
    );
  }

  screen.rerender(
    <NativeAudioPlayer
      {...PROPS}
      seekRequest={{ positionSec: 20 }}
      isPlaying
    />,
  );

  expect(audioHandle.seekToTime.mock.calls).toEqual([[20]]);
});

test('resuming does not repeat the last seek', () => {
  render(<NativeAudioPlayer {...PROPS} isPlaying />);
  screen.rerender(<NativeAudioPlayer {...PROPS} />);

  screen.rerender(<NativeAudioPlayer {...PROPS} isPlaying />);

  expect(audioHandle.play).toHaveBeenCalledTimes(2);
  expect(audioHandle.seekToTime).toHaveBeenCalledTimes(1);
});

test('playing restores the playback category that recording replaced', () => {
  render(<NativeAudioPlayer {...PROPS} isPlaying />);

  expect(audioApi.AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playback',
    iosMode: 'default',
  });
});

test('the output is suspended only after the last player stops', async () => {
  const first = render(<NativeAudioPlayer {...PROPS} isPlaying />);
  const second = render(<NativeAudioPlayer {...PROPS} isPlaying />);

  first.unmount();
  await flushOutputChanges();
  expect(audioContext.suspend).not.toHaveBeenCalled();

  second.unmount();
  await flushOutputChanges();
  expect(audioContext.suspend).toHaveBeenCalledTimes(1);
});

test('the next player resumes the output only once it has been suspended', async () => {
  let finishSuspend = () => {};
  audioContext.suspend.mockReturnValueOnce(
    new Promise(resolve => {
      finishSuspend = () => resolve(true);
    }),
  );
  render(<NativeAudioPlayer key="first" {...PROPS} isPlaying />);

  screen.rerender(<NativeAudioPlayer key="second" {...PROPS} isPlaying />);
  await flushOutputChanges();
  expect(audioContext.resume).toHaveBeenCalledTimes(1);

  await act(async () => finishSuspend());
  expect(audioContext.resume).toHaveBeenCalledTimes(2);
});

test.each([
  ['interruption', { type: 'began' }, 1],
  ['interruption', { type: 'ended' }, 0],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['routeChange', { reason: 'CategoryChange' }, 0],
])('%s %j interrupts playback %i times', (name, event, expectedCount) => {
  render(<NativeAudioPlayer {...PROPS} isPlaying />);

  systemEvents.emit(name, event);

  expect(PROPS.onInterruption).toHaveBeenCalledTimes(expectedCount);
});
