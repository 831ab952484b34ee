import type { ReactElement } from 'react';

import findLast from 'lodash/findLast';

import { Card } from '@components/Card';
import type { Session } from '@domain/records';
import { useToday } from '@hooks/useToday';
import { formatDay } from '@utils/formatDate';
import { joinDetails } from '@utils/joinDetails';

import { CardText } from './CardText';

type LastNoteCardProps = {
  /** Oldest first. */
  sessions: Session[];
};

/** Renders nothing when none of `sessions` has notes. */
export const LastNoteCard = ({
  sessions,
}: LastNoteCardProps): ReactElement | null => {
  const today = useToday();
  const session = findLast(sessions, ({ notes }) => notes !== '');
  if (!session) {
    return null;
  }
  return (
    <Card isPadded={false}>
      <CardText
        title={joinDetails('Last note', formatDay(session.localDate, today))}
        text={session.notes}
        maxLineCount={3}
      />
    </Card>
  );
};
