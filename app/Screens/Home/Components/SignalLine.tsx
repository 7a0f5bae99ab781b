import type { Action } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Spinner } from '@Components/Spinner';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { CATEGORIES, type Category } from '@Constants/categories';
import { MIN_TOUCH_SIZE } from '@Constants/layout';
import { useFormatter, useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import type { SignalName } from '@Domain/Scores/signal';
import { shiftDate } from '@Domain/Time/localDate';
import { useBusyAction } from '@Hooks/useBusyAction';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useHealthProviderName } from '@Hooks/useHealthProviderName';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery } from '@Hooks/useQuery';
import { joinDetails } from '@Locales/joinDetails';
import { useNavigation } from '@react-navigation/native';
import { IntakeSheet } from '@Screens/Intake/IntakeSheet';
import { readHealthLinkStatus } from '@UseCases/Health/readHealth';
import type { TodayOverview } from '@UseCases/Scores/readTodayOverview';
import { StyleSheet } from 'react-native';

import { BatterySheet } from './BatterySheet';

const SIGNAL_CATEGORIES: Record<SignalName, Category> = {
  collision: { icon: 'calendar', tone: 'amber' },
  lateCaffeine: CATEGORIES.warning,
  overCap: CATEGORIES.warning,
  lowHrv: { icon: 'pulse', tone: 'amber' },
  shortSleep: { icon: 'bed', tone: 'amber' },
  sleepTime: CATEGORIES.sleepMin,
  dayClosed: CATEGORIES.shutdown,
  windDown: CATEGORIES.shutdown,
  missedBlocks: { icon: 'time', tone: 'amber' },
  lowBattery: { icon: 'battery-dead', tone: 'amber' },
  peakSoon: { icon: 'trending-up', tone: 'indigo' },
  peakNow: CATEGORIES.deep,
  lastCoffee: CATEGORIES.caffeine,
  behindOnWater: CATEGORIES.water,
  dipNow: CATEGORIES.rest,
  allDone: CATEGORIES.success,
  steady: { icon: 'partly-sunny', tone: 'indigo' },
};

function CardLine({
  category,
  label,
  onPress,
  isBusy,
}: Action & { category: Category; isBusy?: boolean }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.line, { borderColor: colors.border }]}
    >
      <Icon name={category.icon} size={18} color={category.tone} />
      <Text preset={isNarrow ? 'caption' : 'body'} style={commonStyles.fill}>
        {label}
      </Text>
      {isBusy ? <Spinner /> : <Icon name="chevron-forward" size={17} color="secondary" />}
    </Touchable>
  );
}

export function SignalLine({ overview }: { overview: TodayOverview }) {
  const t = useTranslate();
  const { formatDuration, formatClockTime } = useFormatter();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { openTab, rebuildPlan } = usePlanActions();
  const { isBusy, runBusyAction } = useBusyAction();
  const { signal, nowMin, forecast, goals, frame, missedCount, collisionCount } = overview;

  function actOnSignal() {
    switch (signal) {
      case 'lateCaffeine':
      case 'overCap':
      case 'lastCoffee':
        return navigation.navigate('Intake');
      case 'lowHrv':
      case 'shortSleep':
      case 'lowBattery':
        return openSheet(<BatterySheet />);
      case 'sleepTime':
      case 'windDown':
      case 'allDone':
        return navigation.navigate('Shutdown');
      case 'dayClosed':
        return openTab('Plan', { date: shiftDate(frame.date, 1) });
      case 'collision':
      case 'missedBlocks':
        return runBusyAction(() => rebuildPlan(frame.date));
      case 'peakNow':
        return openTab('Focus');
      case 'behindOnWater':
        return openSheet(<IntakeSheet kind="water" />);
      default:
        return navigation.navigate('EnergyTwin');
    }
  }

  const label = t(`signals.${signal}`, {
    count: signal === 'collision' ? collisionCount : missedCount,
    duration: formatDuration(forecast.curve.peak.start - nowMin),
    time: formatClockTime(goals.caffeineCutoff),
  });
  return (
    <CardLine
      category={SIGNAL_CATEGORIES[signal]}
      label={label}
      isBusy={isBusy}
      onPress={actOnSignal}
    />
  );
}

/** Offers to link Health until a value has arrived. */
export function HealthLine() {
  const t = useTranslate();
  const navigation = useNavigation();
  const providerName = useHealthProviderName();
  if (useQuery(readHealthLinkStatus) === 'linked') return null;
  return (
    <CardLine
      category={CATEGORIES.health}
      label={joinDetails([providerName, t('common.notLinked')])}
      onPress={() => navigation.navigate('Health')}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
});
