import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TabParamList } from '@/navigation/routes';
import type { DeviceState } from '@dev/preview/device';

import type { TestAccount } from './accounts';

const DOWNLOAD_TIMEOUT_MS = 90_000;

type ArchiveKind = 'data' | 'cuts' | 'items';
type TabName = keyof TabParamList;
type Login = Pick<TestAccount, 'email' | 'password'>;

/** The steps that most tests share, in either language. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly account: Login,
  ) {}

  /** Starts the app on what is stored. A second call kills and restarts it. */
  async start(): Promise<void> {
    await this.page.goto('/app.html');
    await this.page.locator('html[data-started]').waitFor();
  }

  /** Ends on Settings, with nothing downloaded. */
  async startSignedIn(): Promise<void> {
    await this.start();
    await this.signIn();
    await expect(this.getDownloadRow('data')).toBeVisible();
  }

  /** Ends on Settings, with the archives Ready. `kinds` must begin with 'data'. */
  async startWithArchives(
    kinds: ArchiveKind[] = ['data', 'cuts', 'items'],
  ): Promise<void> {
    await this.startSignedIn();
    for (const kind of kinds) {
      await this.downloadArchive(kind);
    }
  }

  /** Submits the sign-in page. `button` opens it, and defaults to that of the Sign-in screen. */
  async signIn(login: Login = this.account, button?: Locator): Promise<void> {
    const popupPromise = this.page.waitForEvent('popup');
    await (button ?? this.getButton(this.t('signIn.button'))).tap();
    const popup = await popupPromise;
    await popup.locator('[name=email]').fill(login.email);
    await popup.locator('[name=password]').fill(login.password);
    await Promise.all([
      popup.waitForEvent('close'),
      popup.evaluate(() => document.forms[0]?.requestSubmit()),
    ]);
  }

  async downloadArchive(kind: ArchiveKind): Promise<void> {
    const row = this.getDownloadRow(kind);
    await row.getByRole('button', { name: this.t('downloads.download') }).tap();
    await expect(row).toContainText(this.t('downloads.ready'), {
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
  }

  async openTab(name: TabName): Promise<void> {
    await this.getTab(name).tap();
  }

  async setDeviceState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(state => {
      window.setDeviceState(state);
    }, changes);
  }

  getSharedTexts(): Promise<string[]> {
    return this.page.evaluate(() => window.sharedTexts);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name });
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) });
  }

  getDownloadRow(kind: ArchiveKind): Locator {
    return this.page.getByRole('group', {
      name: this.t(`downloads.kinds.${kind}`),
    });
  }
}
