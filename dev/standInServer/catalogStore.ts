import type { components } from '@/api/generated';

import type { FixtureEdition } from '../sampleEditions/fixtureEdition';
import type { Account } from './accountStore';
import { HttpError } from './errors';
import type { EventHub } from './eventHub';

export type ChecklistEntry = components['schemas']['ChecklistEntryResponse'];

export interface Checklist {
  revision: number;
  /** Ordered by circle ID. */
  entries: ChecklistEntry[];
  exportIds: string[];
}

/** Editions and checklists. Each change publishes its event. */
export class CatalogStore {
  private readonly editions = new Map<string, FixtureEdition>();
  private readonly checklists = new Map<string, Checklist>();

  constructor(private readonly events: EventHub) {}

  publishEdition(edition: FixtureEdition): void {
    const { editionId } = edition;
    this.editions.set(editionId, edition);
    this.events.publishEvent({ type: 'editionPublished', editionId });
  }

  removeEdition(editionId: string): void {
    this.editions.delete(editionId);
  }

  /** Newest first. */
  listEditions(): FixtureEdition[] {
    return [...this.editions.values()].sort((first, second) =>
      second.editionId.localeCompare(first.editionId, 'en', { numeric: true }),
    );
  }

  getEdition(editionId: string): FixtureEdition {
    const edition = this.editions.get(editionId);
    if (!edition) {
      throw new HttpError(404, `No edition has id=${editionId}`);
    }
    return edition;
  }

  getChecklist(account: Account, editionId: string): Checklist {
    return (
      this.checklists.get(getChecklistKey(account, editionId)) ?? {
        revision: 0,
        entries: [],
        exportIds: [],
      }
    );
  }

  restoreChecklist(
    account: Account,
    editionId: string,
    backup: Checklist,
  ): void {
    this.checklists.set(getChecklistKey(account, editionId), backup);
  }

  /** Returns the new revision. */
  replaceChecklist(
    account: Account,
    editionId: string,
    entries: ChecklistEntry[],
    exportId?: string,
  ): number {
    const previous = this.getChecklist(account, editionId);
    const revision = previous.revision + 1;
    this.checklists.set(getChecklistKey(account, editionId), {
      revision,
      entries: entries.toSorted(
        (first, second) => first.circleId - second.circleId,
      ),
      exportIds: exportId
        ? [...previous.exportIds, exportId]
        : previous.exportIds,
    });
    this.events.publishEvent(
      { type: 'checklistChanged', editionId, revision },
      account,
    );
    return revision;
  }
}

function getChecklistKey(account: Account, editionId: string): string {
  return `${account.userId}/${editionId}`;
}
