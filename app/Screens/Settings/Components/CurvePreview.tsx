import { Card } from '@Components/Card';
import { DayChart } from '@Components/Charts/DayChart';
import { Caption } from '@Components/Text';
import { useTranslate } from '@Contexts/contexts';
import { createEnergyCurve } from '@Domain/Energy/energyCurve';
import { listLevelPoints } from '@Domain/Energy/energyLevel';
import type { Settings } from '@Domain/Settings/settings';
import { countMinutesBetween, parseClockTime } from '@Domain/Time/clockTime';
import type { SleepSchedule } from '@Domain/Time/dayFrame';
import { HOUR_MIN } from '@Domain/Time/units';

/** The curve that a sleep schedule and a peak preference give before any rating. */
export function CurvePreview({
  wakeTime,
  sleepTime,
  peakOffsetHours,
}: SleepSchedule & Pick<Settings, 'peakOffsetHours'>) {
  const t = useTranslate();
  if (wakeTime === sleepTime) return null;
  const start = parseClockTime(wakeTime);
  const waking = { start, end: start + countMinutesBetween(wakeTime, sleepTime) };
  const profile = {
    usualWakeHour: waking.start / HOUR_MIN,
    usualSleepHour: waking.end / HOUR_MIN,
    peakOffsetHours,
  };
  const curve = createEnergyCurve(
    { profile, night: { wakeHour: null, sleepMin: null }, checkIn: null, history: [] },
    waking,
  );
  return (
    <Card gap={4}>
      <Caption>{t('settings.startingCurve')}</Caption>
      <DayChart
        summary={t('settings.startingCurve')}
        height={64}
        tone="indigo"
        domain={waking}
        levelRange={[20, 100]}
        points={listLevelPoints(curve, 100)}
        highlight={curve.peak}
      />
    </Card>
  );
}
