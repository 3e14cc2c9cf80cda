import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { CircleSummary } from '@/domain/catalog';
import { formatCircle, formatSpaceCode } from '@/i18n/catalogText';

import type { AppDriver } from './appDriver';
import type { Touch } from './touch';

/** The steps of the Checklist and Circle detail screens, in either language. */
export class ChecklistDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly app: AppDriver,
    private readonly touch: Touch,
  ) {}

  /** Finds the circle by its space code. Ends on Search. */
  async searchCircle(circle: CircleSummary): Promise<Locator> {
    await this.app.openTab('Search');
    await this.page
      .getByLabel(this.t('search.field'))
      .fill(`Day ${circle.day} ${formatSpaceCode(this.t, circle)}`);
    return this.getCircleButton(circle);
  }

  /** Ends on Search. */
  async addCircle(circle: CircleSummary, colorIndex: number): Promise<void> {
    await this.setColor(await this.searchCircle(circle), colorIndex);
  }

  /** Long-presses a cut or a row that is on screen, and picks the color. */
  async setColor(button: Locator, colorIndex: number): Promise<void> {
    await this.touch.longPress(button);
    await this.pickColor(colorIndex);
  }

  async pickColor(colorIndex: number): Promise<void> {
    const option = this.page.getByRole('radio', { name: `${colorIndex}: ` });
    await option.tap();
    await this.app.waitForSheetToClose();
  }

  async openCircle(circle: CircleSummary): Promise<void> {
    await (await this.searchCircle(circle)).tap();
    await expect(this.getMemoField()).toBeVisible();
  }

  async goBack(): Promise<void> {
    await this.page
      .getByRole('button', { name: this.t('common.back'), exact: true })
      .tap();
  }

  getCircleButton(circle: CircleSummary): Locator {
    return this.app.getButton(formatCircle(this.t, circle));
  }

  getRows(): Locator {
    return this.page
      .getByTestId('circle-row')
      .filter({ has: this.page.getByRole('button'), visible: true });
  }

  getRow(circle: CircleSummary): Locator {
    return this.getRows().filter({ has: this.getCircleButton(circle) });
  }

  getTick(circle: CircleSummary): Locator {
    return this.getRow(circle).getByRole('checkbox');
  }

  getMemoField(): Locator {
    return this.page.getByRole('textbox', {
      name: this.t('detail.memo.title'),
    });
  }

  getFooter(): Locator {
    return this.page.getByTestId('checklist-footer');
  }
}
