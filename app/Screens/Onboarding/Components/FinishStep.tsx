import { Introduction } from '@Components/EmptyState';
import { Notice } from '@Components/Notice';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { useDeviceQuery } from '@Hooks/useDeviceQuery';
import { useRunAction } from '@Hooks/useRunAction';
import {
  fetchReminderProblem,
  requestReminderPermission,
} from '@UseCases/Reminders/reminderPermission';

export function FinishStep() {
  const t = useTranslate();
  const runAction = useRunAction();
  const { data: problem, reloadQuery } = useDeviceQuery(fetchReminderProblem);
  const isAllowed = problem === null || problem === 'inexact';
  const allowReminders = {
    label: t('reminders.allow'),
    onPress: () => runAction(requestReminderPermission).then(reloadQuery),
  };
  return (
    <>
      <Introduction
        category={{ icon: 'sunny', tone: 'amber' }}
        title={t('onboarding.finish.title')}
        message={t('onboarding.finish.message')}
      />
      <Notice
        category={isAllowed ? CATEGORIES.success : CATEGORIES.reminders}
        title={t(isAllowed ? 'reminders.allowed' : 'reminders.channel')}
        message={t(problem === 'denied' ? 'reminders.problems.denied.message' : 'reminders.reason')}
        action={problem === 'undetermined' ? allowReminders : undefined}
      />
      <Notice
        category={CATEGORIES.health}
        title={t('about.disclaimerTitle')}
        message={t('about.disclaimer')}
      />
    </>
  );
}
