import { IMAGE_DIRECTORY } from '@UseCases/Data/filePaths';

import { FREE_USER, NEW_USER, PREMIUM_USER, pressButtons, type Scene } from './scene';

export const PREMIUM_SCENES: Scene[] = [
  { name: 'Energy Twin', options: { ...PREMIUM_USER, screen: 'EnergyTwin' } },
  { name: 'Energy Twin free', options: { ...NEW_USER, screen: 'EnergyTwin' } },
  { name: 'Autopilot free', options: { ...NEW_USER, screen: 'Autopilot' } },
  {
    name: 'Autopilot',
    options: { ...PREMIUM_USER, screen: 'Autopilot' },
    prepare: (app) =>
      app.press(app.t('autopilot.toggle'), 'switch').then(() => app.setTime('2027-01-12T14:05')),
  },
  {
    name: 'Autopilot notice',
    options: { ...PREMIUM_USER, screen: 'Autopilot', time: '2027-01-12T14:05' },
    prepare: (app) =>
      app.press(app.t('autopilot.toggle'), 'switch').then(() => app.press(app.t('common.back'))),
  },
  { name: 'Paywall', options: { ...NEW_USER, screen: 'Paywall' } },
  {
    name: 'Paywall unreachable',
    options: { ...NEW_USER, screen: 'Paywall', billing: 'unreachable' },
    prepare: (app) => app.page.getByText(app.t('paywall.noPrices')).waitFor(),
  },
  ...(['slow', 'refused', 'pending', 'sandbox'] as const).map((billing) => ({
    name: `Paywall ${billing}`,
    options: { ...NEW_USER, screen: 'Paywall', billing },
    prepare: pressButtons('paywall.startTrial'),
  })),
  {
    name: 'Paywall timeout',
    options: { ...NEW_USER, screen: 'Paywall' },
    async prepare(app) {
      await app.page.clock.install();
      await app.page.evaluate(() => {
        const { billing } = window.fakes;
        billing.purchase = () => {
          billing.state.purchaseRequestCount += 1;
          return new Promise(() => {});
        };
      });
      await app.press(app.t('paywall.startTrial'));
      await app.page.waitForFunction(() => window.fakes.billing.state.purchaseRequestCount > 0);
      await app.page.clock.fastForward('01:00');
      await app.page.getByText(app.t('paywall.outcomes.timeout.title')).waitFor();
    },
  },
  {
    name: 'Paywall nothing to restore',
    options: { ...NEW_USER, screen: 'Paywall' },
    prepare: pressButtons('paywall.restore'),
  },
];

export const MORE_SCENES: Scene[] = [
  { name: 'More', options: { ...PREMIUM_USER, screen: 'More' } },
  { name: 'Habits', options: { ...FREE_USER, screen: 'Habits', habits: 4 } },
  {
    name: 'Habit',
    options: { ...PREMIUM_USER, screen: 'Habits' },
    prepare: (app) => app.press('Morning stretch'),
  },
  {
    name: 'Habit read-only',
    options: { ...FREE_USER, screen: 'Habits', habits: 4 },
    prepare: (app) => app.press('Small habit 4'),
  },
  {
    name: 'New habit',
    options: { ...NEW_USER, screen: 'Habits' },
    prepare: pressButtons('habits.add'),
  },
  { name: 'Experiments', options: { ...PREMIUM_USER, screen: 'Experiments' } },
  {
    name: 'Experiment running',
    options: { ...PREMIUM_USER, screen: 'Experiments' },
    prepare: (app) => app.press('Tea after lunch'),
  },
  {
    name: 'Experiment result',
    options: { ...PREMIUM_USER, screen: 'Experiments' },
    prepare: (app) => app.press('In bed by 22:30'),
  },
  {
    name: 'Experiment without data',
    options: { ...FREE_USER, screen: 'Experiments' },
    prepare: (app) => app.press('In bed by 22:30'),
  },
  {
    name: 'New experiment',
    options: { ...NEW_USER, screen: 'Experiments' },
    prepare: pressButtons('experiments.templates.earlyCoffee.change'),
  },
  { name: 'Vision Board', options: { ...FREE_USER, screen: 'VisionBoard' } },
  {
    name: 'Vision card',
    options: { ...FREE_USER, screen: 'VisionBoard' },
    prepare: (app) => app.press('Finish the book'),
  },
  {
    name: 'Vision Board missing photo',
    options: { ...FREE_USER, screen: 'More' },
    async prepare(app) {
      await app.page.evaluate((directoryPath) => {
        const { files } = window.fakes;
        files.deleteFile(files.listPaths(directoryPath)[0]);
      }, IMAGE_DIRECTORY);
      await app.press(app.t('vision.title'));
      await app.page.getByText(app.t('vision.missing')).waitFor();
    },
  },
  { name: 'Analytics free', options: { ...FREE_USER, screen: 'Analytics' } },
  {
    name: 'Analytics 90 days',
    options: { ...PREMIUM_USER, screen: 'Analytics' },
    prepare: (app) => app.press(app.t('analytics.views.quarter'), 'radio'),
  },
  {
    name: 'Correlations',
    options: { ...PREMIUM_USER, screen: 'Analytics' },
    prepare: (app) => app.press(app.t('analytics.views.correlations'), 'radio'),
  },
  {
    name: 'Correlations too few days',
    options: { ...PREMIUM_USER, data: 'week', screen: 'Analytics' },
    prepare: (app) => app.press(app.t('analytics.views.correlations'), 'radio'),
  },
  {
    name: 'Weekly Review',
    options: { ...PREMIUM_USER, screen: 'WeeklyReview' },
    prepare: pressButtons('review.previousWeek'),
  },
  ...['Habits', 'Experiments', 'VisionBoard', 'Analytics', 'WeeklyReview'].map((name) => ({
    name: `${name} empty`,
    options: { ...NEW_USER, screen: name },
  })),
];
