import { useNavigation } from '@react-navigation/native';

import { findRecord } from '@database/queries';
import {
  findRunningSession,
  startSession,
  stopSession,
} from '@database/runningSession';
import type { Session } from '@domain/records';
import { isSessionStale } from '@domain/session';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useRuntime } from './useRuntime';

/** Returns a function that starts a session on `reedId` and opens its timer. */
export const useStartSession = (): ((reedId: string) => void) => {
  const { database, services } = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();

  const openNewSession = async (reedId: string): Promise<void> => {
    await startSession(database, reedId, Date.now());
    services.haptics.triggerFeedback('start');
    navigation.navigate('Session');
  };

  const replaceSession = async (
    runningSession: Session,
    reedId: string,
  ): Promise<void> => {
    const reed = await findRecord(database, 'reeds', runningSession.reedId);
    const isStale = isSessionStale(runningSession.startedAt, Date.now());
    const isConfirmed = await confirm({
      title: 'Stop current session?',
      message: isStale
        ? `The timer on ${reed?.label} was left running, so it needs an end time first.`
        : `Your session on ${reed?.label} will be saved, and the new one starts straight away.`,
      confirmLabel: isStale ? 'Set end time' : 'Stop and start new',
      cancelLabel: isStale ? 'Not now' : 'Keep playing',
    });
    if (!isConfirmed) {
      return;
    }
    if (isStale) {
      navigation.navigate('Session');
      return;
    }
    await stopSession(database, Date.now());
    await openNewSession(reedId);
    navigation.navigate('WrapUp', { sessionId: runningSession.id });
  };

  return useAction(async (reedId: string) => {
    const runningSession = await findRunningSession(database);
    if (!runningSession) {
      await openNewSession(reedId);
    } else if (runningSession.reedId === reedId) {
      navigation.navigate('Session');
    } else {
      await replaceSession(runningSession, reedId);
    }
  }, 'Couldn’t start the session. Please try again.').run;
};
