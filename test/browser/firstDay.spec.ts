import { readFileSync } from 'node:fs';

import { expect, type Page, test } from '@playwright/test';

import { PreviewApp } from './PreviewApp';
import { FREE_USER, pressButtons } from './scenes/scene';

const TASK_LIST = [
  'Write the quarterly report',
  'Fix the login bug',
  'Answer emails',
  'Review Anna’s draft',
  'Book flights',
  'File expenses',
  'Prepare the demo',
  'Call the bank',
];

/** Goes from a fresh install to a planned day, as a new user would. */
async function planFirstDay(page: Page) {
  const app = await PreviewApp.open(page, { time: '2027-01-12T07:45' });
  await pressButtons(...Array(5).fill('common.continue'), 'onboarding.start', 'home.addTasks')(app);
  await app.fillField('Add a task or a list', TASK_LIST.join('\n'));
  await app.press('Add 8 tasks');
  await app.press(TASK_LIST[0]);
  await app.press('High', 'radio');
  await app.press('1.5 h', 'radio');
  await app.press('Save');
  await app.dismissToast();
  await app.press('Back');
  await app.openTab('Plan');
  await app.addBlock('Team meeting', '09:00', 'Custom');
  await app.addBlock('Dentist', '16:00', 'Custom');
  await app.openTab('Home');
  await app.press('Check in');
  for (const rating of ['Mood 4', 'Energy 5', 'Sleep quality 4']) await app.press(rating, 'radio');
  await app.press('Rebuild plan');
  await app.dismissToast();
  return app;
}

test('a new user gets the hard task at the peak, and the plan survives a restart', async ({
  page,
}) => {
  const app = await planFirstDay(page);

  await page.reload();
  await app.openTab('Plan');

  await expect(app.findControl(TASK_LIST[0])).toContainText('Your highest energy of the day');
});

test('a full day of use requests nothing but the app’s own files', async ({ page, baseURL }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));

  const app = await planFirstDay(page);
  await app.openTab('Home');
  await app.press('+250 ml');
  await app.press('+1 coffee');
  await app.openTab('Focus');
  await app.press('Start focus');
  await app.setTime('2027-01-12T21:00');
  await app.press('Done');
  await app.openTab('More');
  await pressButtons(
    'shutdown.title',
    'shutdown.toTasks',
    'shutdown.planTomorrow',
    'shutdown.finish',
    'data.export',
  )(app);
  await Promise.all([page.waitForEvent('download'), app.press('Export everything')]);

  const ownFilePattern = new RegExp(`^${baseURL}/(\\?|_expo/static/|assets/)`);
  expect(urls.filter((url) => !ownFilePattern.test(url))).toEqual([]);
});

test('Share renders the Weekly Review to a PNG', async ({ page }) => {
  const app = await PreviewApp.open(page, { ...FREE_USER, screen: 'WeeklyReview' });

  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share')]);

  expect(readFileSync(await download.path()).toString('latin1', 1, 4)).toBe('PNG');
});
