import { BusyButton } from '@Components/BusyButton';
import { RatingField } from '@Components/Fields/RatingField';
import { Sheet } from '@Components/Sheet';
import { Caption } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { moodInputSchema } from '@Domain/CheckIn/moodLog';
import { useShowUndoToast } from '@Hooks/useShowUndoToast';
import { useSubmitSheet } from '@Hooks/useSubmitSheet';
import { useValidatedForm } from '@Hooks/useValidatedForm';
import { deleteMoodLog, logMood } from '@UseCases/CheckIn/logMood';

export function MoodSheet() {
  const t = useTranslate();
  const showUndoToast = useShowUndoToast();
  const form = useValidatedForm(moodInputSchema, { mood: null, energy: null });
  const saveMood = useSubmitSheet(form, (context, input) => {
    const log = logMood(context, input);
    showUndoToast({ message: t('mood.saved'), category: CATEGORIES.mood }, () =>
      deleteMoodLog(context, log),
    );
  });
  return (
    <Sheet
      title={t('mood.title')}
      titleColor="amber"
      footer={<BusyButton variant="amber" label={t('common.save')} onPress={saveMood} />}
    >
      <Caption>{t('mood.hint')}</Caption>
      <RatingField scale="mood" {...form.bindField('mood')} />
      <RatingField scale="energy" {...form.bindField('energy')} />
    </Sheet>
  );
}
