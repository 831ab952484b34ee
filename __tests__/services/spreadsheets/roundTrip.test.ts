import type { Database } from '@nozbe/watermelondb';
import fc from 'fast-check';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { fetchJournalForExport } from '@database/spreadsheets';
import { SHEET_KINDS } from '@domain/csv/columns';
import { MAX_LABEL_LENGTH, MAX_SESSION_MINUTES } from '@domain/limits';
import {
  ADJUSTMENT_TYPES,
  INSTRUMENT_TYPES,
  RETIRE_REASONS,
} from '@domain/records';
import { calculateStatistics } from '@domain/statistics';
import { sanitizeText } from '@domain/text';

import { createTestDatabase } from '../../support/database';
import {
  buildAdjustment,
  buildInstrument,
  buildMouthpiece,
  buildReedRecord,
  buildSession,
} from '../../support/records';
import { exportText, importText } from '../../support/spreadsheets';

const text = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...',;"\'\n\t =+-@%é½'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.string({ minLength: 1, maxLength: 1 }),
    ),
    maxLength: MAX_LABEL_LENGTH,
  })
  .map(value => sanitizeText(value).trim());
const name = text.filter(value => value !== '');
const timestamp = fc.integer({
  min: Date.parse('2015-01-01'),
  max: Date.parse('2025-01-01'),
});
const localDate = timestamp.map(value =>
  new Date(value).toISOString().slice(0, 10),
);
const instrumentType = fc.constantFrom(...INSTRUMENT_TYPES);

const reedHistory = fc.record({
  reed: fc.record({
    label: fc.oneof(name, fc.constant('#1')),
    instrument: instrumentType,
    brand: text,
    cut: text,
    strength: fc.oneof(text, fc.constantFrom('3,5', '3 ½')),
    box: text,
    openedOn: localDate,
    notes: text,
  }),
  retirement: fc.option(
    fc.record({
      retiredOn: localDate,
      retireReason: fc.option(fc.constantFrom(...RETIRE_REASONS)),
    }),
  ),
  sessions: fc.array(
    fc.record({
      startedAt: timestamp,
      durationSec: fc.nat(2 * MAX_SESSION_MINUTES * 60),
      rating: fc.option(fc.integer({ min: 1, max: 5 })),
      notes: text,
    }),
    { minLength: 1, maxLength: 4 },
  ),
  adjustment: fc.record({
    adjustedAt: timestamp,
    type: fc.constantFrom(...ADJUSTMENT_TYPES),
    notes: text,
  }),
});

const journal = fc
  .tuple(
    fc.record({ name, type: instrumentType }),
    name,
    fc.array(reedHistory, { minLength: 1, maxLength: 4 }),
  )
  .map(([instrumentFields, mouthpieceName, histories]) => {
    const instrument = buildInstrument(instrumentFields);
    const instrumentId = instrument.id;
    const mouthpiece = buildMouthpiece({ name: mouthpieceName, instrumentId });
    const reeds = histories.map(({ reed, retirement }) =>
      buildReedRecord({
        ...reed,
        ...retirement,
        instrumentId: reed.instrument === instrument.type ? instrumentId : null,
      }),
    );
    return {
      instruments: [instrument],
      mouthpieces: [mouthpiece],
      reeds,
      sessions: reeds.flatMap(({ id: reedId }, index) =>
        histories[index].sessions.map(fields =>
          buildSession({
            ...fields,
            reedId,
            instrumentId,
            mouthpieceId: index % 2 === 0 ? mouthpiece.id : null,
          }),
        ),
      ),
      adjustments: reeds.map(({ id: reedId }, index) =>
        buildAdjustment({ ...histories[index].adjustment, reedId }),
      ),
    };
  });

/** Equipment gets new ids on import, so it is compared by name and type. */
const fetchComparableJournal = async (database: Database) => {
  const { reeds, sessions, instruments, mouthpieces } =
    await fetchJournalForExport(database, 'sessions');
  const { adjustments } = await fetchJournalForExport(database, 'adjustments');
  const describeEquipment = (id?: string | null) =>
    omit(
      [...instruments, ...mouthpieces].find(item => item.id === id),
      'id',
      'instrumentId',
      'updatedAt',
    );
  const describeRecords = (
    records: {
      id: string;
      instrumentId?: string | null;
      mouthpieceId?: string | null;
    }[],
  ) =>
    sortBy(records, 'id').map(record => ({
      ...omit(record, 'updatedAt', 'createdAt'),
      instrumentId: describeEquipment(record.instrumentId),
      mouthpieceId: describeEquipment(record.mouthpieceId),
    }));
  return {
    reeds: describeRecords(reeds),
    sessions: describeRecords(sessions),
    adjustments: describeRecords(adjustments),
    totals: calculateStatistics(sortBy(sessions, 'id')),
  };
};

it('restores an exported journal in an empty app, in any file order and time zone', async () => {
  const timeZone = fc.constantFrom(
    'UTC',
    'Pacific/Kiritimati',
    'Pacific/Honolulu',
    'America/New_York',
    'Asia/Kathmandu',
  );

  await fc.assert(
    fc.asyncProperty(
      journal,
      timeZone,
      timeZone,
      fc.shuffledSubarray([...SHEET_KINDS], { minLength: SHEET_KINDS.length }),
      async (records, exportZone, importZone, kinds) => {
        const source = await createTestDatabase(records);
        const target = await createTestDatabase();

        for (const kind of kinds) {
          setTimeZone(exportZone);
          const exportedText = await exportText(source, kind);
          setTimeZone(importZone);
          await importText(target, exportedText, {});
        }

        expect(await fetchComparableJournal(target)).toEqual(
          await fetchComparableJournal(source),
        );
      },
    ),
    { numRuns: 40 },
  );
});
