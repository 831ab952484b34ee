import type { ReactElement } from 'react';

import clamp from 'lodash/clamp';

import { RatingChart } from '@components/chart/RatingChart';
import { ThresholdLegend } from '@components/chart/ThresholdLegend';
import { Typography } from '@components/Typography';
import { isBeforeAdjustment } from '@domain/adjustment';
import type { Adjustment, LocalDate } from '@domain/records';
import type { Reed } from '@domain/reed';
import { useAppSelector } from '@hooks/useAppSelector';
import { formatDate } from '@utils/formatDate';

import { SummaryCard } from './SummaryCard';

type RatingsCardProps = {
  reed: Reed;
  adjustments: Adjustment[];
  today: LocalDate;
};

/** The x value is the index of a rated session; adjustments fall between two. */
export const RatingsCard = ({
  reed,
  adjustments,
  today,
}: RatingsCardProps): ReactElement => {
  const minRating = useAppSelector(state => state.settings.retireMinRating);
  const points = reed.sessions
    .flatMap(session =>
      session.rating === null ? [] : { session, rating: session.rating },
    )
    .map((point, index) => ({ ...point, x: index }));

  if (points.length === 0) {
    return (
      <SummaryCard title="Ratings">
        <Typography color="textSecondary">
          Rate a session, and you’ll see here how this reed changes over time.
        </Typography>
      </SummaryCard>
    );
  }

  const marks = adjustments.map(
    adjustment =>
      points.filter(({ session }) => isBeforeAdjustment(session, adjustment))
        .length - 0.5,
  );
  const formatX = (x: number): string =>
    formatDate(
      points[clamp(Math.round(x), 0, points.length - 1)].session.localDate,
      today,
    );

  return (
    <SummaryCard
      title="Ratings"
      accessory={<ThresholdLegend label={`retire below ${minRating}`} />}
    >
      <RatingChart
        hasArea
        series={[{ label: reed.label, points }]}
        threshold={minRating}
        marks={marks}
        formatX={formatX}
      />
      {marks.length > 0 && (
        <Typography variant="caption" color="textSecondary">
          {marks.length === 1
            ? 'The upright line marks an adjustment.'
            : 'Upright lines mark adjustments.'}
        </Typography>
      )}
    </SummaryCard>
  );
};
