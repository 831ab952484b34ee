import { useCallback, type ReactElement } from 'react';

import type { RootScreenProps } from '@/types/navigation';
import { SessionFallback } from '@components/session/SessionFallback';
import { REED_TABLES } from '@database/reedQueries';
import { findSessionWithReed } from '@database/sessionContext';
import { useLiveQuery } from '@hooks/useLiveQuery';

import { WrapUpForm } from './WrapUpForm';

export const WrapUpScreen = ({
  route,
}: RootScreenProps<'WrapUp'>): ReactElement => {
  const { sessionId } = route.params;
  const query = useLiveQuery(
    REED_TABLES,
    useCallback(
      database => findSessionWithReed(database, sessionId),
      [sessionId],
    ),
  );

  return query.status === 'ready' && query.data ? (
    <WrapUpForm key={query.data.session.id} {...query.data} />
  ) : (
    <SessionFallback query={query} title="Wrap-up" backIcon="collapse" />
  );
};
