import type { AppContext } from '@UseCases/context';

import { reconcileReminders } from './reconcileReminders';

export async function requestReminderPermission(context: AppContext): Promise<void> {
  await context.notifications.setChannelName(context.i18n.t('reminders.channel'));
  await context.notifications.requestPermission();
  await reconcileReminders(context);
}

/** Returns what keeps reminders from arriving on time, or null. */
export async function fetchReminderProblem({ notifications }: AppContext) {
  const permission = await notifications.getPermission();
  if (permission !== 'granted') return permission;
  return notifications.canScheduleExactly() ? null : 'inexact';
}
