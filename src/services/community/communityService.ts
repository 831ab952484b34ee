import type { QueryClient } from '@tanstack/react-query';
import { share, tap } from 'rxjs';

import type { CoreRuntime } from '../runtime';
import type { ServerServices } from '../serverServices';
import type { Unsubscribe } from '../types';

import { persistPostDrafts } from './draftStorage';
import { createPostDraftService, type PostDraftService } from './postDrafts';
import {
  applyServerEvent,
  createQueryClient,
  refreshQueries,
} from './queryClient';

export type CommunityService = PostDraftService & {
  queryClient: QueryClient;
  /** Refetches what is on screen after a change. Never rejects. */
  refreshQueries: () => Promise<void>;
  /** Keeps the queries current, through the events socket. */
  startLiveUpdates: () => Unsubscribe;
  dispose: () => void;
};

/** Makes no request until a community screen opens. */
export const createCommunityService = async (
  core: CoreRuntime,
  { api, account, serverEvents }: ServerServices,
): Promise<CommunityService> => {
  const queryClient = createQueryClient(core.store);
  const draftStorage = await persistPostDrafts(core);
  const removeEraseHandler = account.addEraseHandler(draftStorage.eraseDrafts);
  const liveUpdates = serverEvents.pipe(
    tap(event => applyServerEvent(queryClient, event)),
    share(),
  );

  return {
    ...createPostDraftService(core.store, api),
    queryClient,
    refreshQueries: () => refreshQueries(queryClient),
    startLiveUpdates: () => {
      const subscription = liveUpdates.subscribe();
      return () => subscription.unsubscribe();
    },
    dispose: () => {
      removeEraseHandler();
      draftStorage.dispose();
      queryClient.clear();
    },
  };
};
