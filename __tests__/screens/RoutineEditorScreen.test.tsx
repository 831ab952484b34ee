import { act, screen, waitFor } from '@testing-library/react-native';

import { fetchRecords } from '@database/queries';
import { updateRecord } from '@database/writes';

import { failNextWrite } from '../support/database';
import { buildReedRecord, buildRoutine } from '../support/records';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const routine = buildRoutine({
  steps: [
    { day: 1, minutes: 5, instruction: '' },
    { day: 2, minutes: 10, instruction: '' },
  ],
});

const openNewRoutine = () => renderApp({ route: { name: 'RoutineEditor' } });

const openRoutine = (reedCount = 0) =>
  renderApp({
    records: {
      routines: [routine],
      reeds: Array.from({ length: reedCount }, () =>
        buildReedRecord({ routineId: routine.id }),
      ),
    },
    route: { name: 'RoutineEditor', params: { routineId: routine.id } },
  });

it('saves a new routine with its steps', async () => {
  const { database } = await openNewRoutine();

  await fillField('Name', 'Quick');
  await pressButton('Add step');
  await fillField('Minutes', '8');
  await pressButton('Done');
  await pressButton('Save routine');

  await waitFor(async () =>
    expect(await fetchRecords(database, 'routines')).toMatchObject([
      { name: 'Quick', steps: [{ day: 1, minutes: 8, instruction: '' }] },
    ]),
  );
});

it('refuses a routine without steps', async () => {
  await openNewRoutine();

  await fillField('Name', 'Quick');
  await pressButton('Save routine');

  expect(await screen.findByText('Add at least one step.')).toBeOnTheScreen();
});

it('refuses a step of more than 240 minutes', async () => {
  await openNewRoutine();

  await pressButton('Add step');
  await fillField('Minutes', '241');
  await pressButton('Done');

  expect(
    await screen.findByText('Enter a whole number from 1 to 240.'),
  ).toBeOnTheScreen();
});

it('moves a step up', async () => {
  await openRoutine();

  await pressButton('Options for step 2');
  await pressButton('Move up');

  expect(await screen.findByText('Day 1 · 10 min')).toBeOnTheScreen();
});

it('asks before leaving with changes', async () => {
  await openRoutine();

  await fillField('Name', 'Renamed');
  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps a name that another device stored meanwhile', async () => {
  const { database } = await openRoutine();
  await pressButton('Options for step 2');
  await pressButton('Remove');

  await act(() =>
    updateRecord(database, 'routines', routine.id, { name: 'Renamed' }),
  );
  await screen.findByDisplayValue('Renamed');
  await pressButton('Save routine');

  await waitFor(async () =>
    expect(await fetchRecords(database, 'routines')).toMatchObject([
      { name: 'Renamed', steps: [routine.steps[0]] },
    ]),
  );
});

it('saves a copy of a routine that another device deleted meanwhile', async () => {
  const { database } = await openRoutine();
  await fillField('Name', 'Renamed');

  await act(() =>
    updateRecord(database, 'routines', routine.id, { deleted: true }),
  );
  await waitFor(() =>
    expect(screen.queryByLabelText('Delete routine')).not.toBeOnTheScreen(),
  );
  await pressButton('Save routine');

  await waitFor(async () =>
    expect(await fetchRecords(database, 'routines')).toMatchObject([
      { name: 'Renamed', steps: routine.steps },
    ]),
  );
});

it('keeps the form when the write fails', async () => {
  const { database } = await openRoutine();
  await fillField('Name', 'Renamed');
  failNextWrite(database);

  await pressButton('Save routine');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
});

it('deletes an unused routine after a confirmation', async () => {
  const { database } = await openRoutine();

  await pressButton('Delete routine');
  await pressButton('Delete');

  await waitFor(async () =>
    expect(await fetchRecords(database, 'routines')).toEqual([]),
  );
});

it.each([
  [1, 'In use by 1 reed.'],
  [2, 'In use by 2 reeds.'],
])(
  'refuses to delete a routine that %i reeds use',
  async (reedCount, message) => {
    await openRoutine(reedCount);

    await pressButton('Delete routine');

    expect(
      await screen.findByText(`${message} It can’t be deleted yet.`),
    ).toBeOnTheScreen();
  },
);
