import { type Action, Button } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { COMPACT_FONT_SCALE, GAP, MIN_TOUCH_SIZE, RADIUS } from '@Constants/layout';
import { useFormatter, useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import { isOutsideWorkHours } from '@Domain/Plan/dayPlan';
import type { LocalDate } from '@Domain/Time/localDate';
import { useBusyAction } from '@Hooks/useBusyAction';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery } from '@Hooks/useQuery';
import type { Formatter } from '@Locales/createFormatter';
import { joinDetails } from '@Locales/joinDetails';
import {
  listUnplacedTasks,
  type Timeline,
  type UnplacedTaskView,
} from '@UseCases/Plan/readTimeline';
import type { TFunction } from 'i18next';
import { StyleSheet } from 'react-native';

import { UnplacedSheet } from './UnplacedSheet';

function describePlan(t: TFunction, { formatDuration }: Formatter, timeline: Timeline): string {
  const { views, summary, deepWorkMin, blockCount, doneCount, isPast } = timeline;
  if (views.length === 0) return t(isPast ? 'plan.summary.emptyPast' : 'plan.summary.empty');
  if (isPast && blockCount === 0) return t('plan.summary.pastUncounted');
  if (isPast) return t('plan.summary.past', { doneCount, blockCount });
  if (summary === null) return t('plan.summary.notBuilt');
  if (summary.isOverBudget) return t('plan.summary.overBudget');
  if (deepWorkMin === 0) return t('plan.summary.noDeepWork');
  return t(`plan.summary.${summary.cause}`, { duration: formatDuration(deepWorkMin) });
}

function describeUnplacedTasks(t: TFunction, tasks: UnplacedTaskView[]): string {
  const waitingCount = tasks.filter(({ reason }) => isOutsideWorkHours(reason)).length;
  const otherCount = tasks.length - waitingCount;
  return joinDetails([
    otherCount > 0 && t('plan.unplaced.count', { count: otherCount }),
    waitingCount > 0 && t('plan.unplaced.waiting', { count: waitingCount }),
  ]);
}

function AlertButton({ label, actionLabel, onPress }: Action & { actionLabel?: string }) {
  const { tones } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={joinDetails([label, actionLabel])}
      onPress={() => onPress()}
      style={[styles.alert, { backgroundColor: tones.amber.tint }]}
    >
      <Icon name="alert-circle" size={18} color="amber" />
      <Text preset="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={commonStyles.fill}>
        {label}
      </Text>
      {actionLabel && !isNarrow && (
        <Text preset="captionStrong" color="amber" isCompact>
          {actionLabel}
        </Text>
      )}
      <Icon name={actionLabel && isNarrow ? 'sync' : 'chevron-forward'} size={16} color="amber" />
    </Touchable>
  );
}

/** Explains the plan, offers to rebuild it, and points out what needs attention. */
export function RebuildBar({
  timeline,
  selectedDate,
}: {
  timeline: Timeline;
  selectedDate: LocalDate;
}) {
  const t = useTranslate();
  const formatter = useFormatter();
  const openSheet = useOpenSheet();
  const isNarrow = useIsNarrow();
  const { rebuildPlan } = usePlanActions();
  const { isPast, missedCount, collisionCount } = timeline;
  const { date } = timeline.schedule.frame;
  const unplacedTasks = useQuery(listUnplacedTasks, date);
  const { isBusy, runBusyAction } = useBusyAction();
  const rebuildDate = () => runBusyAction(() => rebuildPlan(selectedDate, { isDateShown: true }));
  return (
    <Column gap={8} style={[commonStyles.inset, styles.bar]}>
      <Row style={styles.summary}>
        <Caption
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={commonStyles.fill}
        >
          {describePlan(t, formatter, timeline)}
        </Caption>
        {!isPast && (
          <Button
            isSmall
            icon={isNarrow ? undefined : 'sync'}
            label={t('plan.rebuild')}
            isBusy={isBusy}
            onPress={rebuildDate}
          />
        )}
      </Row>
      {!isPast && collisionCount + missedCount > 0 && (
        <AlertButton
          label={
            collisionCount > 0
              ? t('plan.collisions', { count: collisionCount })
              : t('plan.missed', { count: missedCount })
          }
          actionLabel={t('plan.replan')}
          onPress={rebuildDate}
        />
      )}
      {!isPast && unplacedTasks.length > 0 && (
        <AlertButton
          label={describeUnplacedTasks(t, unplacedTasks)}
          onPress={() => openSheet(<UnplacedSheet date={date} />)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, paddingBottom: 10 },
  summary: { minHeight: MIN_TOUCH_SIZE },
  alert: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAP,
    borderRadius: RADIUS.tile,
  },
});
