import { v4 as createUuid } from 'uuid';

import { buildRecord } from '@database/writes';
import { toLocalDate } from '@domain/calendar';
import type {
  Adjustment,
  Instrument,
  Mouthpiece,
  Recording,
  ReedRecord,
  Routine,
  Session,
} from '@domain/records';
import { buildReed } from '@domain/reed';
import { DEFAULT_SETTINGS } from '@domain/settings';

const DEFAULT_TIME = Date.parse('2027-01-04T10:00Z');
const DAY_MS = 86_400_000;

export const buildReedRecord = (
  overrides: Partial<ReedRecord> = {},
): ReedRecord => ({
  ...buildRecord({}),
  label: 'Box A #1',
  instrument: 'clarinet',
  instrumentId: null,
  brand: '',
  cut: '',
  strength: '',
  box: '',
  openedOn: '2026-12-01',
  routineId: null,
  isBreakInSkipped: false,
  retiredOn: null,
  retireReason: null,
  notes: '',
  createdAt: Date.parse('2026-12-01T10:00Z'),
  ...overrides,
});

/** By default, two steps of five minutes on consecutive days. */
export const buildRoutine = (overrides: Partial<Routine> = {}): Routine => ({
  ...buildRecord({}),
  name: 'Two days',
  steps: [1, 2].map(day => ({ day, minutes: 5, instruction: 'Long tones' })),
  ...overrides,
});

export const buildInstrument = (
  overrides: Partial<Instrument> = {},
): Instrument => ({
  ...buildRecord({}),
  name: 'Buffet R13',
  type: 'clarinet',
  ...overrides,
});

export const buildMouthpiece = (
  overrides: Partial<Mouthpiece> = {},
): Mouthpiece => ({
  ...buildRecord({}),
  name: 'Vandoren B40',
  instrumentId: createUuid(),
  ...overrides,
});

/** A finished session. `endedAt` and `localDate` follow the other fields. */
export const buildSession = ({
  startedAt = DEFAULT_TIME,
  durationSec = 600,
  ...overrides
}: Partial<Session> = {}): Session => ({
  ...buildRecord({}),
  reedId: createUuid(),
  instrumentId: createUuid(),
  mouthpieceId: null,
  startedAt,
  endedAt: startedAt + durationSec * 1000,
  durationSec,
  localDate: toLocalDate(startedAt),
  isBreakIn: false,
  routineId: null,
  stepIndex: null,
  stepCount: null,
  targetDurationSec: null,
  rating: null,
  notes: '',
  ...overrides,
});

/** A session on a step of `routine` that lasts, by default, its full target. */
export const buildBreakInSession = (
  routine: Routine,
  overrides: Partial<Session> = {},
) => {
  const stepIndex = overrides.stepIndex ?? 0;
  const targetDurationSec = routine.steps[stepIndex].minutes * 60;
  return buildSession({
    isBreakIn: true,
    routineId: routine.id,
    stepIndex,
    stepCount: routine.steps.length,
    targetDurationSec,
    durationSec: targetDurationSec,
    ...overrides,
  });
};

/** One session a day for each of `ratings`, oldest first. */
export const buildRatedSessions = (
  ratings: (number | null)[],
  overrides: Partial<Session> = {},
) =>
  ratings.map((rating, index) =>
    buildSession({
      rating,
      startedAt: DEFAULT_TIME - (ratings.length - 1 - index) * DAY_MS,
      ...overrides,
    }),
  );

export const buildRecording = (
  overrides: Partial<Recording> = {},
): Recording => ({
  ...buildRecord({}),
  sessionId: createUuid(),
  reedId: createUuid(),
  recordedAt: DEFAULT_TIME,
  durationSec: 90,
  sizeBytes: 1_080_000,
  waveform: [20, 60, 80, 40],
  loudnessDb: -20,
  remotePath: null,
  ...overrides,
});

export const buildAdjustment = ({
  adjustedAt = DEFAULT_TIME,
  ...overrides
}: Partial<Adjustment> = {}): Adjustment => ({
  ...buildRecord({}),
  reedId: createUuid(),
  type: 'sanding',
  adjustedAt,
  localDate: toLocalDate(adjustedAt),
  notes: '',
  ...overrides,
});

/** A `Reed` with its calculated values, under the default retire rules. */
export const buildHydratedReed = (
  overrides: Partial<ReedRecord> = {},
  context: Partial<Parameters<typeof buildReed>[1]> = {},
) =>
  buildReed(
    buildReedRecord({ routineId: context.routine?.id ?? null, ...overrides }),
    { routine: undefined, sessions: [], rules: DEFAULT_SETTINGS, ...context },
  );
