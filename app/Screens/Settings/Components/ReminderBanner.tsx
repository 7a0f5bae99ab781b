import { Notice } from '@Components/Notice';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { useDeviceQuery } from '@Hooks/useDeviceQuery';
import { useRunAction } from '@Hooks/useRunAction';
import type { AppContext } from '@UseCases/context';
import {
  fetchReminderProblem,
  requestReminderPermission,
} from '@UseCases/Reminders/reminderPermission';

/** Appears while reminders cannot arrive, or would arrive late. */
export function ReminderBanner() {
  const t = useTranslate();
  const runAction = useRunAction();
  const { data: problem, reloadQuery } = useDeviceQuery(fetchReminderProblem);
  if (!problem) return null;
  const remedies = {
    undetermined: requestReminderPermission,
    denied: ({ device }: AppContext) => device.openAppSettings(),
    inexact: ({ notifications }: AppContext) => notifications.openExactAlarmSettings(),
  };
  return (
    <Notice
      category={CATEGORIES.warning}
      title={t(`reminders.problems.${problem}.title`)}
      message={t(`reminders.problems.${problem}.message`)}
      action={{
        label: t(problem === 'undetermined' ? 'reminders.allow' : 'common.openSettings'),
        onPress: () => runAction(remedies[problem]).then(reloadQuery),
      }}
    />
  );
}
