// Renders each SVG in this directory to a PNG of the same name in the parent directory.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

const sourceDirectory = import.meta.dirname;
const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
const browser = await chromium.launch({ executablePath });
try {
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const fileName of readdirSync(sourceDirectory).filter((name) => name.endsWith('.svg'))) {
    const svg = readFileSync(path.join(sourceDirectory, fileName), 'utf8');
    const outputPath = path.join(sourceDirectory, '..', fileName.replace('.svg', '.png'));
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  }
} finally {
  await browser.close();
}
