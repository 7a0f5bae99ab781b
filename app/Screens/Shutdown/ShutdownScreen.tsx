import { BlockRow } from '@Components/BlockRow';
import { BusyButton } from '@Components/BusyButton';
import { ListCard } from '@Components/Card';
import { Disclaimer } from '@Components/Disclaimer';
import { RatingField } from '@Components/Fields/RatingField';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { StatRow, StatTile } from '@Components/StatTile';
import { Caption, Text } from '@Components/Text';
import { showToast } from '@Components/Toast';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useFormatter, useTranslate } from '@Contexts/contexts';
import { calculateBodyBattery } from '@Domain/Scores/bodyBattery';
import { calculateIntegrity, sumFocusMin } from '@Domain/Scores/integrity';
import { type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { useLeaveScreen } from '@Hooks/useLeaveScreen';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery, useToday } from '@Hooks/useQuery';
import { logMood } from '@UseCases/CheckIn/logMood';
import type { AppContext } from '@UseCases/context';
import { readTimeline } from '@UseCases/Plan/readTimeline';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { closeDay, getShutdownDate } from '@UseCases/Shutdown/closeDay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayReview } from './Components/DayReview';

const PREVIEW_BLOCK_COUNT = 4;
const PLAN_LABELS = {
  today: { build: 'shutdown.planToday', rebuild: 'shutdown.replanToday' },
  tomorrow: { build: 'shutdown.planTomorrow', rebuild: 'shutdown.replanTomorrow' },
} as const;

function readDayScores(context: AppContext, date: LocalDate) {
  const day = readDayRecords(context, date);
  return {
    integrity: calculateIntegrity(day).score,
    bodyBattery: calculateBodyBattery(day.recovery, day.blocks, context.clock.getNowMs())
      .currentValue,
    focusMin: sumFocusMin(day),
  };
}

function NextDayPreview({ date }: { date: LocalDate }) {
  const t = useTranslate();
  const context = useAppContext();
  const { announceEdit } = usePlanActions();
  const { views, summary } = useQuery(readTimeline, date);
  const day = useToday() === date ? 'today' : 'tomorrow';
  const hiddenCount = views.length - PREVIEW_BLOCK_COUNT;
  return (
    <>
      <SectionHeader title={t(`common.${day}`)} />
      {views.length > 0 && (
        <ListCard>
          {views.slice(0, PREVIEW_BLOCK_COUNT).map((view) => (
            <BlockRow key={view.block.id} view={view} />
          ))}
          {hiddenCount > 0 && (
            <Caption isCentered style={styles.hiddenCount}>
              {t('shutdown.moreBlocks', { count: hiddenCount })}
            </Caption>
          )}
        </ListCard>
      )}
      <BusyButton
        variant="secondary"
        icon="sync"
        label={t(summary ? PLAN_LABELS[day].rebuild : PLAN_LABELS[day].build)}
        onPress={() => announceEdit(t(`shutdown.${day}Planned`), rebuildDay(context, date).edit)}
      />
    </>
  );
}

export function ShutdownScreen() {
  const t = useTranslate();
  const { formatHours, formatDate } = useFormatter();
  const context = useAppContext();
  const leaveScreen = useLeaveScreen();
  const [date] = useState(() => getShutdownDate(context));
  const [energy, setEnergy] = useState<number | null>(null);
  const isPast = date < useToday();
  const scores = useQuery(readDayScores, date);

  function finishDay() {
    if (energy !== null) logMood(context, { mood: null, energy });
    closeDay(context, date);
    showToast({
      message: t(isPast ? 'shutdown.finishedYesterday' : 'shutdown.finished'),
      category: CATEGORIES.shutdown,
    });
    leaveScreen();
  }

  return (
    <Screen
      title={t('shutdown.title')}
      footer={<BusyButton icon="moon" label={t('shutdown.finish')} onPress={finishDay} />}
    >
      <View>
        <Caption>{formatDate(date, 'full')}</Caption>
        <Text preset="title">{t('shutdown.headline')}</Text>
      </View>
      <StatRow>
        <StatTile label={t('metrics.integrity')} value={String(scores.integrity)} color="teal" />
        <StatTile label={t('metrics.bodyBattery')} value={String(scores.bodyBattery)} color="sky" />
        <StatTile
          label={t('metrics.focusMin')}
          value={formatHours(scores.focusMin)}
          color="indigo"
        />
      </StatRow>
      <Disclaimer />
      <DayReview date={date} />
      <SectionHeader title={t('shutdown.rateEnergy')} />
      <RatingField scale="energy" value={energy} onChange={setEnergy} />
      <NextDayPreview date={shiftDate(date, 1)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hiddenCount: { paddingVertical: 6 } });
