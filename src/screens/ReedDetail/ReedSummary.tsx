import type { ReactElement } from 'react';

import { MetricRow } from '@components/MetricRow';
import { Notice } from '@components/Notice';
import { calculateUsageRatio } from '@domain/lifespan';
import type { LocalDate } from '@domain/records';
import { useExpectedLifespans } from '@hooks/useExpectedLifespans';
import type { ReedDetail } from '@hooks/useReedDetail';
import { formatHours } from '@utils/formatDuration';
import { formatInteger, formatRating } from '@utils/formatNumber';

import { BreakInCard } from './BreakInCard';
import { formatRetireHint } from './formatRetireHint';
import { LifespanCard } from './LifespanCard';
import { RatingsCard } from './RatingsCard';
import { ReedHeading } from './ReedHeading';

type ReedSummaryProps = ReedDetail & { today: LocalDate };

export const ReedSummary = ({
  reed,
  adjustments,
  equipment,
  today,
}: ReedSummaryProps): ReactElement => {
  const isRetired = reed.status === 'retired';
  const getLifespan = useExpectedLifespans();
  const lifespan = getLifespan(reed);

  return (
    <>
      <ReedHeading
        reed={reed}
        instrumentName={equipment.namesById.get(reed.instrumentId)}
        usageRatio={
          isRetired ? 1 : calculateUsageRatio(reed.totalDurationSec, lifespan)
        }
        today={today}
      />
      {reed.retireHint && (
        <Notice
          tone="danger"
          title="Time to retire"
          message={formatRetireHint(reed.retireHint)}
        />
      )}
      {reed.breakIn && (
        <BreakInCard reedId={reed.id} progress={reed.breakIn} today={today} />
      )}
      <MetricRow
        metrics={[
          { label: 'Average', value: formatRating(reed.averageRating) },
          {
            label: reed.sessionCount === 1 ? 'Session' : 'Sessions',
            value: formatInteger(reed.sessionCount),
          },
          { label: 'Hours', value: formatHours(reed.totalDurationSec / 3600) },
        ]}
      />
      <RatingsCard reed={reed} adjustments={adjustments} today={today} />
      {lifespan && !reed.retireHint && (
        <LifespanCard
          totalDurationSec={reed.totalDurationSec}
          lifespan={lifespan}
        />
      )}
    </>
  );
};
