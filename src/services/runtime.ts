import type { Database } from '@nozbe/watermelondb';

import { openDatabase } from '@database/openDatabase';
import { connectionChanged } from '@store/connectionSlice';
import { createAppStore, type AppStore } from '@store/store';

import { createAlertService, type AlertService } from './alerts/alertService';
import { startAudioServices, type AudioServices } from './audio/audioServices';
import {
  createCommunityService,
  type CommunityService,
} from './community/communityService';
import { mirrorRunningSession, mirrorSettings } from './databaseMirror';
import { persistPreferences } from './preferenceStorage';
import { assertSchemaVersion } from './schemaVersionGuard';
import { createServerServices, type ServerServices } from './serverServices';
import type { Services, Unsubscribe } from './types';

/** What every long-running service is built from. */
export type CoreRuntime = {
  services: Services;
  database: Database;
  store: AppStore;
};

export type Runtime = CoreRuntime &
  ServerServices & {
    alerts: AlertService;
    audio: AudioServices;
    community: CommunityService;
    /** Stops all background work. */
    dispose: () => void;
  };

/** Opens the journal and starts the work that outlives any screen. */
export const createRuntime = async (services: Services): Promise<Runtime> => {
  await assertSchemaVersion(services.keyValueStorage);
  const database = await openDatabase(services.createDatabaseAdapter);
  const store = createAppStore();
  const core: CoreRuntime = { services, database, store };
  const { loadOwner, startAutomaticSync, ...server } =
    createServerServices(core);

  const subscriptions: Unsubscribe[] = [
    await persistPreferences(core),
    await mirrorSettings(core),
    await mirrorRunningSession(core),
    services.connectivity.subscribe(state =>
      store.dispatch(connectionChanged(state)),
    ),
  ];
  const alerts = createAlertService(core);
  const audio = await startAudioServices(core, server);
  const community = await createCommunityService(core, server);
  await loadOwner();
  subscriptions.push(
    alerts.dispose,
    audio.dispose,
    community.dispose,
    startAutomaticSync(),
  );

  return {
    ...core,
    ...server,
    alerts,
    audio,
    community,
    dispose: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
};
