import { applySleepSchedule, createDefaultSettings, selectLocale } from '@Domain/Settings/settings';

const DEFAULTS = createDefaultSettings('en');
const LATE_SCHEDULE = { wakeTime: '10:00', sleepTime: '02:00' };

test('the defaults are those of a 07:00 to 23:00 day', () => {
  expect(DEFAULTS).toMatchObject({
    workStartTime: '09:00',
    workEndTime: '18:00',
    workDays: [1, 2, 3, 4, 5],
    caffeineCutoff: '14:00',
    shutdownTime: '21:00',
    focusTargetMin: 120,
    autopilot: false,
  });
});

test('during Onboarding, default times follow the sleep schedule', () => {
  expect(applySleepSchedule(DEFAULTS, LATE_SCHEDULE)).toEqual({
    ...LATE_SCHEDULE,
    workStartTime: '12:00',
    workEndTime: '21:00',
    caffeineCutoff: '17:00',
    shutdownTime: '00:00',
  });
});

test('during Onboarding, a time that the user chose survives a change of schedule', () => {
  const changes = applySleepSchedule({ ...DEFAULTS, workStartTime: '11:30' }, LATE_SCHEDULE);

  expect(changes).not.toHaveProperty('workStartTime');
});

test('after Onboarding, the sleep schedule changes no other time', () => {
  expect(applySleepSchedule({ ...DEFAULTS, onboarded: true }, LATE_SCHEDULE)).toEqual(
    LATE_SCHEDULE,
  );
});

test.each([
  [['fr', 'uk', 'en'], 'uk'],
  [['fr'], 'en'],
])('the device languages %j select %s', (languageCodes, expected) => {
  expect(selectLocale(languageCodes)).toBe(expected);
});
