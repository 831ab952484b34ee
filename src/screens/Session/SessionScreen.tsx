import type { ReactElement } from 'react';

import { SessionFallback } from '@components/session/SessionFallback';
import { REED_TABLES } from '@database/reedQueries';
import { findRunningSessionWithReed } from '@database/sessionContext';
import { useLiveQuery } from '@hooks/useLiveQuery';

import { RunningSession } from './RunningSession';

export const SessionScreen = (): ReactElement => {
  const query = useLiveQuery(REED_TABLES, findRunningSessionWithReed);

  return query.status === 'ready' && query.data ? (
    <RunningSession key={query.data.session.id} {...query.data} />
  ) : (
    <SessionFallback
      query={query}
      backIcon="collapse"
      emptyTitle="No session is running"
    />
  );
};
