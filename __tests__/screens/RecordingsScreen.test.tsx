import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteRecording } from '@database/recordings';
import type { Recording } from '@domain/records';
import { mediaChanged } from '@store/mediaSlice';
import { preferencesChanged } from '@store/preferencesSlice';

import { insertRecords } from '../support/database';
import { chooseOption } from '../support/interactions';
import { buildRecordedReed, startTestSession } from '../support/recording';
import { pressButton, renderScreens } from '../support/renderApp';
import { createTestRuntime } from '../support/runtime';
import { createTestServices } from '../support/services';

const journal = buildRecordedReed('Box A #4', [
  {
    recordedAt: Date.parse('2020-01-07T19:30Z'),
    durationSec: 200,
    loudnessDb: -26,
  },
  { recordedAt: Date.parse('2020-01-04T09:00Z'), durationSec: 45 },
]);
const otherJournal = buildRecordedReed('Box A #2', [
  { durationSec: 100, loudnessDb: -20 },
]);
const [latest, earlier] = journal.recordings;
const [other] = otherJournal.recordings;

const renderRecordings = async (localRecordings = [latest, earlier, other]) => {
  const services = createTestServices();
  const runtime = await createTestRuntime(services, journal);
  await insertRecords(runtime.database, otherJournal);
  localRecordings.forEach(({ id }) => services.audio.mediaFiles.addFile(id));
  await runtime.audio.refreshLocalFiles();
  runtime.store.dispatch(preferencesChanged({ hasCompletedWelcome: true }));
  const navigation = await renderScreens(runtime, {
    route: { name: 'Recordings', params: { reedId: latest.reedId } },
  });
  await screen.findByText('2 recordings');
  return { ...runtime, services, navigation };
};

const getPlayers = () =>
  screen.queryAllByTestId('audio-player', { includeHiddenElements: true });

const expectAudible = (...recordings: Recording[]) =>
  waitFor(() =>
    expect(
      getPlayers()
        .filter(({ props }) => props.isPlaying && props.volume > 0)
        .map(({ props }) => props.uri),
    ).toEqual(recordings.map(({ id }) => `file:///recordings/${id}.m4a`)),
  );

const renderComparison = async () => {
  const runtime = await renderRecordings();
  await pressButton('Compare with another');
  await pressButton(/Box A #2/);
  await screen.findByRole('button', { name: /Change B: Box A #2/ });
  return runtime;
};

describe('one recording', () => {
  test('Play starts the latest', async () => {
    await renderRecordings();

    await pressButton('Play');

    await expectAudible(latest);
  });

  test('playing a row replaces what was playing', async () => {
    await renderRecordings();
    await pressButton('Play');

    await pressButton(/^Play Sat 4 Jan/);

    await expectAudible(earlier);
  });

  test('skipping seeks from the current position', async () => {
    await renderRecordings();
    await pressButton('Play');
    await expectAudible(latest);
    fireEvent(getPlayers()[0], 'positionChange', 62);

    await pressButton('Skip forward 10 seconds');

    expect(getPlayers()[0].props.seekRequest).toEqual({ positionSec: 72 });
    expect(screen.getByText(/1:12 \/ 3:20/)).toBeOnTheScreen();
  });

  test('a screen reader scrubs the waveform', async () => {
    await renderRecordings();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '0:10 of 3:20',
    });
  });

  test('leaving for another screen pauses it', async () => {
    const { navigation } = await renderRecordings();
    await pressButton('Play');
    await expectAudible(latest);

    await act(async () => navigation.navigate('RetireRules'));

    await expectAudible();
  });

  test('a file that cannot be decoded says so', async () => {
    await renderRecordings();
    await pressButton('Play');
    await expectAudible(latest);

    fireEvent(getPlayers()[0], 'error', new Error('Invalid data'));

    expect(
      await screen.findByText('Couldn’t play this recording.'),
    ).toBeOnTheScreen();
  });

  test('one that its own phone has not uploaded says so', async () => {
    await renderRecordings([]);

    await pressButton(/^Play Tue 7 Jan.*Still on your other phone/);

    expect(
      await screen.findByText(/hasn’t backed it up yet/),
    ).toBeOnTheScreen();
  });

  test('nothing plays while the microphone records', async () => {
    const runtime = await renderRecordings();
    await act(async () => {
      await startTestSession(runtime);
      await runtime.audio.startRecording();
    });

    await pressButton('Play');

    expect(
      await screen.findByText('Turn off recording to listen.'),
    ).toBeOnTheScreen();
    await expectAudible();
  });

  test('sharing names the file after the reed and the time', async () => {
    const { services } = await renderRecordings();

    await pressButton(/Options for Tue 7 Jan/);
    await pressButton('Share audio');

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith({
        uri: `file:///recordings/${latest.id}.m4a`,
        fileName: 'Box A #4 2020-01-07 19.30.m4a',
        mimeType: 'audio/mp4',
      }),
    );
  });

  const deletePlayingRecording = async () => {
    const runtime = await renderRecordings([latest]);
    await pressButton('Play');
    await pressButton(/Options for Tue 7 Jan/);
    await pressButton('Delete');
    await pressButton('Delete recording');
    await screen.findByText(/0:00 \/ 0:45/);
    return runtime;
  };

  test('deleting the playing recording stops playback', async () => {
    await deletePlayingRecording();

    await expectAudible();
  });

  test('deleting the playing recording removes its file', async () => {
    const { services } = await deletePlayingRecording();

    expect(await services.audio.mediaFiles.listRecordingIds()).toEqual([]);
  });

  test('cancelling the confirmation keeps it', async () => {
    await renderRecordings();

    await pressButton(/Options for Tue 7 Jan/);
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await screen.findByText('2 recordings')).toBeOnTheScreen();
  });

  test('Retry clears a failed backup', async () => {
    const { store } = await renderRecordings();
    const failure = { attemptCount: 6, retryAt: null, isQuotaExceeded: false };
    act(() => {
      store.dispatch(
        mediaChanged({ uploadFailures: { [latest.id]: failure } }),
      );
    });
    expect(screen.getByText('3:20 · Backup failed')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.queryByText('3:20 · Backup failed')).toBeNull();
  });
});

describe('A/B', () => {
  test('switching changes only which of the running players is heard', async () => {
    await renderComparison();
    await pressButton('Play');
    await expectAudible(latest);
    const [{ props: firstProps }, { props: secondProps }] = getPlayers();

    await chooseOption('Listen to B');

    expect(getPlayers().map(({ props }) => props)).toMatchObject([
      { uri: firstProps.uri, isPlaying: true, volume: 0 },
      { uri: secondProps.uri, isPlaying: true, volume: expect.closeTo(0.5) },
    ]);
  });

  test('a side can be replaced with any other recording', async () => {
    await renderComparison();

    await pressButton(/Change A/);
    await pressButton('0:45');

    expect(
      await screen.findByRole('button', {
        name: 'Change A: Box A #4, 4 Jan 2020',
      }),
    ).toBeOnTheScreen();
  });
});

describe('a blind test', () => {
  const startBlindTest = async (randomValue: number) => {
    const runtime = await renderComparison();
    const random = jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    fireEvent.press(screen.getByRole('switch', { name: 'Blind test' }));
    random.mockRestore();
    return runtime;
  };

  test('hides names, dates, lengths and waveforms', async () => {
    await startBlindTest(0);

    expect(screen.getByText('Which sounds better?')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Box A|Jan|\d:\d\d/)).toEqual([]);
    expect(screen.queryAllByLabelText(/Box A|Position/)).toEqual([]);
  });

  test('that a deletion ended does not hide the next comparison', async () => {
    const { database } = await startBlindTest(0);
    await act(() => deleteRecording(database, other.id));

    await pressButton('Compare with another');
    await pressButton('0:45');

    expect(
      screen.getByRole('switch', { name: 'Blind test' }),
    ).not.toBeChecked();
  });

  test.each([
    { randomValue: 0.1, recording: latest, label: 'Box A #4' },
    { randomValue: 0.9, recording: other, label: 'Box A #2' },
  ])('reveals that X was $label', async ({ randomValue, recording, label }) => {
    await startBlindTest(randomValue);
    await pressButton('Play');
    await expectAudible(recording);

    await pressButton('I prefer X');

    expect(await screen.findByText(`You preferred ${label}`)).toBeOnTheScreen();
  });
});
