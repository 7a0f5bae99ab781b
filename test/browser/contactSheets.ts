import { LOCALES } from '@Domain/Settings/settings';
import { type Browser, test } from '@playwright/test';
import { chunk } from 'es-toolkit';

import { ALL_SCENES } from './scenes/allScenes';
import { openScene, type Scene } from './scenes/scene';

const SCENES_PER_SHEET = 10;
const COLUMNS_PER_SHEET = 5;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 693 },
];

const VARIANTS = [
  ...VIEWPORTS.flatMap((viewport) =>
    LOCALES.flatMap((language) =>
      (['dark', 'light'] as const).map((theme) => ({ viewport, language, theme, fontScale: 1 })),
    ),
  ),
  { viewport: VIEWPORTS[0], language: 'de', theme: 'light', fontScale: 1.5 } as const,
];

async function captureScene(
  browser: Browser,
  scene: Scene,
  { viewport, ...options }: (typeof VARIANTS)[number],
) {
  const page = await browser.newPage({ viewport, colorScheme: options.theme });
  await test.step(scene.name, () => openScene(page, scene, options));
  const image = await page.screenshot();
  await page.close();
  return `<div>${scene.name}<img style="display:block;border-radius:32px" src="data:image/png;base64,${image.toString('base64')}"></div>`;
}

for (const variant of VARIANTS) {
  chunk(ALL_SCENES, SCENES_PER_SHEET).forEach((scenes, index) => {
    const suffix = variant.fontScale > 1 ? '-large-text' : '';
    const name = `${variant.language}-${variant.theme}-${variant.viewport.width}${suffix}/${String(index + 1).padStart(2, '0')}`;
    test(name, async ({ browser, page }) => {
      const figures: string[] = [];
      for (const scene of scenes) figures.push(await captureScene(browser, scene, variant));
      await page.setViewportSize({
        width: COLUMNS_PER_SHEET * (variant.viewport.width + 8) + 8,
        height: 100,
      });
      await page.setContent(
        `<body style="display:flex;flex-wrap:wrap;gap:8px;background:#8b8d98;font:16px sans-serif">${figures.join('')}</body>`,
      );
      await page.screenshot({ path: `screenshots/${name}.png`, fullPage: true });
    });
  });
}
