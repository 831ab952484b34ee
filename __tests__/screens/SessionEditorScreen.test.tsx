import { act, screen, waitFor } from '@testing-library/react-native';

import type { RootStackParamList } from '@/types/navigation';
import { fetchRecords } from '@database/queries';
import { updateRecord } from '@database/writes';
import type { RecordSet } from '@domain/records';

import { setClock } from '../support/clock';
import { chooseOption, pressButtonTwice } from '../support/interactions';
import {
  buildInstrument,
  buildReedRecord,
  buildRoutine,
  buildSession,
} from '../support/records';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const routine = buildRoutine();
const reed = buildReedRecord({ routineId: routine.id });
const instrument = buildInstrument();
const session = buildSession({
  reedId: reed.id,
  instrumentId: instrument.id,
  durationSec: 612,
});

const openEditor = async (
  params: RootStackParamList['SessionEditor'],
  records: RecordSet = {},
) => {
  setClock('2027-01-08T10:00Z');
  const { database, navigation } = await renderApp({
    records: {
      routines: [routine],
      reeds: [reed],
      instruments: [instrument],
      ...records,
    },
    route: { name: 'SessionEditor', params },
  });
  const fetchSessionsAfterClose = async () => {
    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).not.toBe('SessionEditor'),
    );
    return fetchRecords(database, 'sessions');
  };
  return { database, fetchSessionsAfterClose };
};

const openStoredSession = (records: RecordSet = {}) =>
  openEditor({ sessionId: session.id }, { sessions: [session], ...records });

describe('adding a session by hand', () => {
  it('takes the step and the instrument from the chosen reed', async () => {
    const { fetchSessionsAfterClose } = await openEditor(undefined);

    await pressButton('Reed: Choose');
    await chooseOption(/Box A #1/);
    await screen.findByRole('switch', { name: /Break-in session/ });
    await fillField('Minutes', '5');
    await pressButton('Save session');

    expect(await fetchSessionsAfterClose()).toMatchObject([
      { durationSec: 300, stepIndex: 0, instrumentId: instrument.id },
    ]);
  });

  it('names each missing field', async () => {
    await openEditor(undefined);

    await pressButton('Save session');

    expect(await screen.findByText('Choose a reed.')).toBeOnTheScreen();
    expect(screen.getByText('Enter how long you played.')).toBeOnTheScreen();
  });

  it('refuses a session that ends in the future', async () => {
    await openEditor({ reedId: reed.id });

    await fillField('Minutes', '61');
    await pressButton('Save session');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'A session can’t end in the future.',
    );
  });

  it('stores one session when Save is tapped twice', async () => {
    const { fetchSessionsAfterClose } = await openEditor({ reedId: reed.id });

    await fillField('Minutes', '30');
    await pressButtonTwice('Save session');

    expect(await fetchSessionsAfterClose()).toHaveLength(1);
  });
});

describe('editing a session', () => {
  it('changes only the rating when it is rated later', async () => {
    const { fetchSessionsAfterClose } = await openStoredSession();

    await chooseOption('3 stars');
    await pressButton('Save session');

    expect(await fetchSessionsAfterClose()).toEqual([
      { ...session, rating: 3, updatedAt: expect.any(Number) },
    ]);
  });

  it('keeps showing a deleted instrument', async () => {
    await openStoredSession({
      instruments: [{ ...instrument, deleted: true }],
    });

    expect(
      await screen.findByRole('button', { name: 'Instrument: Buffet R13' }),
    ).toBeOnTheScreen();
  });

  it('asks before dropping changes', async () => {
    await openStoredSession();

    await fillField('Notes', 'Bright');
    await pressButton('Close');

    expect(
      await screen.findByRole('button', { name: 'Keep editing' }),
    ).toBeOnTheScreen();
  });

  it('deletes it after a confirmation', async () => {
    const { fetchSessionsAfterClose } = await openStoredSession();

    await pressButton('Delete this session');
    await pressButton('Delete session');

    expect(await fetchSessionsAfterClose()).toEqual([]);
  });
});

describe('after another device edits the notes', () => {
  const rateDuringRemoteEdit = async () => {
    const editor = await openStoredSession();
    await chooseOption('3 stars');
    await act(() =>
      updateRecord(editor.database, 'sessions', session.id, { notes: 'Dull' }),
    );
    await screen.findByDisplayValue('Dull');
    return editor;
  };

  it('saves both edits', async () => {
    const { fetchSessionsAfterClose } = await rateDuringRemoteEdit();

    await pressButton('Save session');

    expect(await fetchSessionsAfterClose()).toMatchObject([
      { rating: 3, notes: 'Dull' },
    ]);
  });

  it('still asks before dropping the local edit', async () => {
    await rateDuringRemoteEdit();

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
