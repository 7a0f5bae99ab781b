import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import type { PreviewOptions } from '../../../dev/previewOptions';
import { PreviewApp } from '../PreviewApp';

/** One screen in one state. Screenshots and the accessibility tests both visit every scene. */
export interface Scene {
  name: string;
  options: Partial<PreviewOptions>;
  prepare?: (app: PreviewApp) => Promise<unknown>;
}

export const PREMIUM_USER = { data: '90days', tier: 'premium' } as const;
export const FREE_USER = { data: 'week' } as const;
export const NEW_USER = { data: 'onboarded' } as const;
export const GRANT_TASK = 'Draft the grant proposal';

/** Returns a step that presses the buttons with these translation keys in turn. */
export function pressButtons(...keys: ParseKeys[]) {
  return async (app: PreviewApp) => {
    for (const key of keys) await app.press(app.t(key));
  };
}

/** Playwright scrolls clipped containers to reach a sheet that is still opening. A phone cannot. */
function resetClippedScroll(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('*')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden')
        element.scrollTop = 0;
    }
  });
}

export async function openScene(
  page: Page,
  scene: Scene,
  variant: Partial<PreviewOptions>,
): Promise<PreviewApp> {
  await page.addInitScript(() => localStorage.clear());
  const app = await PreviewApp.open(page, { ...scene.options, ...variant });
  await scene.prepare?.(app);
  // Sheets, gauges and the timeline finish their animations.
  await page.waitForTimeout(700);
  await resetClippedScroll(page);
  if (await page.getByText(app.t('recovery.crash.title'), { exact: true }).isVisible())
    throw new Error(`Scene "${scene.name}" rendered the error boundary`);
  return app;
}
