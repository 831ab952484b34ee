import { act, screen } from '@testing-library/react-native';

import type { RootStackParamList } from '@/types/navigation';
import { countRecords, findRecord } from '@database/queries';
import { fetchReedRecords } from '@database/reedQueries';
import { deleteReed } from '@database/reedWrites';
import { updateRecord } from '@database/writes';
import type { RecordSet } from '@domain/records';

import { failNextWrite } from '../support/database';
import { chooseOption, pressButtonTwice } from '../support/interactions';
import { buildInstrument, buildReedRecord } from '../support/records';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const reed = buildReedRecord({
  instrument: 'tenor_sax',
  brand: 'Rigotti',
  cut: 'Gold',
  strength: '3',
  notes: 'Bright',
});

const renderEditor = (
  params?: RootStackParamList['ReedEditor'],
  records: RecordSet = params ? { reeds: [reed] } : {},
) => renderApp({ records, route: { name: 'ReedEditor', params } });

const saveReed = async () => {
  await pressButton('Save reed');
  await screen.findByRole('button', { name: 'Start Session' });
};

describe('adding one reed', () => {
  it('opens its Detail after Save', async () => {
    await renderEditor();

    await fillField('Label', ' Box C #1 ');
    await saveReed();

    expect(screen.getByRole('heading', { name: 'Box C #1' })).toBeVisible();
  });

  it.each([
    ['', 'Give the reed a label.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
  ])('refuses the label "%s" and keeps it', async (label, expected) => {
    await renderEditor();

    await fillField('Label', label);
    await pressButton('Save reed');

    expect(await screen.findByText(expected)).toBeVisible();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue(label);
  });

  it('stores one reed when Save is tapped twice', async () => {
    const { database } = await renderEditor();
    await fillField('Label', 'Box C #1');

    await pressButtonTwice('Save reed');

    await screen.findByRole('button', { name: 'Start Session' });
    expect(await countRecords(database, 'reeds')).toBe(1);
  });

  it('keeps the form when the write fails', async () => {
    const { database } = await renderEditor();
    await fillField('Label', 'Box C #1');
    failNextWrite(database);

    await pressButton('Save reed');

    expect(await screen.findByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Box C #1');
  });

  it('asks before it discards typed text', async () => {
    await renderEditor();
    await fillField('Label', 'Box C #1');

    await pressButton('Close');

    expect(
      await screen.findByRole('heading', { name: /Discard/ }),
    ).toBeOnTheScreen();
  });

  it('fills brand, cut and strength from suggestions in turn', async () => {
    await renderEditor();
    await fillField('Label', 'Box C #1');

    await pressButton('Use brand Vandoren');
    await pressButton('Use cut V12');
    await pressButton('Use strength 3.5');
    await saveReed();

    expect(screen.getByText('Vandoren V12 · 3.5 · Clarinet')).toBeVisible();
  });

  it('selects a routine that is created from the picker', async () => {
    await renderEditor();

    await pressButton('Break-in routine: None');
    await pressButton('Create a routine');
    await pressButton('Five gentle days');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', {
        name: 'Break-in routine: Five gentle days',
      }),
    ).toBeVisible();
  });
});

describe('with two clarinets', () => {
  const bassClarinet = buildInstrument({ name: 'Bass clarinet' });

  const assignToBassClarinet = async () => {
    const app = await renderEditor(undefined, {
      instruments: [buildInstrument(), bassClarinet],
    });
    await fillField('Label', 'Bass #1');
    await pressButton('Kept for: No particular instrument');
    await chooseOption('Bass clarinet');
    return app;
  };

  it('assigns the reed to one', async () => {
    const { database } = await assignToBassClarinet();

    await saveReed();

    expect(await fetchReedRecords(database)).toMatchObject([
      { instrumentId: bassClarinet.id },
    ]);
  });

  it('clears the assignment when the type changes', async () => {
    const { database } = await assignToBassClarinet();

    await chooseOption('Oboe');
    await saveReed();

    expect(await fetchReedRecords(database)).toMatchObject([
      { instrument: 'oboe', instrumentId: null },
    ]);
  });
});

describe('adding another like a reed', () => {
  it('suggests the next label', async () => {
    await renderEditor({ templateReedId: reed.id });

    expect(await screen.findByLabelText('Label')).toHaveDisplayValue(
      'Box A #2',
    );
  });

  it.each([
    ['Box A #3', 'the same box', reed.createdAt],
    ['Box A #2', 'an earlier box', reed.createdAt - 1],
  ])(
    'suggests %s when #2 of %s is retired',
    async (expected, _box, createdAt) => {
      const retiredReed = buildReedRecord({
        label: 'Box A #2',
        retiredOn: '2027-01-02',
        createdAt,
      });

      await renderEditor(
        { templateReedId: reed.id },
        { reeds: [reed, retiredReed] },
      );

      expect(await screen.findByLabelText('Label')).toHaveDisplayValue(
        expected,
      );
    },
  );

  it('previews the labels of a whole box', async () => {
    await renderEditor({ templateReedId: reed.id });

    await chooseOption('A whole box');
    await fillField('Box name', 'Box B');
    await pressButton('Decrease number of reeds');

    expect(
      screen.getByLabelText('Labels from Box B #1 to Box B #9'),
    ).toBeVisible();
  });

  it('adds a repeat box of 10 from Detail in four taps and its name', async () => {
    const { database } = await renderApp({
      records: { reeds: [reed] },
      route: { name: 'ReedDetail', params: { reedId: reed.id } },
    });

    await pressButton('More actions');
    await pressButton('Add another like this');
    await chooseOption('A whole box');
    await fillField('Box name', 'Box B');
    await pressButton('Save 10 reeds');

    await screen.findByText('10 reeds added');
    const reeds = await fetchReedRecords(database);
    expect(reeds).toHaveLength(11);
    expect(reeds[10]).toMatchObject({
      label: 'Box B #10',
      instrument: 'tenor_sax',
      brand: 'Rigotti',
      notes: '',
    });
  });
});

describe('editing a reed', () => {
  it('keeps a field that another device changed meanwhile', async () => {
    const { database } = await renderEditor({ reedId: reed.id });
    await fillField('Label', 'Concert reed');
    await act(() =>
      updateRecord(database, 'reeds', reed.id, { notes: 'From the tablet' }),
    );

    await saveReed();

    expect(await findRecord(database, 'reeds', reed.id)).toMatchObject({
      label: 'Concert reed',
      notes: 'From the tablet',
    });
  });

  it('deletes it after a confirmation', async () => {
    await renderEditor({ reedId: reed.id });

    await pressButton('Delete reed');
    await pressButton('Delete');

    expect(
      await screen.findByText('No reeds yet – add your first reed.'),
    ).toBeVisible();
  });

  it('keeps it when the deletion is cancelled', async () => {
    const { database } = await renderEditor({ reedId: reed.id });

    await pressButton('Delete reed');
    await pressButton('Cancel');

    expect(await countRecords(database, 'reeds')).toBe(1);
  });

  it('says so when another device deletes it', async () => {
    const { database } = await renderEditor({ reedId: reed.id });
    await screen.findByLabelText('Label');

    await act(() => deleteReed(database, reed.id));

    expect(await screen.findByText('This reed was deleted')).toBeVisible();
  });
});
