import { act, screen, userEvent } from '@testing-library/react-native';

import { startTestSession } from '../support/recording';
import { pressButton, renderApp } from '../support/renderApp';

const renderSession = async () => {
  const app = await renderApp();
  await act(() => startTestSession(app));
  await act(async () => app.navigation.navigate('Session'));
  return { ...app.services, ...app.services.audio };
};

const toggleRecording = async () =>
  userEvent.press(await screen.findByRole('switch', { name: 'Record audio' }));

const recordAudio = async (
  { recorder }: Awaited<ReturnType<typeof renderSession>>,
  durationSec: number,
) => {
  await toggleRecording();
  await screen.findByText('Recording');
  await act(async () => recorder.emitAudio(durationSec));
};

test('a running recording shows its level and elapsed time', async () => {
  await recordAudio(await renderSession(), 130);

  expect(screen.getByText('02:10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Microphone level')).toBeOnTheScreen();
});

test('a denied microphone links to the system settings', async () => {
  const { recorder, system } = await renderSession();
  recorder.requestPermission.mockResolvedValue(false);
  await toggleRecording();
  await screen.findByText('Microphone access off – enable in settings.');

  await pressButton('Open settings');

  expect(system.openAppSettings).toHaveBeenCalledTimes(1);
});

test('a recording that stops by itself says why', async () => {
  const devices = await renderSession();
  await recordAudio(devices, 5);

  await act(async () => devices.recorder.getListener()?.onInterruption());

  expect(await screen.findByText(/took the microphone/)).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: 'Record audio' }),
  ).not.toBeChecked();
});

test('Wrap-up shows the recording that was running at Stop', async () => {
  await recordAudio(await renderSession(), 340);

  await pressButton('Stop');

  expect(await screen.findByText('5:40')).toBeOnTheScreen();
});

test('Wrap-up offers to save a recording again after a failure', async () => {
  const devices = await renderSession();
  await recordAudio(devices, 5);
  devices.recorder.joinSegments.mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Stop');

  await pressButton('Try again');

  expect(
    await screen.findByRole('button', { name: 'Play recording 1' }),
  ).toBeOnTheScreen();
});

test('starting one player pauses another', async () => {
  const devices = await renderSession();
  await recordAudio(devices, 5);
  await toggleRecording();
  await screen.findByText('1 saved');
  await recordAudio(devices, 5);
  await pressButton('Stop');
  await pressButton('Play recording 1');

  await pressButton('Play recording 2');

  const players = screen.getAllByTestId('audio-player');
  expect(players.map(player => player.props.isPlaying)).toEqual([false, true]);
});
