import type { Services } from '@/services/createServices';
import { createCatalogStore } from './catalog/store';
import { createChecklistStore } from './checklist/store';
import { createChecklistViewStore } from './checklistView/store';
import { createCircleSheetStore } from './circleSheet/store';
import { createDownloadsStore } from './downloads/store';
import { createEditionsStore } from './editions/store';
import { createLiveUpdatesStore } from './liveUpdates/store';
import { createMemoDraftsStore } from './memoDrafts/store';
import { createPreferencesStore } from './preferences/store';
import { createSessionStore } from './session/store';
import { createSettingsStore } from './settings/store';
import { createStartupStore } from './startup/store';
import { createSyncStore } from './sync/store';
import { createToastStore } from './toast/store';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  const settings = createSettingsStore(services.adapters.keyValueStorage);
  const preferences = createPreferencesStore(services.adapters.keyValueStorage);
  const session = createSessionStore(services.session);
  const catalog = createCatalogStore();
  const editions = createEditionsStore(services, {
    session,
    preferences,
    catalog,
  });
  const checklist = createChecklistStore(
    services.checklist,
    preferences,
    catalog,
  );
  const memoDrafts = createMemoDraftsStore(checklist);
  const stores = {
    settings,
    preferences,
    session,
    catalog,
    editions,
    downloads: createDownloadsStore(services, session, editions),
    liveUpdates: createLiveUpdatesStore(
      services.liveUpdates,
      session,
      editions,
    ),
    checklist,
    memoDrafts,
    sync: createSyncStore(services.sync, {
      session,
      preferences,
      checklist,
      memoDrafts,
    }),
    checklistView: createChecklistViewStore(checklist, preferences, catalog),
    circleSheet: createCircleSheetStore(),
    toast: createToastStore(checklist),
  };
  return { ...stores, startup: createStartupStore(stores) };
}
