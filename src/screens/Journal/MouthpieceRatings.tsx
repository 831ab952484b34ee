import type { ReactElement } from 'react';

import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { RatingValue } from '@components/RatingValue';
import { SectionHeader } from '@components/SectionHeader';
import type { Equipment } from '@database/equipment';
import type { MouthpieceStatistics } from '@domain/historyStatistics';
import { formatDuration } from '@utils/formatDuration';
import { formatCount } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

type MouthpieceRatingsProps = {
  mouthpieces: MouthpieceStatistics[];
  namesById: Equipment['namesById'] | undefined;
};

/** Renders nothing without a mouthpiece, since an oboist never has one. */
export const MouthpieceRatings = ({
  mouthpieces,
  namesById,
}: MouthpieceRatingsProps): ReactElement | null =>
  mouthpieces.length === 0 ? null : (
    <>
      <SectionHeader title="Your mouthpieces" detail="average rating" />
      <ListGroup>
        {mouthpieces.map(mouthpiece => (
          <ListRow
            key={mouthpiece.mouthpieceId}
            title={namesById?.get(mouthpiece.mouthpieceId) ?? 'Mouthpiece'}
            subtitle={joinDetails(
              formatCount(mouthpiece.sessionCount, 'session'),
              formatDuration(mouthpiece.totalDurationSec),
            )}
            value={<RatingValue rating={mouthpiece.averageRating} />}
          />
        ))}
      </ListGroup>
    </>
  );
