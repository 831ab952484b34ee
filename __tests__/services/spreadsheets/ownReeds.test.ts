import { fetchRecords } from '@database/queries';
import type { ReedRecord } from '@domain/records';

import { createTestDatabase } from '../../support/database';
import { buildReedRecord } from '../../support/records';
import { buildSessionSheet, importText } from '../../support/spreadsheets';

const retiredReed = buildReedRecord({
  label: '#1',
  openedOn: '2025-01-01',
  retiredOn: '2025-06-01',
});
const activeReed = buildReedRecord({ label: '#1', openedOn: '2025-05-01' });

const importInto = async (reeds: ReedRecord[], text: string) =>
  importText(await createTestDatabase({ reeds }), text);

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T09:00Z'));
});

describe('a sheet of reeds', () => {
  it.each([
    ['Status', 'Breaking in', null],
    ['Status', 'Concert', null],
    ['Status', 'Cracked', '2027-01-08'],
    ['Status', 'Dead', '2027-01-08'],
    ['Retired', 'no', null],
    ['Retired', 'yes', '2027-01-08'],
    ['Retired', '14 Mar 2026', '2026-03-14'],
  ])('reads %s %s as retired on %s', async (header, text, retiredOn) => {
    const { records } = await importInto([], `Name,${header}\nA,${text}`);

    expect(records.reeds).toMatchObject([{ retiredOn, routineId: null }]);
  });

  it('makes no reed of a row of totals', async () => {
    const { invalidRows } = await importInto([], 'Reed,Price\nA,3\nTotal,3');

    expect(invalidRows).toEqual([
      { lineNumber: 3, cause: 'This is a row of totals.' },
    ]);
  });

  it.each([
    ['worn out', 'worn_out', 'Dark'],
    ['Tip split at a gig', 'chipped', 'Tip split at a gig\nDark'],
    ['Too soft', null, 'Too soft\nDark'],
    ['-', null, 'Dark'],
  ])(
    'reads the reason %j as %s, with the notes %j',
    async (text, retireReason, notes) => {
      const { records } = await importInto(
        [],
        `Reed,Retired,Reason,Notes\nA,yes,${text},Dark`,
      );

      expect(records.reeds).toMatchObject([{ retireReason, notes }]);
    },
  );

  it.each([
    ['A,2027-01-09,', 'The date is in the future.'],
    ['A,2026-03-14,2062-04-01', 'The date is in the future.'],
    ['A,2026-03-14,2026-03-13', 'This reed is retired before it was opened.'],
  ])('reports the dates of %s', async (row, cause) => {
    const { invalidRows } = await importInto([], `Reed,Opened,Retired\n${row}`);

    expect(invalidRows).toEqual([{ lineNumber: 2, cause }]);
  });

  it('can be a single column', async () => {
    const { records } = await importInto([], 'Label\nA\nB');

    expect(records.reeds).toMatchObject([{ label: 'A' }, { label: 'B' }]);
  });

  it('counts a label’s length in code points', async () => {
    const label = '🎷'.repeat(30);

    expect(
      (await importInto([], `Label\n${label}`)).records.reeds,
    ).toMatchObject([{ label }]);
  });

  it('adds a known label from another box', async () => {
    const { records } = await importInto(
      [{ ...activeReed, box: 'A' }],
      'Reed,Box\n#1,B\n#1,A',
    );

    expect(records.reeds).toMatchObject([{ box: 'B' }]);
  });

  it('adds a known label that was opened after the other reed retired', async () => {
    const { newRows } = await importInto(
      [retiredReed],
      'Reed,Opened\n#1,2026-01-01',
    );

    expect(newRows).toHaveLength(1);
  });

  it('recognises an undated reed that was retired since', async () => {
    expect(
      (await importInto([retiredReed], 'Reed\n#1')).duplicateRows,
    ).toHaveLength(1);
  });

  it.each(['3,5', '3 ½'])(
    'recognises the strength %s as 3.5',
    async strength => {
      const { duplicateRows } = await importInto(
        [{ ...activeReed, strength: '3.5' }],
        `Reed;Strength\n#1;${strength}`,
      );

      expect(duplicateRows).toHaveLength(1);
    },
  );
});

describe('the reed of a session', () => {
  it('is found whatever the case, spacing and accent encoding', async () => {
    const reed = buildReedRecord({ label: 'Légère 1' });

    const { records } = await importInto(
      [reed],
      buildSessionSheet('2026-03-14,LÉGÈRE1,45,4'.normalize('NFD')),
    );

    expect(records.sessions).toMatchObject([{ reedId: reed.id }]);
  });

  it('is created once, opened on the day of its first session', async () => {
    const { records } = await importInto(
      [],
      buildSessionSheet('2026-03-14,A,45,4', '2026-03-02,A,45,4'),
    );

    expect(records.reeds).toMatchObject([{ openedOn: '2026-03-02' }]);
  });

  it('is told apart by its box', async () => {
    const { records } = await importInto(
      [activeReed],
      'Date,Reed,Box,Minutes\n2026-03-14,#1,A,45\n2026-03-14,#1,B,45',
    );

    expect(records.sessions).toMatchObject([
      { reedId: activeReed.id },
      { reedId: records.reeds[0].id },
    ]);
  });

  it('is told apart by its instrument', async () => {
    const { records } = await importInto(
      [],
      'Date,Reed,Instrument,Minutes\n2026-03-14,#1,Alto,45\n2026-03-14,#1,Oboe,45',
    );

    expect(records.reeds).toMatchObject([
      { instrument: 'alto_sax' },
      { instrument: 'oboe' },
    ]);
  });

  it('is the one in use on the day when a label repeats', async () => {
    const { records } = await importInto(
      [retiredReed, activeReed],
      buildSessionSheet('2025-02-01,#1,45,4', '2025-07-01,#1,45,4'),
    );

    expect(records.sessions).toMatchObject([
      { reedId: retiredReed.id },
      { reedId: activeReed.id },
    ]);
  });

  it('is not guessed when two reeds with the label were in use', async () => {
    const { invalidRows } = await importInto(
      [retiredReed, activeReed],
      buildSessionSheet('2025-05-14,#1,45,4'),
    );

    expect(invalidRows).toMatchObject([
      { cause: expect.stringContaining('2 reeds are labelled “#1”') },
    ]);
  });

  it('is never changed by what the row says about it', async () => {
    const database = await createTestDatabase({ reeds: [activeReed] });
    const expected = await fetchRecords(database, 'reeds');

    await importText(database, 'Date,Reed,Box,Minutes\n2020-03-14,#1,A,45');

    expect(await fetchRecords(database, 'reeds')).toEqual(expected);
  });
});
