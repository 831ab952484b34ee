import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { deleteReed } from '@database/reedWrites';
import { updateRecord } from '@database/writes';
import type { ReedRecord } from '@domain/records';

import { chooseOption } from '../support/interactions';
import {
  buildInstrument,
  buildMouthpiece,
  buildRatedSessions,
  buildRecording,
  buildReedRecord,
} from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const clarinet = buildInstrument({ name: 'Buffet R13' });
const unplayedClarinet = buildInstrument({ name: 'Yamaha 255' });
const [b40, bd5] = ['B40', 'BD5'].map(name =>
  buildMouthpiece({ name, instrumentId: clarinet.id }),
);
const reedA = buildReedRecord({ label: 'Reed A' });
const retiredReed = buildReedRecord({
  label: 'Reed B',
  retiredOn: '2027-01-05',
});
const unplayedReeds = ['Reed C', 'Reed D', 'Reed E'].map(label =>
  buildReedRecord({ label }),
);
const setup = { instrumentId: clarinet.id, mouthpieceId: b40.id };
const sessions = [
  ...buildRatedSessions([5, null, 5], { ...setup, reedId: reedA.id }),
  ...buildRatedSessions([2], {
    ...setup,
    reedId: reedA.id,
    mouthpieceId: bd5.id,
  }),
  ...buildRatedSessions([3, 2], { ...setup, reedId: retiredReed.id }),
];

const renderCompare = (selectedReeds: ReedRecord[] = [reedA, retiredReed]) =>
  renderApp({
    tab: 'Compare',
    preferences: { comparedReedIds: selectedReeds.map(reed => reed.id) },
    records: {
      instruments: [clarinet, unplayedClarinet],
      mouthpieces: [b40, bd5],
      reeds: [reedA, retiredReed, ...unplayedReeds],
      sessions,
      recordings: [
        buildRecording({ reedId: reedA.id, sessionId: sessions[0].id }),
      ],
    },
  });

const findReedOption = (label: string) =>
  screen.findByRole('checkbox', { name: new RegExp(label) });

const setFilter = async (name: string, option: string) => {
  await pressButton(name);
  await chooseOption(new RegExp(option));
};

const expectLabel = async (label: string | RegExp) =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();

describe('choosing reeds', () => {
  it('offers to add a reed when the journal has only one', async () => {
    const { navigation } = await renderApp({
      tab: 'Compare',
      records: { reeds: [reedA] },
    });

    await pressButton('Add a reed');

    expect(navigation.getCurrentRoute()?.name).toBe('ReedEditor');
  });

  it('stores the reeds in the order chosen, a retired one included', async () => {
    const { store } = await renderCompare([]);

    await pressButton('Choose reeds');
    await userEvent.press(await findReedOption('Reed B'));
    await userEvent.press(await findReedOption('Reed A'));
    await pressButton('Done');

    await expectLabel(/^Rating chart. Reed B: .* Reed A: /);
    expect(store.getState().preferences.comparedReedIds).toEqual([
      retiredReed.id,
      reedA.id,
    ]);
  });

  it('asks for another reed while one is chosen', async () => {
    await renderCompare([reedA]);

    expect(
      await screen.findByText('Choose another reed to compare with Reed A.'),
    ).toBeOnTheScreen();
  });

  it('disables a fifth reed', async () => {
    await renderCompare([reedA, ...unplayedReeds]);

    await pressButton('Change reeds');

    expect(await findReedOption('Reed B')).toBeDisabled();
  });

  it('accepts another reed once one of four is deleted', async () => {
    const { database } = await renderCompare([reedA, ...unplayedReeds]);
    await pressButton('Change reeds');

    await act(() => deleteReed(database, reedA.id));
    const option = await findReedOption('Reed B');
    await waitFor(() => expect(option).toBeEnabled());
    await userEvent.press(option);
    await pressButton('Done');

    await expectLabel(/^Rating chart. Reed C: .* Reed B: 2 ratings/);
  });

  it('removes a reed through its menu', async () => {
    await renderCompare();

    await pressButton('Reed A');
    await pressButton('Remove from comparison');

    await expectLabel(/^Rating chart. Reed B: [^:]*$/);
  });
});

describe('figures', () => {
  it('shows the average, minutes and sessions of each reed', async () => {
    await renderCompare();

    await expectLabel('Average for Reed A: 4.0, the highest');
    await expectLabel('Minutes for Reed A: 40');
    await expectLabel('Sessions for Reed A: 4');
    await expectLabel('Average for Reed B: 2.5');
    await expectLabel('Minutes for Reed B: 20');
    await expectLabel('Sessions for Reed B: 2');
  });

  it('shows a dash for a reed without ratings', async () => {
    await renderCompare([reedA, unplayedReeds[0]]);

    expect(
      await screen.findByLabelText('Average for Reed C: not rated'),
    ).toHaveTextContent('—');
  });

  it('replaces the chart while no reed has a rating', async () => {
    await renderCompare(unplayedReeds);

    expect(await screen.findByText('No ratings yet')).toBeOnTheScreen();
  });

  it('labels the axis with days when lined up by date', async () => {
    await renderCompare();

    await chooseOption('By date');

    expect(screen.getByLabelText(/^Rating chart/)).toHaveTextContent(
      /2 Jan.*3 Jan.*4 Jan/,
    );
  });
});

describe('filters', () => {
  it('narrows the chart and the figures to a mouthpiece', async () => {
    await renderCompare();

    await setFilter('Mouthpiece', 'BD5');

    await expectLabel(
      'Rating chart. Reed A: one rating of 2. Reed B: no ratings.',
    );
    await expectLabel('Minutes for Reed A: 10');
  });

  it('offers only a recording of a matching session', async () => {
    await renderCompare();
    await expectLabel('Play the latest recording of Reed A');

    await setFilter('Mouthpiece', 'BD5');

    await expectLabel('No recording of Reed A');
  });

  it('offers to clear filters that match no session', async () => {
    await renderCompare();

    await setFilter('Instrument', 'Yamaha 255');
    await pressButton('Clear filters');

    await expectLabel('Sessions for Reed A: 4');
  });

  it('stops filtering by a mouthpiece that is deleted', async () => {
    const { database } = await renderCompare();
    await setFilter('Mouthpiece', 'BD5');
    await expectLabel('Sessions for Reed A: 1');

    await act(() =>
      updateRecord(database, 'mouthpieces', bd5.id, { deleted: true }),
    );

    await expectLabel('Sessions for Reed A: 4');
  });
});
