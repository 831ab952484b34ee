import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { deleteRecording } from '@database/recordings';

import { insertRecords } from '../support/database';
import { buildRecordedReed } from '../support/recording';
import { pressButton, renderApp } from '../support/renderApp';

test('a recording that another device deletes stops playing', async () => {
  const journal = buildRecordedReed('Box A #4', [
    { durationSec: 200 },
    { durationSec: 45 },
  ]);
  const [{ id, reedId }] = journal.recordings;
  const { audio, database, navigation, services } = await renderApp();
  await act(async () => {
    await insertRecords(database, journal);
    services.audio.mediaFiles.addFile(id);
    await audio.refreshLocalFiles();
    navigation.navigate('ReedDetail', { reedId });
  });
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Recordings' }),
  );
  await pressButton(/^Play .*3:20 ·/);
  const player = await screen.findByTestId('audio-player');

  await act(() => deleteRecording(database, id));

  await waitFor(() => expect(player).toHaveProp('isPlaying', false));
});
