import { openUserDatabase } from '@/database/user/userDatabase';
import type { Adapters } from '@/platform/types';
import { createChecklistService } from './checklistService';
import { createDownloadService } from './downloads/downloadService';
import { createEditionService } from './editions/editionService';
import { createLiveUpdateService } from './liveUpdates';
import { createSessionService } from './session/sessionService';
import { createSyncService } from './sync/syncService';

export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(apiUrl: string, adapters: Adapters) {
  const userDatabase = await openUserDatabase(adapters.databases);
  const session = createSessionService(apiUrl, adapters);
  const editions = createEditionService(adapters, session);
  return {
    adapters,
    userDatabase,
    session,
    editions,
    downloads: createDownloadService(apiUrl, adapters, session, editions),
    liveUpdates: createLiveUpdateService(apiUrl, session),
    checklist: createChecklistService(userDatabase),
    sync: createSyncService(userDatabase, session, adapters.crypto),
  };
}
