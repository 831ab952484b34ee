import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import { buildRecord } from '@database/writes';
import type {
  Instrument,
  Mouthpiece,
  RecordSet,
  Timestamp,
} from '@domain/records';
import { ROUTINE_TEMPLATES } from '@domain/routineTemplates';

import { generateReedHistory, type ReedHistoryOptions } from './reedHistory';

type DemoReed = Pick<ReedHistoryOptions, 'fields'> &
  Partial<ReedHistoryOptions>;

const V12 = { brand: 'Vandoren', cut: 'V12', strength: '3.5' };
const RESERVE = { brand: 'D’Addario', cut: 'Reserve', strength: '3.5' };
const JAVA = { brand: 'Vandoren', cut: 'Java', strength: '3' };

const routines = ROUTINE_TEMPLATES.slice(0, 2).map(buildRecord);

const clarinet: Instrument = buildRecord({
  name: 'Buffet R13',
  type: 'clarinet',
});
const tenorSax: Instrument = buildRecord({
  name: 'Yamaha 62',
  type: 'tenor_sax',
});
const oboe: Instrument = buildRecord({ name: 'Oboe', type: 'oboe' });

const buildMouthpiece = (name: string, instrument: Instrument): Mouthpiece =>
  buildRecord({ name, instrumentId: instrument.id });

const clarinetMouthpieces = [
  buildMouthpiece('Vandoren B40', clarinet),
  buildMouthpiece('Vandoren BD5', clarinet),
];
const tenorMouthpieces = [buildMouthpiece('Otto Link 7', tenorSax)];

const DEFAULT_OPTIONS: Omit<ReedHistoryOptions, 'fields'> = {
  instrument: clarinet,
  mouthpieces: clarinetMouthpieces,
  routine: routines[0],
  sessionCount: 12,
  daysBetweenSessions: 3,
  daysSinceLastSession: 1,
  peakRating: 4.4,
  finalRating: 4,
};

const REEDS_IN_ROTATION: DemoReed[] = [
  {
    fields: {
      ...V12,
      label: 'Box A #4',
      box: 'A',
      notes: 'Even, golden cane. The best of the box once the back was flat.',
    },
    daysSinceLastSession: 3,
    peakRating: 5,
  },
  {
    fields: { ...V12, label: 'Box A #2', box: 'A' },
    sessionCount: 10,
    daysSinceLastSession: 2,
    finalRating: 2.6,
  },
  {
    fields: { ...V12, label: 'Box A #7', box: 'A' },
    sessionCount: 8,
    daysSinceLastSession: 4,
    peakRating: 3,
  },
  {
    fields: { ...V12, label: 'Box B #2', box: 'B' },
    sessionCount: 2,
    daysBetweenSessions: 1,
    finalRating: 5,
  },
  {
    fields: { ...V12, label: 'Box B #3', box: 'B' },
    sessionCount: 3,
    daysBetweenSessions: 1,
    daysSinceLastSession: 0,
    peakRating: 3.6,
  },
  {
    fields: { label: 'Red thread', strength: 'Medium' },
    instrument: oboe,
    mouthpieces: [],
    routine: null,
    sessionCount: 9,
  },
  {
    fields: { ...JAVA, label: 'Java #1' },
    instrument: tenorSax,
    mouthpieces: tenorMouthpieces,
    routine: null,
    sessionCount: 21,
    daysBetweenSessions: 5,
    daysSinceLastSession: 6,
    finalRating: 1.5,
  },
];

const RETIRED_REEDS: DemoReed[] = range(1, 8).flatMap(number => [
  {
    fields: { ...V12, label: `Autumn #${number}`, box: 'Autumn' },
    sessionCount: 19 + number,
    daysBetweenSessions: 7,
    daysSinceLastSession: 20 + number * 9,
    finalRating: 2,
    retireReason: number === 3 ? 'chipped' : 'worn_out',
  },
  {
    fields: { ...RESERVE, label: `Spring #${number}`, box: 'Spring' },
    sessionCount: 14 + number,
    daysBetweenSessions: 7,
    daysSinceLastSession: 150 + number * 8,
    peakRating: 4,
    finalRating: 2,
    retireReason: 'worn_out',
  },
]);

/** A year of a clarinettist who doubles on tenor saxophone and oboe. */
export const generateDemoJournal = (now: Timestamp): RecordSet => {
  const random = randomLcg(0.42);
  const histories = [...REEDS_IN_ROTATION, ...RETIRED_REEDS].map(options =>
    generateReedHistory(random, now, { ...DEFAULT_OPTIONS, ...options }),
  );
  const { reedId, startedAt, localDate } = histories[0].sessions[3];

  return {
    routines,
    instruments: [clarinet, tenorSax, oboe],
    mouthpieces: [...clarinetMouthpieces, ...tenorMouthpieces],
    reeds: histories.map(history => history.reed),
    sessions: histories.flatMap(history => history.sessions),
    adjustments: [
      buildRecord({
        reedId,
        type: 'sanding',
        adjustedAt: startedAt - 60_000,
        localDate,
        notes: 'The back was slightly warped.',
      }),
    ],
  };
};
