import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ArchiveKind } from '@/domain/editions';
import type { TabParamList } from '@/navigation/routes';
import { TOAST_DURATION_MS } from '@/stores/toast/store';
import type { DeviceState } from '@dev/preview/device';

import type { TestAccount } from './accounts';

const DOWNLOAD_TIMEOUT_MS = 240_000;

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
  async signIn(login = this.account, button?: Locator): Promise<void> {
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
    await this.waitForArchive(kind);
  }

  async waitForArchive(kind: ArchiveKind): Promise<void> {
    await expect(this.getDownloadRow(kind)).toContainText(
      this.t('downloads.ready'),
      {
        timeout: DOWNLOAD_TIMEOUT_MS,
      },
    );
  }

  /** Opens the selector that is labeled `title`, and picks `option` in its sheet. */
  async selectOption(title: string, option: string): Promise<void> {
    await this.getButton(`${title}: `).tap();
    await this.page
      .getByRole('dialog')
      .getByRole('radio', { name: option })
      .tap();
    await this.waitForSheetToClose();
  }

  /** A closing sheet is hidden from role queries before it stops covering the screen. */
  async waitForSheetToClose(): Promise<void> {
    await expect(this.page.locator('[role=dialog]')).toHaveCount(0);
  }

  async openTab(name: TabName): Promise<void> {
    await this.getTab(name).tap();
  }

  async setDeviceState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(state => {
      window.setDeviceState(state);
    }, changes);
  }

  /** Stops toasts and their Undo from expiring until the next start, so that slow steps cannot miss them. */
  async disableToastExpiry(): Promise<void> {
    await this.page.evaluate(durationMs => {
      window.setTimeout = new Proxy(setTimeout, {
        apply: (startTimer, _, parameters): unknown =>
          parameters[1] === durationMs
            ? 0
            : Reflect.apply(startTimer, window, parameters),
      });
    }, TOAST_DURATION_MS);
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
