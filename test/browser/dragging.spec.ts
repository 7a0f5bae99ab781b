import { expect, type Page, test } from '@playwright/test';

import { PreviewApp } from './PreviewApp';
import { FREE_USER, NEW_USER } from './scenes/scene';

const HOUR_HEIGHT = 78;

/** Opens Plan with three one-hour blocks: Write at 9:00, Review at 10:00, and Dentist, locked, at 12:00. */
async function openPlanWithBlocks(page: Page) {
  const app = await PreviewApp.open(page, {
    ...NEW_USER,
    screen: 'Plan',
    time: '2027-01-12T08:55',
  });
  await app.addBlock('Write', '09:00', 'Deep');
  await app.addBlock('Review', '10:00', 'Shallow');
  await app.addBlock('Dentist', '12:00', 'Custom');
  return app;
}

async function dragBlock(app: PreviewApp, title: string, hourCount: number, grip?: 'bottom') {
  const liftFinger = await app.holdAndMove(
    app.findControl(title),
    { y: hourCount * HOUR_HEIGHT },
    grip,
  );
  await liftFinger();
}

test('a drag previews the blocks that would shift', async ({ page }) => {
  const app = await openPlanWithBlocks(page);

  await app.holdAndMove(app.findControl('Write'), { y: HOUR_HEIGHT / 2 });

  await expect(app.findControl('Review, 10:30 – 11:30')).toBeVisible();
});

test('a drop shifts the later blocks in a chain', async ({ page }) => {
  const app = await openPlanWithBlocks(page);

  await dragBlock(app, 'Dentist', -2.5);

  await expect(page.getByRole('alert')).toContainText('Moved to 9:30 – 10:30');
  await expect(app.findControl('Write, 10:30 – 11:30')).toBeVisible();
  await expect(app.findControl('Review, 11:30 – 12:30')).toBeVisible();
});

test('a drop on a locked block springs back and names it', async ({ page }) => {
  const app = await openPlanWithBlocks(page);

  await dragBlock(app, 'Review', 1.5);

  await expect(page.getByRole('alert')).toContainText('“Dentist” is locked and in the way');
  await expect(app.findControl('Review, 10:00 – 11:00')).toBeVisible();
});

test('Undo returns the dragged and the shifted block', async ({ page }) => {
  const app = await openPlanWithBlocks(page);
  await dragBlock(app, 'Write', 0.5);

  await app.press('Undo');

  await expect(app.findControl('Write, 9:00 – 10:00')).toBeVisible();
  await expect(app.findControl('Review, 10:00 – 11:00')).toBeVisible();
});

test('a drag on the bottom edge resizes the block', async ({ page }) => {
  const app = await openPlanWithBlocks(page);

  await dragBlock(app, 'Review', 0.5, 'bottom');

  await expect(page.getByRole('alert')).toContainText('10:00 – 11:30');
});

test('a drag to the bottom edge scrolls the timeline', async ({ page }) => {
  const app = await openPlanWithBlocks(page);

  await app.holdAndMove(app.findControl('Dentist'), { y: 2 * HOUR_HEIGHT });

  await expect(page.getByText('21:00', { exact: true })).toBeInViewport();
});

test('a tap on a gap adds a block at that time', async ({ page }) => {
  const app = await openPlanWithBlocks(page);
  const box = (await app.findControl('Review').boundingBox())!;

  await page.touchscreen.tap(box.x + 40, box.y + 1.6 * HOUR_HEIGHT);

  await expect(app.findControl('Start, 11:30')).toBeVisible();
  await expect(app.findControl('End, 12:00')).toBeVisible();
});

test('a Vision Board card is dragged to another position', async ({ page }) => {
  const app = await PreviewApp.open(page, { ...FREE_USER, screen: 'VisionBoard' });

  const liftFinger = await app.holdAndMove(app.findControl('Card 3'), { x: 180, y: -230 });
  await liftFinger();
  await app.press('Back');
  await app.openTab('More');
  await app.press('Vision Board');

  await expect(app.findControl('Card 2')).toBeVisible();
});
