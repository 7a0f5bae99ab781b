import type { HealthMetric } from '@Domain/Health/healthDaily';
import type { CorrelationMetric } from '@Domain/Insights/correlation';
import type { ScoreMetric } from '@Domain/Insights/series';
import type { IntakeKind } from '@Domain/Intake/intakeLog';
import type { Locale } from '@Domain/Settings/settings';
import { type ClockTime, parseClockTime, toClockTime } from '@Domain/Time/clockTime';
import type { Interval } from '@Domain/Time/interval';
import {
  countDaysBetween,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@Domain/Time/localDate';
import { type Timestamp, toTimestamp } from '@Domain/Time/timeZone';
import { HOUR_MIN, MINUTE_MS } from '@Domain/Time/units';
import type { Clock } from '@Services/Clock';
import type { RegionalPreferences } from '@Services/Device';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { uk } from 'date-fns/locale/uk';
import { setDay } from 'date-fns/setDay';
import { memoize, range } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { formatDuration } from './formatDuration';

/** Stands in for a figure that has no data. */
export const NO_VALUE = '–';

const DATE_LOCALES = { en: enUS, de, uk };

const METRIC_UNITS = {
  hrvMs: 'ms',
  restingHr: 'bpm',
  activeKcal: 'kcal',
  caffeineMg: 'mg',
  caffeine: 'mg',
  water: 'ml',
} as const;

export type Metric = HealthMetric | ScoreMetric | CorrelationMetric | IntakeKind;
type DateStyle = 'full' | 'dayMonth' | 'short' | 'shortWithWeekday' | 'weekday' | 'shortWeekday';

/** Words follow the app's language. The clock, numbers and the week start follow the device. */
export function createFormatter(
  t: TFunction,
  locale: Locale,
  preferences: RegionalPreferences,
  clock: Clock,
) {
  const dateOptions = { locale: DATE_LOCALES[locale] };
  const integerFormat = new Intl.NumberFormat(preferences.languageTag, {
    maximumFractionDigits: 0,
  });
  const decimalFormat = new Intl.NumberFormat(preferences.languageTag, {
    maximumFractionDigits: 1,
  });
  const amSuffix = `\u00A0${t('units.am')}`;
  const pmSuffix = `\u00A0${t('units.pm')}`;

  function splitMinute(minute: number) {
    const [hours, minutes] = toClockTime(minute).split(':');
    const hour = Number(hours);
    if (preferences.uses24HourClock) return { hour, minutes, suffix: '' };
    return { hour: hour % 12 || 12, minutes, suffix: hour < 12 ? amSuffix : pmSuffix };
  }

  function formatMinute(minute: number): string {
    const { hour, minutes, suffix } = splitMinute(minute);
    return `${hour}:${minutes}${suffix}`;
  }

  // Lists repeat the same few dates, and date-fns parses the pattern on each call.
  const getDateFormatter = memoize((style: DateStyle) =>
    memoize((date: LocalDate) => {
      const text = format(parseLocalDate(date), t(`dateFormats.${style}`), dateOptions);
      return text.charAt(0).toUpperCase() + text.slice(1);
    }),
  );

  function formatDate(date: LocalDate, style: DateStyle = 'short'): string {
    return getDateFormatter(style)(date);
  }

  function formatRelativeDate(
    date: LocalDate,
    today: LocalDate,
    style: DateStyle = 'shortWithWeekday',
  ): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('common.today');
    if (Math.abs(dayCount) === 1) return t(dayCount === 1 ? 'common.tomorrow' : 'common.yesterday');
    return formatDate(date, style);
  }

  function toWallClockMs(instantMs: number): number {
    return instantMs + clock.getTimeZone().getOffsetMin(instantMs) * MINUTE_MS;
  }

  function formatInstant(instantMs: number): string {
    return formatMinute(toWallClockMs(instantMs) / MINUTE_MS);
  }

  return {
    /** The weekdays 0–6 in the order of the device's week. */
    weekdays: range(7).map((offset) => (preferences.firstWeekday + offset) % 7),
    formatMinute,
    formatDate,
    formatRelativeDate,
    formatClockTime: (time: ClockTime) => formatMinute(parseClockTime(time)),
    formatTimestamp: (timestamp: Timestamp) => formatInstant(Date.parse(timestamp)),
    formatDuration: (durationMin: number) => formatDuration(t, durationMin),
    formatInteger: (value: number) => integerFormat.format(value),
    formatHours: (durationMin: number) =>
      t('units.hours', { value: decimalFormat.format(durationMin / HOUR_MIN) }),
    formatWeekday: (weekday: number, style: DateStyle = 'shortWeekday') =>
      formatDate(toLocalDate(setDay(0, weekday)), style),

    formatDateTime(instantMs: number): string {
      const [date, today] = [instantMs, clock.getNowMs()].map((ms) =>
        toTimestamp(toWallClockMs(ms)).slice(0, 10),
      );
      return `${formatRelativeDate(date, today)}, ${formatInstant(instantMs)}`;
    },

    /** A short label for a whole hour on an axis. */
    formatHour(minute: number): string {
      const { hour, suffix } = splitMinute(minute);
      return preferences.uses24HourClock ? formatMinute(minute) : `${hour}${suffix}`;
    },

    formatInterval({ start, end }: Interval): string {
      const { hour, minutes, suffix } = splitMinute(start);
      const startSuffix = suffix === splitMinute(end).suffix ? '' : suffix;
      return `${hour}:${minutes}${startSuffix} – ${formatMinute(end)}`;
    },

    formatMetric(metric: Metric, value: number): string {
      if (metric === 'sleepMin' || metric === 'focusMin') return formatDuration(t, value);
      if (metric === 'energy') return decimalFormat.format(value);
      const text = integerFormat.format(value);
      if (metric === 'bodyBattery' || metric === 'integrity' || metric === 'steps') return text;
      return t(`units.${METRIC_UNITS[metric]}`, { value: text });
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
