import { screen } from '@testing-library/react-native';

import { fetchRecords } from '@database/queries';

import { buildReedRecord, buildRoutine } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const route = { name: 'Routines' } as const;

it('stores no template until one is chosen', async () => {
  const { database } = await renderApp({ route });

  await screen.findByText('No routines yet');

  expect(await fetchRecords(database, 'routines')).toEqual([]);
});

it('creates the chosen template', async () => {
  await renderApp({ route });

  await pressButton(/Four short days/);

  expect(await screen.findByText('12 min over 4 days')).toBeOnTheScreen();
});

it('shows how many reeds are breaking in on a routine', async () => {
  const routine = buildRoutine();
  const reeds = [buildReedRecord({ routineId: routine.id })];

  await renderApp({ route, records: { routines: [routine], reeds } });

  expect(
    await screen.findByText('10 min over 2 days · 1 reed'),
  ).toBeOnTheScreen();
});
