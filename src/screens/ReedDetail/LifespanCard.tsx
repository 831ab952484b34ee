import type { ReactElement } from 'react';

import { ProgressBar } from '@components/ProgressBar';
import { Typography } from '@components/Typography';
import {
  calculateUsageRatio,
  estimateRemainingHours,
  type ExpectedLifespan,
} from '@domain/lifespan';
import { formatHours } from '@utils/formatDuration';
import { formatInteger } from '@utils/formatNumber';

import { SummaryCard } from './SummaryCard';

const formatBasis = (lifespan: ExpectedLifespan): string => {
  const hours = formatHours(lifespan.hours);
  return lifespan.source === 'median'
    ? `a typical ${hours} h, the median of your last ${formatInteger(lifespan.sampleCount)} retired reeds like it`
    : `your ${hours} h limit`;
};

const formatRemaining = (
  remainingHours: number,
  { source }: ExpectedLifespan,
): string => {
  const hours = formatHours(remainingHours);
  if (source === 'limit') {
    return remainingHours > 0 ? `${hours} h` : 'Limit reached';
  }
  return remainingHours > 0 ? `About ${hours} h` : 'Outlasting most';
};

type LifespanCardProps = {
  totalDurationSec: number;
  lifespan: ExpectedLifespan;
};

export const LifespanCard = ({
  totalDurationSec,
  lifespan,
}: LifespanCardProps): ReactElement => (
  <SummaryCard
    title="Life left"
    accessory={
      <Typography variant="value">
        {formatRemaining(
          estimateRemainingHours(totalDurationSec, lifespan),
          lifespan,
        )}
      </Typography>
    }
  >
    <ProgressBar
      label="Life left"
      color="highlight"
      progress={1 - calculateUsageRatio(totalDurationSec, lifespan)}
    />
    <Typography variant="caption" color="textSecondary">
      {`Played ${formatHours(totalDurationSec / 3600)} h of ${formatBasis(lifespan)}.`}
    </Typography>
  </SummaryCard>
);
