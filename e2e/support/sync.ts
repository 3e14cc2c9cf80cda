import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { SyncDirection } from '@/domain/checklistMerge';

import type { ApiClient } from './api';
import type { AppDriver } from './appDriver';

export const CHECKLIST_URL = '**/editions/*/checklist';

type Entries = Parameters<ApiClient['replaceChecklist']>[0];

/** The steps of import and export, in either language. Each ends on Settings. */
export class SyncDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly app: AppDriver,
    private readonly api: ApiClient,
  ) {}

  /** Fills the phone's checklist through the server. */
  async importEntries(entries: Entries): Promise<void> {
    await this.api.replaceChecklist(entries);
    await this.runSync('import');
  }

  /** Waits for the sync to end, so it must meet no conflict. */
  async runSync(direction: SyncDirection): Promise<void> {
    await this.startSync(direction);
    await expect(this.getButton(direction)).toBeEnabled();
  }

  async startSync(direction: SyncDirection): Promise<void> {
    await this.app.openTab('Settings');
    await Promise.all([
      this.page.waitForRequest(CHECKLIST_URL),
      this.getButton(direction).tap(),
    ]);
  }

  getButton(direction: SyncDirection): Locator {
    return this.page.getByRole('button', {
      name: this.t(`sync.buttons.${direction}`),
      exact: true,
    });
  }

  getSheet(): Locator {
    return this.page.getByRole('dialog');
  }
}
