import type { ReactElement } from 'react';

import minBy from 'lodash/minBy';

import { Notice } from '@components/Notice';
import type { Equipment } from '@database/equipment';
import { formatDueDate } from '@domain/breakIn';
import { INSTRUMENT_LABELS } from '@domain/labels';
import type { LocalDate, ReedRecord } from '@domain/records';
import type { Reed } from '@domain/reed';
import { buildRotationQueue, selectCurrentRotation } from '@domain/rotation';
import { useAppSelector } from '@hooks/useAppSelector';
import type { LifespanLookup } from '@hooks/useExpectedLifespans';

import { NextReedCard } from './NextReedCard';

type NextReedSectionProps = {
  reeds: Reed[];
  lastPlayedReed: ReedRecord | null;
  equipment: Equipment;
  today: LocalDate;
  getLifespan: LifespanLookup;
};

/** Suggests a reed to play, or says when the next break-in step is due. */
export const NextReedSection = ({
  reeds,
  lastPlayedReed,
  equipment,
  today,
  getLifespan,
}: NextReedSectionProps): ReactElement | null => {
  const runningReedId = useAppSelector(state => state.runningSession?.reedId);
  const rotation = selectCurrentRotation(reeds, lastPlayedReed);
  const queue = buildRotationQueue(rotation, today).filter(
    reed => reed.id !== runningReedId,
  );

  if (queue.length > 0) {
    // The key resets Skip whenever the order changes.
    return (
      <NextReedCard
        key={queue.map(reed => reed.id).join()}
        queue={queue}
        today={today}
        getLifespan={getLifespan}
      />
    );
  }

  const upcomingReed = minBy(rotation, reed => reed.breakIn?.dueOn);
  if (runningReedId || !upcomingReed?.breakIn) {
    return null;
  }
  const instrumentName =
    equipment.namesById.get(upcomingReed.instrumentId) ??
    INSTRUMENT_LABELS[upcomingReed.instrument];
  return (
    <Notice
      tone="success"
      title={`${instrumentName}: all done for today`}
      message={`${upcomingReed.label} is due again ${formatDueDate(upcomingReed.breakIn.dueOn, today)}.`}
    />
  );
};
