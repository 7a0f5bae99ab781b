import { expect, test } from '@playwright/test';

import { PreviewApp } from './PreviewApp';
import { FREE_USER, GRANT_TASK } from './scenes/scene';

test('a refused Undo replaces its toast with the reason', async ({ page }) => {
  const app = await PreviewApp.open(page, { ...FREE_USER, screen: 'Plan' });
  await app.press(GRANT_TASK);
  await app.press('Delete block');
  await app.press('Mark “Lunch” as done', 'checkbox');

  await app.press('Undo');
  await page.waitForTimeout(500);

  await expect(page.getByRole('alert')).toContainText('this cannot be undone');
});
