import { CheckButton } from '@Components/CheckButton';
import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import type { Category } from '@Constants/categories';
import { GAP, MIN_TOUCH_SIZE, RADIUS } from '@Constants/layout';
import { useFormatter, useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import type { LocalDate } from '@Domain/Time/localDate';
import { useRunAction } from '@Hooks/useRunAction';
import { useShowUndoToast } from '@Hooks/useShowUndoToast';
import { joinDetails } from '@Locales/joinDetails';
import type { AppContext } from '@UseCases/context';
import { completeTask, reopenTask } from '@UseCases/Tasks/completeTask';
import type { TaskView } from '@UseCases/Tasks/readTaskGroups';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskSheet } from '../TaskSheet';

function TaskDetail({ icon, tone, label }: Category & { label: string }) {
  return (
    <Row gap={3} style={styles.detail}>
      <Icon name={icon} size={13} color={tone} />
      <Caption color={tone}>{label}</Caption>
    </Row>
  );
}

/** Compared by value, since a `view` loses its identity when its index in the list changes. */
export const TaskRow = memo(function TaskRow({
  view,
  today,
}: {
  view: TaskView;
  today: LocalDate;
}) {
  const t = useTranslate();
  const { colors } = useTheme();
  const { formatDuration, formatRelativeDate, formatDateTime } = useFormatter();
  const runAction = useRunAction();
  const showUndoToast = useShowUndoToast();
  const openSheet = useOpenSheet();
  const { task, remainingMin, nextBlock } = view;
  const isCompleted = task.completedAt !== null;
  const details = joinDetails([
    remainingMin < task.durationMin
      ? t('home.timeLeft', { duration: formatDuration(remainingMin) })
      : formatDuration(task.durationMin),
    t(`block.demandLabels.${task.demand}`),
    task.timeWindow === 'freeTime' && t('tasks.windows.freeTime'),
  ]);

  function toggleCompletion(context: AppContext) {
    if (isCompleted) return reopenTask(context, task);
    completeTask(context, task);
    showUndoToast({ message: t('tasks.completed') }, () => reopenTask(context, task));
  }

  return (
    <Row gap={2} align="flex-start" style={[styles.row, { backgroundColor: colors.card }]}>
      <CheckButton
        label={t('common.markDone', { title: task.title })}
        tone={task.demand === 'high' ? 'indigo' : 'sky'}
        isChecked={isCompleted}
        onChange={() => runAction(toggleCompletion)}
      />
      <Touchable onPress={() => openSheet(<TaskSheet task={task} />)} style={styles.content}>
        <Text
          preset="label"
          color={isCompleted ? 'secondary' : 'text'}
          style={isCompleted && commonStyles.struck}
        >
          {task.title}
        </Text>
        <Caption>{details}</Caption>
        {!isCompleted && (
          <View style={styles.details}>
            {nextBlock && (
              <TaskDetail
                tone="indigo"
                icon="time"
                label={formatDateTime(Date.parse(nextBlock.start))}
              />
            )}
            {task.dueDate && (
              <TaskDetail
                tone={task.dueDate < today ? 'red' : 'amber'}
                icon="alarm"
                label={t('tasks.dueOn', { date: formatRelativeDate(task.dueDate, today) })}
              />
            )}
            {task.earliestDate && task.earliestDate > today && (
              <TaskDetail
                tone="teal"
                icon="hourglass"
                label={t('tasks.earliestOn', {
                  date: formatRelativeDate(task.earliestDate, today),
                })}
              />
            )}
            {task.priority === 'high' && (
              <TaskDetail tone="pink" icon="flag" label={t('tasks.highPriority')} />
            )}
          </View>
        )}
      </Touchable>
    </Row>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {
    marginBottom: 8,
    paddingVertical: 7,
    paddingLeft: 4,
    paddingRight: GAP,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 3 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  detail: { marginTop: 3 },
});
