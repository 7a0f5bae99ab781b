import { createCalendarEvent } from '../../fakes/createFakeCalendar';
import type { PreviewApp } from '../PreviewApp';
import { FREE_USER, GRANT_TASK, NEW_USER, PREMIUM_USER, pressButtons, type Scene } from './scene';

/** Adds two events that overlap each other and a planned block. */
async function addOverlappingEvents(app: PreviewApp) {
  const events = [
    createCalendarEvent('Budget review', Date.parse('2027-01-12T10:30+01:00'), 60),
    createCalendarEvent('Call with Anna', Date.parse('2027-01-12T11:00+01:00'), 30),
  ];
  await app.page.evaluate((addedEvents) => {
    window.fakes.calendar.state.events.push(...addedEvents);
    window.fakes.device.setForeground(true);
  }, events);
  await app.page.getByText('Call with Anna').waitFor();
}

async function openRoutineScope(app: PreviewApp) {
  await app.press(app.t('plan.addBlock'));
  await app.fillField(app.t('common.title'), 'Piano practice');
  await app.press(app.t('block.repeat'), 'switch');
  await app.press(app.t('common.save'));
  await app.dismissToast();
  await app.press('Piano practice');
  await app.press(app.t('block.delete'));
  await app.findControl(app.t('block.scopes.future')).waitFor();
}

export const PLAN_SCENES: Scene[] = [
  { name: 'Plan', options: { ...PREMIUM_USER, screen: 'Plan' } },
  {
    name: 'Plan free, running late',
    options: { ...FREE_USER, screen: 'Plan', time: '2027-01-12T12:40', clock: '12' },
  },
  { name: 'Plan empty', options: { ...NEW_USER, screen: 'Plan' } },
  {
    name: 'Plan without tasks',
    options: { ...NEW_USER, screen: 'Plan' },
    prepare: pressButtons('plan.rebuild'),
  },
  {
    name: 'Plan past day',
    options: { ...PREMIUM_USER, screen: 'Plan' },
    prepare: (app) => app.page.getByRole('radio', { name: /\b11\b/ }).click(),
  },
  {
    name: 'Plan calendar collision',
    options: { ...FREE_USER, screen: 'Plan' },
    prepare: addOverlappingEvents,
  },
  {
    name: 'Plan dragging',
    options: { ...PREMIUM_USER, screen: 'Plan' },
    prepare: (app) => app.holdAndMove(app.findControl(GRANT_TASK), { y: 60 }),
  },
  {
    name: 'Left out',
    options: { ...FREE_USER, screen: 'Plan', time: '2027-01-10T09:41' },
    prepare: (app) => app.press(app.t('plan.unplaced.waiting', { count: 5 })),
  },
  {
    name: 'Block Edit',
    options: { ...PREMIUM_USER, screen: 'Plan' },
    prepare: (app) => app.press(GRANT_TASK),
  },
  {
    name: 'New block, error',
    options: { ...FREE_USER, screen: 'Plan' },
    prepare: pressButtons('plan.addBlock', 'common.save'),
  },
  {
    name: 'New routine',
    options: { ...FREE_USER, screen: 'Plan' },
    async prepare(app) {
      await app.press(app.t('plan.addBlock'));
      await app.press(app.t('block.repeat'), 'switch');
      await app.findControl(app.t('block.day')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'Routine scope', options: { ...NEW_USER, screen: 'Plan' }, prepare: openRoutineScope },
  { name: 'Tasks', options: { ...FREE_USER, screen: 'Tasks' } },
  { name: 'Tasks empty', options: { ...NEW_USER, screen: 'Tasks' } },
  {
    name: 'Task',
    options: { ...FREE_USER, screen: 'Tasks' },
    prepare: (app) => app.press(GRANT_TASK),
  },
  {
    name: 'Discard',
    options: { ...NEW_USER, screen: 'Tasks' },
    async prepare(app) {
      await app.fillField(app.t('tasks.quickAdd'), 'Call Anna\nBuy milk');
      await app.press(app.t('common.back'));
    },
  },
  ...(['granted', 'undetermined', 'denied'] as const).map((calendar) => ({
    name: `Calendars ${calendar}`,
    options: { ...FREE_USER, screen: 'Calendars', calendar },
  })),
];
