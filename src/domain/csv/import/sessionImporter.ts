import { toSessionStep } from '../../breakIn';
import type { Session, Timestamp } from '../../records';
import { getTimingError } from '../../session';
import { SESSION_COLUMNS, type SessionCsvRow } from '../columns';
import { RowError } from '../errors';
import { resolveStartTime } from '../timeValues';

import type { Importer } from './classifyRows';
import {
  findInstrumentType,
  resolveDefaultInstrument,
  resolveInstrument,
  resolveMouthpiece,
} from './resolveEquipment';
import { resolveReed } from './resolveReed';

/** The server stores `durationSec` as a 32-bit integer. */
const MAX_STORED_DURATION_SEC = 2 ** 31 - 1;

/**
 * An exported session is exempt from the limits on a typed one: a timer can run
 * for zero seconds or for days, and on a clock that is ahead.
 */
const validateTiming = (
  { id, durationSec }: SessionCsvRow,
  startedAt: Timestamp,
  now: Timestamp,
): void => {
  if (id && durationSec <= MAX_STORED_DURATION_SEC) {
    return;
  }
  const message = getTimingError(startedAt, durationSec, now);
  if (message) {
    throw new RowError(message);
  }
};

const getIdentity = ({
  reedId,
  localDate,
  durationSec,
}: Session): unknown[] => [reedId, localDate, durationSec];

export const sessionImporter: Importer<typeof SESSION_COLUMNS, Session> = {
  columns: SESSION_COLUMNS,
  idField: 'id',

  buildRecord: (row, context) => {
    const { durationSec, instrumentName, mouthpieceName } = row;
    const { localDate } = row.date;
    const startedAt = resolveStartTime(row, durationSec, context.now);
    validateTiming(row, startedAt, context.now);

    const instrumentType =
      row.instrumentType ??
      (instrumentName ? findInstrumentType(instrumentName, context) : null);
    const reed = resolveReed(
      { ...row, reedInstrument: row.reedInstrument ?? instrumentType },
      localDate,
      context,
    );
    const instrument = instrumentName
      ? resolveInstrument(
          instrumentName,
          instrumentType ?? reed.instrument,
          context,
        )
      : resolveDefaultInstrument(reed, context);

    const record = {
      ...context.createSyncFields(row.id),
      reedId: reed.id,
      instrumentId: instrument.id,
      mouthpieceId: mouthpieceName
        ? resolveMouthpiece(mouthpieceName, instrument.id, context).id
        : null,
      startedAt,
      endedAt: startedAt + durationSec * 1000,
      durationSec,
      localDate,
      ...toSessionStep(null),
      rating: row.rating,
      notes: row.notes ?? '',
    };
    return { record, reedLabel: reed.label };
  },

  // The start is left out: the same row gives another one in another time zone.
  listDuplicateRules: () => [
    {
      getKeyValues: session => [
        ...getIdentity(session),
        session.rating,
        session.notes,
      ],
    },
    { getKeyValues: getIdentity },
  ],
};
