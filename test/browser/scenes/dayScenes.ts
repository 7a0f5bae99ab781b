import { PreviewApp } from '../PreviewApp';
import { FREE_USER, GRANT_TASK, NEW_USER, PREMIUM_USER, pressButtons, type Scene } from './scene';

async function completeOnlyBlock(app: PreviewApp) {
  await app.addBlock('Piano practice', '10:00', app.t('block.types.custom'));
  await app.press(app.t('common.markDone', { title: 'Piano practice' }), 'checkbox');
  await app.openTab('Home');
  await app.findControl(app.t('shutdown.open')).hover();
}

export const ONBOARDING_SCENES: Scene[] = [
  ...['welcome', 'sleep', 'work', 'budgets', 'health', 'finish'].map((step, index) => ({
    name: `Onboarding ${step}`,
    options: {},
    prepare: pressButtons(...Array(index).fill('common.continue')),
  })),
  {
    name: 'Onboarding error',
    options: {},
    async prepare(app) {
      await app.press(app.t('common.continue'));
      await app.pickValue(app.t('settings.sleepTime'), '07:00');
      await app.press(app.t('common.continue'));
    },
  },
  { name: 'Recovery', options: { storage: 'broken' } },
];

export const HOME_SCENES: Scene[] = [
  { name: 'Home', options: PREMIUM_USER },
  {
    name: 'Home free, block running',
    options: { ...FREE_USER, time: '2027-01-12T10:50', clock: '12' },
  },
  { name: 'Home fresh', options: NEW_USER },
  { name: 'Home late evening', options: { ...PREMIUM_USER, time: '2027-01-12T23:10' } },
  { name: 'Home no plan', options: FREE_USER, prepare: (app) => app.setTime('2027-01-13T07:30') },
  { name: 'Home all done', options: { ...NEW_USER, screen: 'Plan' }, prepare: completeOnlyBlock },
  {
    name: 'Home late coffee',
    options: { ...PREMIUM_USER, time: '2027-01-12T16:00' },
    prepare: pressButtons('home.oneCoffee'),
  },
  {
    name: 'Body Battery',
    options: { ...PREMIUM_USER, time: '2027-01-12T16:00' },
    prepare: pressButtons('metrics.bodyBattery'),
  },
  { name: 'Integrity', options: PREMIUM_USER, prepare: pressButtons('metrics.integrity') },
  { name: 'Add', options: FREE_USER, prepare: pressButtons('add.title') },
  { name: 'Mood', options: FREE_USER, prepare: pressButtons('ratings.mood.label', 'common.save') },
  { name: 'Check-in', options: { ...FREE_USER, screen: 'CheckIn' } },
  {
    name: 'Check-in without Health',
    options: { ...NEW_USER, screen: 'CheckIn' },
    prepare: pressButtons('checkIn.addSleep'),
  },
  { name: 'Intake', options: { ...FREE_USER, screen: 'Intake' } },
  { name: 'Intake empty', options: { ...NEW_USER, screen: 'Intake' } },
  {
    name: 'Log water',
    options: { ...NEW_USER, screen: 'Intake' },
    prepare: (app) =>
      app.page.getByRole('button', { name: app.t('metrics.water'), exact: true }).click(),
  },
  {
    name: 'Log caffeine',
    options: FREE_USER,
    prepare: pressButtons('add.title', 'metrics.caffeine'),
  },
];

async function startBlockSession(app: PreviewApp, laterTime: string) {
  await app.press(app.t('focus.startOn', { title: GRANT_TASK }));
  await app.setTime(laterTime);
}

export const FOCUS_SCENES: Scene[] = [
  { name: 'Focus', options: { ...FREE_USER, screen: 'Focus' } },
  {
    name: 'Focus running',
    options: { ...FREE_USER, screen: 'Focus' },
    prepare: (app) => startBlockSession(app, '2027-01-12T10:10'),
  },
  {
    name: 'Focus abandon',
    options: { ...NEW_USER, screen: 'Focus' },
    prepare: pressButtons('focus.start', 'focus.pause', 'focus.abandon'),
  },
  {
    name: 'Focus summary',
    options: { ...FREE_USER, screen: 'Focus' },
    prepare: (app) => startBlockSession(app, '2027-01-12T11:30'),
  },
  {
    name: 'Focus indicator',
    options: { ...FREE_USER, screen: 'Focus' },
    prepare: (app) => startBlockSession(app, '2027-01-12T10:10').then(() => app.openTab('More')),
  },
  { name: 'Shutdown', options: { ...FREE_USER, screen: 'Shutdown', time: '2027-01-12T21:00' } },
  {
    name: 'Shutdown tomorrow',
    options: { ...FREE_USER, screen: 'Shutdown', time: '2027-01-12T21:00' },
    async prepare(app) {
      await app.press(app.t('shutdown.planTomorrow'));
      await app.findControl(app.t('shutdown.replanTomorrow')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'Shutdown empty', options: { ...NEW_USER, screen: 'Shutdown' } },
];
