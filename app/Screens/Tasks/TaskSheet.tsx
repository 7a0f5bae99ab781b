import { BusyButton } from '@Components/BusyButton';
import { IconButton } from '@Components/Button';
import { SegmentedField } from '@Components/Fields/ChoiceFields';
import { DemandField } from '@Components/Fields/DemandField';
import { DurationField } from '@Components/Fields/DurationField';
import { DateField } from '@Components/Fields/PickerFields';
import { TitleField } from '@Components/Fields/TitleField';
import { Sheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { showToast } from '@Components/Toast';
import { useCurrentSheet, useTranslate } from '@Contexts/contexts';
import {
  MAX_TASK_MIN,
  MIN_TASK_MIN,
  PRIORITIES,
  type Task,
  taskInputSchema,
  TIME_WINDOWS,
} from '@Domain/Tasks/task';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery, useToday } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { useShowUndoToast } from '@Hooks/useShowUndoToast';
import { useSubmitSheet } from '@Hooks/useSubmitSheet';
import { useValidatedForm } from '@Hooks/useValidatedForm';
import type { AppContext } from '@UseCases/context';
import { deleteTask, restoreTask } from '@UseCases/Tasks/deleteTask';
import { addTasks, readTaskDefaults, updateTask } from '@UseCases/Tasks/editTasks';

/** Edits `task`, or adds a task without it. */
export function TaskSheet({ task }: { task?: Task }) {
  const t = useTranslate();
  const runAction = useRunAction();
  const showUndoToast = useShowUndoToast();
  const { closeSheetAndRun } = useCurrentSheet();
  const { rebuildPlan } = usePlanActions();
  const today = useToday();
  const taskDefaults = useQuery(readTaskDefaults);
  const earliestDate = task?.earliestDate && task.earliestDate > today ? task.earliestDate : null;
  const form = useValidatedForm(taskInputSchema, {
    ...taskDefaults,
    title: '',
    ...task,
    earliestDate,
  });

  const saveTask = useSubmitSheet(form, (context, input) => {
    if (task) updateTask(context, task, input);
    else addTasks(context, [input]);
    showToast({
      message: t('tasks.saved'),
      action: { label: t('plan.replan'), onPress: () => runAction(() => rebuildPlan(today)) },
    });
  });

  function removeTask(context: AppContext, removedTask: Task) {
    const deletedTask = deleteTask(context, removedTask);
    showUndoToast({ message: t('tasks.deleted') }, () => restoreTask(context, deletedTask));
  }

  return (
    <Sheet
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      titleColor="indigo"
      hasUnsavedChanges={form.isDirty}
      headerActions={
        task && (
          <IconButton
            icon="trash-outline"
            color="red"
            label={t('tasks.delete')}
            onPress={() => closeSheetAndRun((context) => removeTask(context, task))}
          />
        )
      }
      footer={<BusyButton variant="indigo" label={t('common.save')} onPress={saveTask} />}
    >
      <TitleField {...form.bindField('title')} />
      <DurationField
        label={t('common.duration')}
        shortestMin={MIN_TASK_MIN}
        longestMin={MAX_TASK_MIN}
        presetsMin={[15, 30, 60, 90, 120]}
        {...form.bindField('durationMin')}
      />
      <DemandField tone="indigo" {...form.bindField('demand')} />
      <SegmentedField
        label={t('tasks.priority')}
        tone="indigo"
        choices={PRIORITIES.map((value) => ({ value, label: t(`tasks.priorities.${value}`) }))}
        {...form.bindField('priority')}
      />
      <SegmentedField
        label={t('tasks.window')}
        tone="indigo"
        choices={TIME_WINDOWS.map((value) => ({ value, label: t(`tasks.windows.${value}`) }))}
        {...form.bindField('timeWindow')}
      />
      <Row align="flex-start">
        <DateField
          fill
          label={t('tasks.dueDate')}
          {...form.bindField('dueDate')}
          onClear={() => form.setValues({ dueDate: null })}
        />
        <DateField
          fill
          label={t('tasks.earliestDate')}
          limits={{ firstDate: today }}
          {...form.bindField('earliestDate')}
          onClear={() => form.setValues({ earliestDate: null })}
        />
      </Row>
    </Sheet>
  );
}
