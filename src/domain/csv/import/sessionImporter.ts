import type { Session } from '../../records';
import { getDurationError, getEndTimeError } from '../../session';
import { SESSION_COLUMNS } from '../columns';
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
    const endedAt = startedAt + durationSec * 1000;
    const timingError =
      getDurationError(durationSec) ?? getEndTimeError(endedAt, context.now);
    // A timer that was stopped at once exports a session of zero seconds.
    if (timingError && !(row.id && durationSec === 0)) {
      throw new RowError(timingError);
    }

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
      endedAt,
      durationSec,
      localDate,
      isBreakIn: false,
      routineId: null,
      stepIndex: null,
      stepCount: null,
      targetDurationSec: null,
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
