import { screen, waitFor } from '@testing-library/react-native';

import { fetchRecords } from '@database/queries';

import { failNextWrite } from '../support/database';
import { chooseOption } from '../support/interactions';
import { buildInstrument, buildMouthpiece } from '../support/records';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const route = { name: 'Setup' } as const;
const clarinet = buildInstrument();
const records = {
  instruments: [clarinet],
  mouthpieces: [buildMouthpiece({ instrumentId: clarinet.id })],
};

it('adds an instrument of the chosen type', async () => {
  const { database } = await renderApp({ route });

  await pressButton('Add instrument');
  await fillField('Name', 'Fox 240');
  await chooseOption('Bassoon');
  await pressButton('Save instrument');

  await waitFor(async () =>
    expect(await fetchRecords(database, 'instruments')).toMatchObject([
      { name: 'Fox 240', type: 'bassoon' },
    ]),
  );
});

it('refuses a blank name', async () => {
  await renderApp({ route });

  await pressButton('Add instrument');
  await pressButton('Save instrument');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('keeps the sheet open when the write fails', async () => {
  const { database } = await renderApp({ route });
  await pressButton('Add instrument');
  await fillField('Name', 'Fox 240');
  failNextWrite(database);

  await pressButton('Save instrument');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fox 240');
});

it('asks before closing a sheet with a typed name', async () => {
  await renderApp({ route });
  await pressButton('Add instrument');
  await fillField('Name', 'Fox 240');

  await pressButton('Close sheet');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('offers a bassoon a bocal', async () => {
  await renderApp({
    route,
    records: { instruments: [buildInstrument({ type: 'bassoon' })] },
  });

  expect(await screen.findByText('Add bocal')).toBeOnTheScreen();
});

it('renames a mouthpiece', async () => {
  await renderApp({ route, records });

  await pressButton('Vandoren B40');
  await fillField('Name', 'B40 Lyre');
  await pressButton('Save mouthpiece');

  expect(
    await screen.findByRole('button', { name: 'B40 Lyre' }),
  ).toBeOnTheScreen();
});

it('deletes an instrument after a confirmation', async () => {
  await renderApp({ route, records });

  await pressButton(/^Buffet R13/);
  await pressButton('Delete instrument');
  await pressButton('Delete');

  expect(await screen.findByText('No instruments yet')).toBeOnTheScreen();
});
