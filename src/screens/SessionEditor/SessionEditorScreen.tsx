import { useCallback, useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/types/navigation';
import { SessionFallback } from '@components/session/SessionFallback';
import { REED_TABLES } from '@database/reedQueries';
import { fetchSessionDefaults } from '@database/sessionDefaults';
import {
  buildBlankSessionValues,
  toSessionFormValues,
} from '@domain/sessionForm';
import { useLiveQuery } from '@hooks/useLiveQuery';
import { useRecord } from '@hooks/useRecord';

import { SessionForm } from './SessionForm';

const NewSession = ({ reedId }: { reedId?: string }): ReactElement => {
  const title = 'Add session';
  const [blankValues] = useState(() => buildBlankSessionValues(Date.now()));
  const query = useLiveQuery(
    REED_TABLES,
    useCallback(database => fetchSessionDefaults(database, reedId), [reedId]),
  );

  return query.status === 'ready' ? (
    <SessionForm
      title={title}
      storedSession={null}
      values={{ ...blankValues, ...query.data }}
    />
  ) : (
    <SessionFallback title={title} backIcon="close" query={query} />
  );
};

const StoredSession = ({ sessionId }: { sessionId: string }): ReactElement => {
  const title = 'Edit session';
  const query = useRecord('sessions', sessionId);

  return query.status === 'ready' && query.data ? (
    <SessionForm
      key={query.data.id}
      title={title}
      storedSession={query.data}
      values={toSessionFormValues(query.data)}
    />
  ) : (
    <SessionFallback title={title} backIcon="close" query={query} />
  );
};

export const SessionEditorScreen = ({
  route: { params },
}: RootScreenProps<'SessionEditor'>): ReactElement =>
  params?.sessionId ? (
    <StoredSession sessionId={params.sessionId} />
  ) : (
    <NewSession reedId={params?.reedId} />
  );
