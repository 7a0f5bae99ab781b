import { checkInRepository } from '@Database/Repositories/checkInRepository';
import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import { moodLogRepository } from '@Database/Repositories/moodLogRepository';
import { createEnergyCurve } from '@Domain/Energy/energyCurve';
import { calculatePeakHeight, listLevelPoints } from '@Domain/Energy/energyLevel';
import type { EnergyInput, EnergyRating, RatedDay } from '@Domain/Energy/predictEnergy';
import { BASE_WITHOUT_HEALTH } from '@Domain/Scores/bodyBattery';
import { getSleepMin } from '@Domain/Scores/recovery';
import { parseClockTime } from '@Domain/Time/clockTime';
import { type DayFrame, getWakingInterval } from '@Domain/Time/dayFrame';
import { getTrailingRange, indexByDate, listDates, type LocalDate } from '@Domain/Time/localDate';
import { toDayMinute } from '@Domain/Time/timeZone';
import { HOUR_MIN } from '@Domain/Time/units';
import { lruMemoize } from '@reduxjs/toolkit';
import type { AppContext } from '@UseCases/context';
import { getDayFrame, getToday } from '@UseCases/Day/currentDay';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { readSettings } from '@UseCases/Settings/readSettings';
import { isEqual, meanBy, sumBy } from 'es-toolkit';

const HISTORY_DAY_COUNT = 14;

/** Screens read the forecast after every write, and few writes change its input. */
const getEnergyCurve = lruMemoize(createEnergyCurve, { equalityCheck: isEqual, maxSize: 2 });

/** The history covers the previous 14 days and the mood logs of the day itself. */
function readEnergyInput(context: AppContext, frame: DayFrame): EnergyInput {
  const { database } = context;
  const range = getTrailingRange(frame.date, HISTORY_DAY_COUNT + 1);
  const getCheckIns = indexByDate(checkInRepository.listInRange(database, range));
  const getMoodLogs = indexByDate(moodLogRepository.listInRange(database, range));
  const getHealth = indexByDate(healthDailyRepository.listInRange(database, range));
  const toRatings = (date: LocalDate, ts: string, energy: number | null): EnergyRating[] =>
    energy === null
      ? []
      : [{ hour: toDayMinute({ ...frame, date }, Date.parse(ts)) / HOUR_MIN, energy }];
  const listCheckInRatings = (date: LocalDate) =>
    getCheckIns(date).flatMap(({ createdAt, energy }) => toRatings(date, createdAt, energy));

  const history = listDates(range).map((date): RatedDay => {
    const health = getHealth(date).at(0) ?? null;
    return {
      night: {
        wakeHour: health?.wakeTime ? parseClockTime(health.wakeTime) / HOUR_MIN : null,
        sleepMin: getSleepMin({ health, checkIn: getCheckIns(date).at(0) ?? null }),
      },
      ratings: [
        ...(date === frame.date ? [] : listCheckInRatings(date)),
        ...getMoodLogs(date).flatMap(({ ts, energy }) => toRatings(date, ts, energy)),
      ],
    };
  });
  return {
    profile: {
      usualWakeHour: frame.wakeMin / HOUR_MIN,
      usualSleepHour: frame.bedtimeMin / HOUR_MIN,
      peakOffsetHours: readSettings(context).peakOffsetHours,
    },
    night: history[HISTORY_DAY_COUNT].night,
    checkIn: listCheckInRatings(frame.date).at(0) ?? null,
    history,
  };
}

function readBatteryLevels(context: AppContext, today: LocalDate) {
  const scores = dailyScoreRepository.listInRange(
    context.database,
    getTrailingRange(today, HISTORY_DAY_COUNT),
  );
  return {
    todayBattery: scores.find(({ date }) => date === today)?.bodyBattery ?? BASE_WITHOUT_HEALTH,
    averageBattery:
      scores.length > 0 ? meanBy(scores, ({ bodyBattery }) => bodyBattery) : BASE_WITHOUT_HEALTH,
  };
}

export function readEnergyForecast(context: AppContext, date: LocalDate) {
  const frame = getDayFrame(context, date);
  const today = getToday(context);
  const waking = getWakingInterval(frame);
  const curve = getEnergyCurve(readEnergyInput(context, frame), waking);
  const { todayBattery, averageBattery } = readBatteryLevels(context, today);
  const peakHeight = calculatePeakHeight(date === today ? todayBattery : null, averageBattery);
  return {
    curve,
    waking,
    peakHeight,
    points: listLevelPoints(curve, peakHeight),
    limitMin: readFeatureAccess(context).curveLimitMin,
  };
}

export type EnergyForecast = ReturnType<typeof readEnergyForecast>;

/** Reads what a forecast rests on: the ratings, and the curve of a usual night. */
export function readForecastBasis(context: AppContext, date: LocalDate) {
  const frame = getDayFrame(context, date);
  const input = readEnergyInput(context, frame);
  const usualInput = { ...input, night: { wakeHour: null, sleepMin: null }, checkIn: null };
  const { averageBattery } = readBatteryLevels(context, getToday(context));
  const checkInRatings = input.checkIn ? [input.checkIn] : [];
  return {
    usualPoints: listLevelPoints(
      createEnergyCurve(usualInput, getWakingInterval(frame)),
      averageBattery,
    ),
    ratings: [...checkInRatings, ...input.history[HISTORY_DAY_COUNT].ratings],
    ratingCount: checkInRatings.length + sumBy(input.history, ({ ratings }) => ratings.length),
  };
}
