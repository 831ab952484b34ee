import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Music from 'lucide-react-native/icons/music';

import { Badge } from '@components/Badge';
import { IconCircle } from '@components/IconCircle';
import { ListRow } from '@components/ListRow';
import { RatingValue } from '@components/RatingValue';
import type { LocalDate, Session } from '@domain/records';
import { formatDay, formatTime } from '@utils/formatDate';
import { formatDuration } from '@utils/formatDuration';
import { joinDetails } from '@utils/joinDetails';
import { preventLineBreaks } from '@utils/preventLineBreaks';

type SessionRowProps = {
  session: Session;
  today: LocalDate;
  equipmentName?: string;
  /** Replaces the day, in a list of several reeds that is grouped by day. */
  reedLabel?: string;
};

/** A finished session in a list. It opens the session editor. */
export const SessionRow = ({
  session,
  today,
  equipmentName,
  reedLabel,
}: SessionRowProps): ReactElement => {
  const navigation = useNavigation();
  const { id: sessionId, isBreakIn, rating } = session;
  const details = joinDetails(
    isBreakIn && 'Break-in',
    equipmentName,
    session.notes,
  );

  return (
    <ListRow
      leading={<IconCircle icon={isBreakIn ? ListChecks : Music} />}
      title={joinDetails(
        reedLabel ?? formatDay(session.localDate, today),
        preventLineBreaks(formatDuration(session.durationSec)),
      )}
      subtitle={details || `Started at ${formatTime(session.startedAt)}`}
      subtitleLineCount={2}
      badge={rating === null && <Badge label="Needs rating" />}
      value={rating !== null && <RatingValue rating={rating} isInteger />}
      onPress={() => navigation.navigate('SessionEditor', { sessionId })}
    />
  );
};
