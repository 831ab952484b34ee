import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { countRecords, fetchRecords } from '@database/queries';
import type { PickedFile } from '@services/types';

import { failNextWrite } from '../support/database';
import { chooseOption } from '../support/interactions';
import { buildReedRecord } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { buildPickedFile, buildSessionSheet } from '../support/spreadsheets';

const ROW = '2024-03-14,Box A #1,45,4';

const openScreen = () =>
  renderApp({
    records: { reeds: [buildReedRecord()] },
    route: { name: 'ExportImport' },
  });

const pickFile = async (file: PickedFile) => {
  const app = await openScreen();
  app.services.documentPicker.pickCsvFile.mockResolvedValueOnce(file);
  await pressButton('Import a spreadsheet');
  return app;
};

const continueWithText = async (text: string) => {
  const app = await pickFile(buildPickedFile(text));
  await pressButton('Continue');
  return app;
};

describe('export', () => {
  it('shares the reeds as a CSV file', async () => {
    const { services } = await openScreen();

    await pressButton('Export 1 reed');

    await waitFor(() =>
      expect(services.sharing.shareText).toHaveBeenCalledWith({
        fileName: expect.stringMatching(/^Reedwell reeds [\d-]+\.csv$/),
        mimeType: 'text/csv',
        text: expect.stringContaining('Box A #1'),
      }),
    );
  });

  it('says that an empty journal has nothing to export', async () => {
    await renderApp({ route: { name: 'ExportImport' } });

    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  });

  it('says when sharing fails', async () => {
    const { services } = await openScreen();
    services.sharing.shareText.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Export 1 reed');

    expect(await screen.findByText(/Couldn’t export/)).toBeOnTheScreen();
  });
});

describe('column match', () => {
  it('names a missing column and blocks Continue', async () => {
    await pickFile(buildPickedFile('Date,Reed,Played\n2024-03-14,A,45'));

    await chooseOption('Sessions');

    expect(screen.getByText('Choose a column for Minutes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('reads a column as the player corrects it', async () => {
    await pickFile(buildPickedFile(`Date,Reed,Played,Rating\n${ROW}`));

    await pressButton('Played, left out');
    await chooseOption('Minutes');
    await pressButton('Continue');

    expect(await screen.findByText('14 Mar 2024 · 45 min')).toBeOnTheScreen();
  });

  it('returns from the preview on the system’s back action', async () => {
    const { navigation } = await continueWithText(buildSessionSheet(ROW));
    await screen.findByText('Ready to import');

    await act(async () => navigation.goBack());

    expect(screen.getByText('What’s in this sheet?')).toBeOnTheScreen();
  });
});

describe('questions', () => {
  it('reads dates in the order that the player chooses', async () => {
    await continueWithText(buildSessionSheet('03/04/2024,Box A #1,45,4'));

    await pressButton(/Month first/);

    expect(await screen.findByText('4 Mar 2024 · 45 min')).toBeOnTheScreen();
  });

  it('keeps each answer while it asks the next question', async () => {
    await continueWithText(buildSessionSheet('03/04/2024,Box A #1,1:15,4'));

    await pressButton(/Day first/);
    await pressButton(/Hours and minutes/);

    expect(
      await screen.findByText('3 Apr 2024 · 1 h 15 min'),
    ).toBeOnTheScreen();
  });

  it('creates unknown reeds for the instrument that the player picks', async () => {
    const { database } = await continueWithText(
      buildSessionSheet('2024-03-14,Blue thread,45,4'),
    );

    await pressButton('Oboe');
    await pressButton('Import 1 session');
    await screen.findByText('Added 1 session, 1 reed and 1 instrument.');

    expect(await fetchRecords(database, 'reeds')).toContainEqual(
      expect.objectContaining({ label: 'Blue thread', instrument: 'oboe' }),
    );
  });
});

describe('progress', () => {
  const startReading = async () => {
    await pickFile(
      buildPickedFile(buildSessionSheet(...Array(2000).fill(ROW))),
    );
    const continueButton = await screen.findByRole('button', {
      name: 'Continue',
    });
    jest.useFakeTimers();
    fireEvent.press(continueButton);
  };

  afterEach(() => {
    jest.useRealTimers();
  });

  it('counts the rows as it reads them', async () => {
    await startReading();

    await act(() => jest.advanceTimersByTimeAsync(3));

    expect(screen.getByText(/00 of 2,000 rows/)).toBeOnTheScreen();
  });

  it('stops reading on Cancel', async () => {
    await startReading();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByText('What’s in this sheet?')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  it('writes nothing', async () => {
    const { database } = await continueWithText(buildSessionSheet(ROW));

    await screen.findByText('Ready to import');

    expect(await countRecords(database, 'sessions')).toBe(0);
  });

  it('opens on the unreadable rows, with line and cause', async () => {
    await continueWithText(buildSessionSheet(ROW, '2024-03-15,Box A #1,,4'));

    expect(await screen.findByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText('Minutes is empty.')).toBeOnTheScreen();
  });

  it('renders only some of many unreadable rows', async () => {
    await continueWithText(
      buildSessionSheet(...Array(400).fill('soon,A,45,4')),
    );

    expect((await screen.findAllByText(/^Line \d+/)).length).toBeLessThan(50);
  });

  it('offers no import when every row is already there', async () => {
    await continueWithText('Reed,Instrument\nBox A #1,Clarinet');

    expect(
      await screen.findByRole('radio', { name: 'Already there: 1' }),
    ).toBeChecked();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  it('can be imported again after a failed save', async () => {
    const { database } = await continueWithText(buildSessionSheet(ROW));
    failNextWrite(database);
    await pressButton('Import 1 session');
    await screen.findByText(/nothing was added/);

    await pressButton('Import 1 session');
    await screen.findByText('It’s in your journal');

    expect(await countRecords(database, 'sessions')).toBe(1);
  });
});

it.each([
  ['Save it as UTF-8', buildPickedFile(Buffer.from('Reed\nLégère', 'latin1'))],
  ['This file is too large', { ...buildPickedFile(''), sizeBytes: 21e6 }],
  ['This sheet is too long', buildPickedFile('Reed\n'.repeat(100_002))],
  ['No column names found', buildPickedFile(ROW)],
  ['This sheet is empty', buildPickedFile('')],
  ['Line 2 has a stray quotation mark', buildPickedFile('Reed\n"A\nB')],
  [
    'Couldn’t read this file',
    {
      ...buildPickedFile(''),
      readBytes: () => Promise.reject(new Error('EIO')),
    },
  ],
])('refuses a file with “%s”', async (title, file) => {
  await pickFile(file);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
