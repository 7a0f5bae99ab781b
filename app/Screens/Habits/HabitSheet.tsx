import { BusyButton } from '@Components/BusyButton';
import { SegmentedField } from '@Components/Fields/ChoiceFields';
import { DurationField } from '@Components/Fields/DurationField';
import { TextField } from '@Components/Fields/TextField';
import { WeekdayField } from '@Components/Fields/WeekdayField';
import { Sheet } from '@Components/Sheet';
import { Caption } from '@Components/Text';
import { useTranslate } from '@Contexts/contexts';
import { type Habit, HABIT_WINDOWS, habitInputSchema } from '@Domain/Habits/habit';
import { useSubmitSheet } from '@Hooks/useSubmitSheet';
import { useValidatedForm } from '@Hooks/useValidatedForm';
import { addHabit, updateHabit } from '@UseCases/Habits/editHabits';
import { range } from 'es-toolkit';

/** Edits `habit`, or adds a habit without it. */
export function HabitSheet({ habit }: { habit?: Habit }) {
  const t = useTranslate();
  const form = useValidatedForm(
    habitInputSchema,
    habit ?? { name: '', weekdays: range(7), window: 'morning', durationMin: 15 },
  );
  const saveHabit = useSubmitSheet(form, (context, input) =>
    habit ? updateHabit(context, habit, input) : addHabit(context, input),
  );
  return (
    <Sheet
      title={t(habit ? 'habits.edit' : 'habits.new')}
      titleColor="green"
      hasUnsavedChanges={form.isDirty}
      footer={<BusyButton variant="green" label={t('common.save')} onPress={saveHabit} />}
    >
      <TextField
        isLabelInline
        label={t('habits.name')}
        returnKeyType="done"
        {...form.bindField('name')}
      />
      <WeekdayField label={t('habits.days')} tone="green" {...form.bindField('weekdays')} />
      <SegmentedField
        label={t('habits.window')}
        tone="green"
        choices={HABIT_WINDOWS.map((value) => ({ value, label: t(`habits.windows.${value}`) }))}
        {...form.bindField('window')}
      />
      <DurationField
        label={t('common.duration')}
        shortestMin={5}
        longestMin={180}
        {...form.bindField('durationMin')}
      />
      <Caption>{t('habits.planHint')}</Caption>
    </Sheet>
  );
}
