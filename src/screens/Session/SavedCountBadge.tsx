import type { ReactElement } from 'react';

import { Badge } from '@components/Badge';
import { useRecordings } from '@hooks/useRecordings';

type SavedCountBadgeProps = { sessionId: string };

export const SavedCountBadge = ({
  sessionId,
}: SavedCountBadgeProps): ReactElement | null => {
  const query = useRecordings({ sessionId });
  const savedCount = query.status === 'ready' ? query.data.length : 0;
  return savedCount > 0 ? <Badge label={`${savedCount} saved`} /> : null;
};
