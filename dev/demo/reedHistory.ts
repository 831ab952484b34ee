import clamp from 'lodash/clamp';
import moment from 'moment';

import { buildRecord } from '@database/writes';
import { calculateBreakInProgress, toSessionStep } from '@domain/breakIn';
import { toLocalDate } from '@domain/calendar';
import type {
  Instrument,
  Mouthpiece,
  ReedRecord,
  RetireReason,
  Routine,
  Session,
  Timestamp,
} from '@domain/records';

/** Returns a number from 0 up to 1. */
export type RandomSource = () => number;

export type ReedHistoryOptions = {
  fields: Pick<ReedRecord, 'label'> & Partial<ReedRecord>;
  instrument: Instrument;
  mouthpieces: Mouthpiece[];
  routine: Routine | null;
  sessionCount: number;
  daysBetweenSessions: number;
  daysSinceLastSession: number;
  /** Ratings rise to `peakRating` halfway, then move to `finalRating`. */
  peakRating: number;
  finalRating: number;
  retireReason?: RetireReason;
};

export type ReedHistory = { reed: ReedRecord; sessions: Session[] };

const NOTES_BY_RATING = [
  ['Chirps on every attack.', 'Closes up above the staff. Gave up early.'],
  ['Thin and buzzy today.', 'Going soft, and flat up high.', 'No core left.'],
  ['A little stuffy over the break.', 'Fine for scales.', 'Slow to speak.'],
  ['Warm low register.', 'Freer than last time.', 'Held up through rehearsal.'],
  ['Save this one for the concert.', 'Clean staccato, easy pianissimo.'],
];

export const pickRandom = <T>(random: RandomSource, items: T[]): T =>
  items[Math.floor(random() * items.length)];

const generateRating = (
  random: RandomSource,
  { peakRating, finalRating, sessionCount }: ReedHistoryOptions,
  sessionIndex: number,
): number => {
  const position = (2 * (sessionIndex + 1)) / sessionCount - 1;
  const expectedRating =
    position < 0
      ? peakRating + position * 1.5
      : peakRating + position * (finalRating - peakRating);
  return clamp(Math.round(expectedRating + random() - 0.5), 1, 5);
};

/** Generates one reed and the sessions played on it up to `now`. */
export const generateReedHistory = (
  random: RandomSource,
  now: Timestamp,
  options: ReedHistoryOptions,
): ReedHistory => {
  const { instrument, mouthpieces, routine, sessionCount } = options;
  const identity = buildRecord({});
  const sessions: Session[] = [];

  for (let index = 0; index < sessionCount; index++) {
    const step = toSessionStep(
      routine && calculateBreakInProgress(routine, sessions),
    );
    const durationSec =
      step.targetDurationSec ?? 60 * Math.round(25 + random() * 50);
    const daysAgo =
      options.daysSinceLastSession +
      (sessionCount - 1 - index) * options.daysBetweenSessions;
    const startedAt = moment(now)
      .subtract(daysAgo, 'days')
      .subtract(Math.round(80 + random() * 90), 'minutes')
      .valueOf();
    const rating = generateRating(random, options, index);

    sessions.push(
      buildRecord({
        ...step,
        reedId: identity.id,
        instrumentId: instrument.id,
        mouthpieceId: pickRandom(random, mouthpieces)?.id ?? null,
        startedAt,
        endedAt: startedAt + durationSec * 1000,
        durationSec,
        localDate: toLocalDate(startedAt),
        rating,
        notes:
          random() < 0.6 ? pickRandom(random, NOTES_BY_RATING[rating - 1]) : '',
      }),
    );
  }

  const reed: ReedRecord = {
    ...identity,
    instrument: instrument.type,
    instrumentId: null,
    brand: '',
    cut: '',
    strength: '',
    box: '',
    openedOn: sessions[0].localDate,
    routineId: routine?.id ?? null,
    isBreakInSkipped: false,
    retiredOn: options.retireReason
      ? sessions[sessionCount - 1].localDate
      : null,
    retireReason: options.retireReason ?? null,
    notes: '',
    createdAt: sessions[0].startedAt,
    ...options.fields,
  };
  return { reed, sessions };
};
