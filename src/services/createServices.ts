import { openUserDatabase } from '@/database/user/userDatabase';
import type { Adapters } from '@/platform/types';
import { createChecklistService } from './checklistService';

export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(apiUrl: string, adapters: Adapters) {
  const userDatabase = await openUserDatabase(adapters.databases);
  return {
    apiUrl,
    adapters,
    userDatabase,
    checklist: createChecklistService(userDatabase),
  };
}
