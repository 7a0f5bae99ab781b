import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

import { ALL_SCENES } from './scenes/allScenes';
import { openScene } from './scenes/scene';

/** A score's name next to a number, or a pulse. */
const SCORE_PATTERN =
  /(Body Battery|Integrity)( · Average)?\s\d|^\d+\s(Body Battery|Integrity|bpm|beats per minute)/m;

async function listAxeViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'],
      // A phone scrolls by touch and by screen reader gesture, not by keyboard focus.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

/** Returns the text of the top screen or sheet, one text node a line. */
function readExposedText(page: Page) {
  return page.evaluate(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const lines = [];
    while (walker.nextNode()) {
      if (!walker.currentNode.parentElement?.closest('[aria-hidden="true"]'))
        lines.push(walker.currentNode.textContent);
    }
    return lines.join('\n');
  });
}

ALL_SCENES.forEach((scene, index) => {
  test.describe(scene.name, () => {
    test.describe.configure({ mode: 'default' });
    const errors: string[] = [];
    let page: Page;

    test.beforeAll(async ({ browser }) => {
      page = await browser.newPage();
      page.on('pageerror', ({ message }) => errors.push(message));
      await openScene(page, scene, { theme: index % 2 === 0 ? 'dark' : 'light' });
    });
    test.afterAll(() => page.close());

    test('opens without an error', () => {
      expect(errors).toEqual([]);
    });

    test('has no accessibility violation', async () => {
      expect(await listAxeViolations(page)).toEqual([]);
    });

    test('shows no score or pulse without the disclaimer', async () => {
      const text = await readExposedText(page);

      expect(text.includes('not a medical diagnosis') ? '' : text).not.toMatch(SCORE_PATTERN);
    });
  });
});
