import type { ReactElement } from 'react';

import Music from 'lucide-react-native/icons/music';

import { EmptyState } from '@components/EmptyState';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { RatingValue } from '@components/RatingValue';
import type { Equipment } from '@database/equipment';
import { INSTRUMENT_LABELS } from '@domain/labels';
import type { Reed } from '@domain/reed';
import { calculateSetupStatistics } from '@domain/setupStatistics';
import { formatDuration } from '@utils/formatDuration';
import { formatCount } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';

type SetupsTabProps = { reed: Reed; equipment: Equipment };

export const SetupsTab = ({
  reed,
  equipment: { namesById },
}: SetupsTabProps): ReactElement => {
  if (reed.sessionCount === 0) {
    return (
      <EmptyState
        size="compact"
        icon={Music}
        title="No setups yet"
        message="Start a session to see which of your setups suits this reed."
      />
    );
  }

  return (
    <ListGroup>
      {calculateSetupStatistics(reed.sessions).map(setup => (
        <ListRow
          key={setup.key}
          title={joinDetails(
            namesById.get(setup.instrumentId) ??
              INSTRUMENT_LABELS[reed.instrument],
            namesById.get(setup.mouthpieceId),
          )}
          subtitle={joinDetails(
            formatCount(setup.sessionCount, 'session'),
            formatDuration(setup.totalDurationSec),
          )}
          value={<RatingValue rating={setup.averageRating} />}
        />
      ))}
    </ListGroup>
  );
};
