import { shiftClockTime } from '@Domain/Time/clockTime';
import type { SleepSchedule } from '@Domain/Time/dayFrame';
import { getWeekday, type LocalDate } from '@Domain/Time/localDate';
import { HOUR_MIN } from '@Domain/Time/units';
import { clockTimeSchema, reportRule, weekdaysSchema } from '@Domain/Validation/fields';
import { pickBy } from 'es-toolkit';
import * as z from 'zod';

export const LOCALES = ['en', 'uk', 'de'] as const;
export type Locale = (typeof LOCALES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** The answers to "When are you sharpest?" as values of `peakOffsetHours`. */
export const PEAK_PREFERENCES = [
  { name: 'earlyMorning', offsetHours: -3 },
  { name: 'lateMorning', offsetHours: 0 },
  { name: 'afternoon', offsetHours: 3 },
  { name: 'evening', offsetHours: 6 },
] as const;

export const settingsSchema = z
  .object({
    id: z.literal(1),
    locale: z.enum(LOCALES),
    wakeTime: clockTimeSchema,
    sleepTime: clockTimeSchema,
    waterGoalMl: z.int().min(500).max(5000),
    caffeineCapMg: z.int().min(0).max(800),
    caffeineCutoff: clockTimeSchema,
    shutdownTime: clockTimeSchema,
    healthLinked: z.boolean(),
    autopilot: z.boolean(),
    workStartTime: clockTimeSchema,
    workEndTime: clockTimeSchema,
    workDays: weekdaysSchema,
    focusTargetMin: z.int().min(15).max(600),
    peakOffsetHours: z.int().min(-3).max(6),
    blockRemindersEnabled: z.boolean(),
    energyPromptsEnabled: z.boolean(),
    calendarIds: z.array(z.string()),
    theme: z.enum(THEME_PREFERENCES),
    onboarded: z.boolean(),
  })
  .refine((value) => value.wakeTime !== value.sleepTime, reportRule('sleepEqualsWake', 'sleepTime'))
  .refine(
    (value) => value.workStartTime !== value.workEndTime,
    reportRule('endEqualsStart', 'workEndTime'),
  );
export type Settings = z.infer<typeof settingsSchema>;

function getDefaultTimes({ wakeTime, sleepTime }: SleepSchedule) {
  return {
    workStartTime: shiftClockTime(wakeTime, 2 * HOUR_MIN),
    workEndTime: shiftClockTime(wakeTime, 11 * HOUR_MIN),
    caffeineCutoff: shiftClockTime(sleepTime, -9 * HOUR_MIN),
    shutdownTime: shiftClockTime(sleepTime, -2 * HOUR_MIN),
  };
}

/** Until Onboarding is finished, each time that still has its default value follows the schedule. */
export function applySleepSchedule(
  settings: Settings,
  change: Partial<SleepSchedule>,
): Partial<Settings> {
  if (settings.onboarded) return change;
  const previousDefaults = getDefaultTimes(settings);
  const defaults = getDefaultTimes({ ...settings, ...change });
  return { ...change, ...pickBy(defaults, (_, name) => settings[name] === previousDefaults[name]) };
}

export function selectLocale(languageCodes: string[]): Locale {
  const supported = languageCodes.flatMap((code) => LOCALES.filter((locale) => locale === code));
  return supported.at(0) ?? 'en';
}

export function createDefaultSettings(locale: Locale): Settings {
  const wakeTime = '07:00';
  const sleepTime = '23:00';
  return {
    id: 1,
    locale,
    wakeTime,
    sleepTime,
    ...getDefaultTimes({ wakeTime, sleepTime }),
    workDays: [1, 2, 3, 4, 5],
    waterGoalMl: 2000,
    caffeineCapMg: 400,
    focusTargetMin: 120,
    peakOffsetHours: 0,
    healthLinked: false,
    autopilot: false,
    blockRemindersEnabled: false,
    energyPromptsEnabled: false,
    calendarIds: [],
    theme: 'system',
    onboarded: false,
  };
}

export function isWorkDay(settings: Settings, date: LocalDate): boolean {
  return settings.workDays.includes(getWeekday(date));
}
