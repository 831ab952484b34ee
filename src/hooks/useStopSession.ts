import { useNavigation, useRoute } from '@react-navigation/native';

import type { RootNavigation } from '@/types/navigation';
import { stopSession } from '@database/runningSession';
import type { Timestamp } from '@domain/records';
import { isSessionStale } from '@domain/session';

import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

/**
 * Returns a function that stores the running session and opens its Wrap-up.
 * A stale session needs `endedAt`; without it, Session opens to ask for one.
 */
export const useStopSession = (): ((endedAt?: Timestamp) => void) => {
  const { database, services, store } = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const route = useRoute();

  return useAction(async (endedAt?: Timestamp) => {
    const now = Date.now();
    const { runningSession } = store.getState();
    const isStale =
      runningSession && isSessionStale(runningSession.startedAt, now);
    if (isStale && endedAt === undefined) {
      navigation.navigate('Session');
      return;
    }

    const session = await stopSession(database, endedAt ?? now);
    if (!session) {
      return;
    }
    services.haptics.triggerFeedback('stop');
    if (route.name === 'Session') {
      navigation.replace('WrapUp', { sessionId: session.id });
    } else {
      navigation.navigate('WrapUp', { sessionId: session.id });
    }
  }, 'Couldn’t stop the session. Please try again.').run;
};
