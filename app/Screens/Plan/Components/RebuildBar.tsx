import { BusyButton } from '@Components/BusyButton';
import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { COMPACT_FONT_SCALE, GAP, MIN_TOUCH_SIZE } from '@Constants/layout';
import { useFormatter, useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import { isOutsideWorkHours } from '@Domain/Plan/dayPlan';
import type { LocalDate } from '@Domain/Time/localDate';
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
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnplacedSheet } from './UnplacedSheet';

function describePlan(t: TFunction, { formatDuration }: Formatter, timeline: Timeline): string {
  const { views, summary, deepWorkMin, blockCount, doneCount, isPast } = timeline;
  if (views.length === 0) return t(isPast ? 'plan.summary.emptyPast' : 'plan.summary.empty');
  if (isPast && blockCount === 0) return t('plan.summary.pastUncounted');
  if (isPast) return t('plan.summary.past', { doneCount, blockCount });
  if (summary === null) return t('plan.summary.notBuilt');
  if (summary.isOverBudget) return t('plan.summary.overBudget');
  if (deepWorkMin === 0) return t('plan.summary.noDeepWork');
  // The cause does not explain the minutes that the user placed.
  const hasOwnDeepWork = views.some(
    ({ block }) => block.source === 'user' && block.demand === 'high',
  );
  return t(`plan.summary.${summary.cause}`, {
    duration: formatDuration(deepWorkMin),
    context: hasOwnDeepWork ? 'edited' : undefined,
  });
}

function describeWarning(
  t: TFunction,
  { isPast, collidingIds, missedCount }: Timeline,
): string | null {
  if (isPast) return null;
  if (collidingIds.length > 0) return t('plan.collisions', { count: collidingIds.length });
  return missedCount > 0 ? t('plan.missed', { count: missedCount }) : null;
}

function describeUnplacedTasks(t: TFunction, tasks: UnplacedTaskView[]): string {
  const waitingCount = tasks.filter(({ reason }) => isOutsideWorkHours(reason)).length;
  const otherCount = tasks.length - waitingCount;
  return joinDetails([
    otherCount > 0 && t('plan.unplaced.count', { count: otherCount }),
    waitingCount > 0 && t('plan.unplaced.waiting', { count: waitingCount }),
  ]);
}

const UnplacedButton = memo(function UnplacedButton({
  date,
  tasks,
}: {
  date: LocalDate;
  tasks: UnplacedTaskView[];
}) {
  const t = useTranslate();
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const label = describeUnplacedTasks(t, tasks);
  return (
    <Touchable
      aria-label={label}
      onPress={() => openSheet(<UnplacedSheet date={date} />)}
      style={[styles.unplaced, { backgroundColor: colors.card }]}
    >
      <Icon name="alert-circle" size={18} color="amber" />
      <Text preset="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={commonStyles.fill}>
        {label}
      </Text>
      {!useIsNarrow() && <Icon name="chevron-forward" size={16} color="secondary" />}
    </Touchable>
  );
});

/** Names what calls for a rebuild, or else explains the plan. */
function PlanStatus({ timeline }: { timeline: Timeline }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const warning = describeWarning(t, timeline);
  return (
    <Caption
      aria-live="polite"
      preset={warning ? 'captionStrong' : 'caption'}
      color={warning ? 'amber' : 'secondary'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {warning ?? describePlan(t, formatter, timeline)}
    </Caption>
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
  const isNarrow = useIsNarrow();
  const { rebuildPlan } = usePlanActions();
  const { isPast } = timeline;
  const { date } = timeline.schedule.frame;
  const unplacedTasks = useQuery(listUnplacedTasks, date);

  const hasUnplacedTasks = !isPast && unplacedTasks.length > 0;
  const status = <PlanStatus timeline={timeline} />;
  return (
    <Column gap={8} style={[commonStyles.inset, styles.bar]}>
      <Row gap={8} style={styles.summary}>
        <View style={commonStyles.fill}>
          {hasUnplacedTasks ? <UnplacedButton date={date} tasks={unplacedTasks} /> : status}
        </View>
        {!isPast && (
          <BusyButton
            isSmall
            icon={isNarrow ? undefined : 'sync'}
            label={t('plan.rebuild')}
            onPress={() => rebuildPlan(selectedDate, { isDateShown: true })}
          />
        )}
      </Row>
      {hasUnplacedTasks && status}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, paddingBottom: 10 },
  summary: { minHeight: MIN_TOUCH_SIZE },
  unplaced: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAP,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
