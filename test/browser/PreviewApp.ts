import { createI18n } from '@Locales/createI18n';
import type { Locator, Page } from '@playwright/test';
import type { TabParams } from '@Routes/routeParams';
import { escapeRegExp, mapValues, range } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { PreviewOptions } from '../../dev/previewOptions';

const DEFAULT_TIME = '2027-01-12T09:41';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview through roles and labels, in any of the app's languages. */
export class PreviewApp {
  private constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  static async open(page: Page, options: Partial<PreviewOptions> = {}): Promise<PreviewApp> {
    const parameters = mapValues(
      { time: DEFAULT_TIME, timeZone: 'Europe/Berlin', insets: true, ...options },
      String,
    );
    await page.goto(`/?${new URLSearchParams(parameters as Record<string, string>)}`);
    await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
    return new PreviewApp(page, createI18n(options.language ?? 'en').t);
  }

  /** Finds a control whose label is `name`, or starts with `name` and a separator. */
  findControl(name: string, role: Role = 'button'): Locator {
    const pattern = escapeRegExp(name).replace(/\s/g, '\\s');
    return this.page.getByRole(role, { name: new RegExp(`^${pattern}($|[,\\s])`) }).first();
  }

  async press(name: string, role: Role = 'button'): Promise<void> {
    await this.findControl(name, role).click();
  }

  async openTab(name: keyof TabParams): Promise<void> {
    await this.press(this.t(`tabs.${name}`), 'tab');
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** `value` is `HH:mm` or `YYYY-MM-DD`. */
  async pickValue(label: string, value: string): Promise<void> {
    await this.press(label);
    await this.fillField(value.includes(':') ? 'HH:mm' : 'yyyy-MM-dd', value);
    await this.press('OK');
  }

  /** Adds a one-hour block from the Plan screen. */
  async addBlock(title: string, startTime: string, typeLabel: string): Promise<void> {
    await this.press(this.t('plan.addBlock'));
    await this.fillField(this.t('common.title'), title);
    await this.press(typeLabel, 'radio');
    await this.pickValue(this.t('block.start'), startTime);
    await this.press(this.t('common.save'));
    await this.dismissToast();
  }

  async dismissToast(): Promise<void> {
    const toast = this.page.getByRole('alert').getByRole('button').first();
    await toast.click();
    await toast.waitFor({ state: 'detached' });
  }

  async setTime(localTime: string): Promise<void> {
    await this.page.evaluate((time) => window.fakes.clock.setLocalTime(time), localTime);
  }

  /** Holds a finger on `target`, moves it by `offset` and returns the function that lifts it. */
  async holdAndMove(
    target: Locator,
    offset: { x?: number; y?: number },
    grip: 'middle' | 'bottom' = 'middle',
  ) {
    const box = await target.boundingBox();
    if (box === null) throw new Error('The drag target is not visible');
    const start = {
      x: box.x + box.width / 2,
      y: box.y + (grip === 'middle' ? box.height / 2 : box.height - 4),
    };
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    await this.page.waitForTimeout(700);
    for (const share of range(1, 11).map((step) => step / 10)) {
      const point = { x: start.x + (offset.x ?? 0) * share, y: start.y + (offset.y ?? 0) * share };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
