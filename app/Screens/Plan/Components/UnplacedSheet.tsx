import { BusyButton } from '@Components/BusyButton';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { commonStyles } from '@Components/commonStyles';
import { Notice } from '@Components/Notice';
import { Sheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { GAP } from '@Constants/layout';
import { useCurrentSheet, useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import { isOutsideWorkHours } from '@Domain/Plan/dayPlan';
import { type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery } from '@Hooks/useQuery';
import { useShowUndoToast } from '@Hooks/useShowUndoToast';
import { joinDetails } from '@Locales/joinDetails';
import { TaskSheet } from '@Screens/Tasks/TaskSheet';
import type { AppContext } from '@UseCases/context';
import { listUnplacedTasks, type UnplacedTaskView } from '@UseCases/Plan/readTimeline';
import { postponeTask } from '@UseCases/Tasks/editTasks';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const PAGE_SIZE = 12;

function UnplacedCard({
  date,
  task,
  reason,
  isPartlyPlaced,
}: UnplacedTaskView & { date: LocalDate }) {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const showUndoToast = useShowUndoToast();
  const openSheet = useOpenSheet();

  function moveToNextDay(context: AppContext) {
    postponeTask(context, task, shiftDate(date, 1));
    showUndoToast({ message: t('plan.unplaced.postponed') }, () =>
      postponeTask(context, task, task.earliestDate),
    );
  }

  return (
    <Card gap={8} style={styles.card}>
      <View style={styles.description}>
        <Text preset="label">{task.title}</Text>
        <Caption>
          {joinDetails([
            isPartlyPlaced ? t('plan.unplaced.partlyPlaced') : formatDuration(task.durationMin),
            t(`plan.unplaced.reasons.${reason}`),
          ])}
        </Caption>
      </View>
      <Row gap={8} wrap style={commonStyles.shrink}>
        {!isOutsideWorkHours(reason) && !isPartlyPlaced && (
          <BusyButton
            isSmall
            variant="secondary"
            icon="arrow-forward"
            label={t('plan.unplaced.nextDay')}
            onPress={moveToNextDay}
          />
        )}
        <Button
          isSmall
          variant="secondary"
          icon="create-outline"
          label={t(reason === 'noGap' ? 'plan.unplaced.shorten' : 'common.edit')}
          onPress={() => openSheet(<TaskSheet task={task} />)}
        />
      </Row>
    </Card>
  );
}

/** Lists the tasks that the last rebuild left out, each with the reason and a next step. */
export function UnplacedSheet({ date }: { date: LocalDate }) {
  const t = useTranslate();
  const unplacedTasks = useQuery(listUnplacedTasks, date);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { closeSheetAndRun } = useCurrentSheet();
  const { rebuildPlan } = usePlanActions();

  const planAnyway = () => closeSheetAndRun(() => rebuildPlan(date, { includesWorkTasks: true }));

  return (
    <Sheet
      title={t('plan.unplaced.title')}
      footer={
        unplacedTasks.some(({ reason }) => isOutsideWorkHours(reason)) && (
          <Button label={t('plan.unplaced.planAnyway')} onPress={planAnyway} />
        )
      }
    >
      {unplacedTasks.length === 0 ? (
        <Notice category={CATEGORIES.success} title={t('plan.unplaced.none')} />
      ) : (
        <Caption>{t('plan.unplaced.hint')}</Caption>
      )}
      {unplacedTasks.slice(0, visibleCount).map((unplaced) => (
        <UnplacedCard key={unplaced.task.id} date={date} {...unplaced} />
      ))}
      {unplacedTasks.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: GAP },
  description: { flexGrow: 1, flexBasis: 120 },
});
