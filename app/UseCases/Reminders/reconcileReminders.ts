import { getDurationMin } from '@Domain/Plan/block';
import { planReminders, type Reminder } from '@Domain/Reminders/planReminders';
import { getBlockTitle } from '@Locales/blockText';
import { formatDuration } from '@Locales/formatDuration';
import type { NotificationRequest } from '@Services/NotificationScheduler';
import type { AppContext } from '@UseCases/context';
import { getDayFrame, getToday, getUpcomingRange } from '@UseCases/Day/currentDay';
import { getActiveSession } from '@UseCases/Focus/controlSession';
import { listBlocks } from '@UseCases/Plan/readSchedule';
import { readSettings } from '@UseCases/Settings/readSettings';
import { isDayClosed } from '@UseCases/Shutdown/closeDay';
import { difference } from 'es-toolkit';
import type { TFunction } from 'i18next';

const latestRuns = new WeakMap<AppContext, Promise<void>>();

/** Whether exact alarms were available when this launch last scheduled its reminders. */
const scheduledExactness = new WeakMap<AppContext, boolean>();

/** The id covers the trigger and the text, so a change of either replaces the notification. */
function toRequest(t: TFunction, { kind, block, trigger }: Reminder): NotificationRequest {
  const values = block
    ? { title: getBlockTitle(t, block), duration: formatDuration(t, getDurationMin(block)) }
    : {};
  const title = t(`reminders.${kind}.title`, values);
  const body = t(`reminders.${kind}.body`, values);
  return {
    id: [kind, ...Object.values(trigger), title, body].join('|'),
    kind,
    title,
    body,
    trigger,
  };
}

function listExpectedRequests(context: AppContext): NotificationRequest[] {
  const settings = readSettings(context);
  if (!settings.onboarded) return [];
  const reminders = planReminders({
    nowMs: context.clock.getNowMs(),
    today: getDayFrame(context),
    settings,
    upcomingBlocks: listBlocks(context, getUpcomingRange(context)),
    silentInterval: context.store.getState().focus.silentInterval,
    isFocusRunning: getActiveSession(context)?.isPaused === false,
    isTodayClosed: isDayClosed(context, getToday(context)),
  });
  return reminders.map((reminder) => toRequest(context.i18n.getFixedT(settings.locale), reminder));
}

async function applyExpectedRequests(context: AppContext): Promise<void> {
  const { notifications } = context;
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const scheduledIds = await notifications.listScheduledIds();
  const requests = isPermitted ? listExpectedRequests(context) : [];
  // Android keeps listing ids whose alarms a force-stop has dropped, so each launch schedules all.
  const isExact = notifications.canScheduleExactly();
  const trustedIds = scheduledExactness.get(context) === isExact ? scheduledIds : [];
  const missingRequests = requests.filter(({ id }) => !trustedIds.includes(id));
  await Promise.all(
    difference(
      scheduledIds,
      requests.map(({ id }) => id),
    ).map((id) => notifications.cancel(id)),
  );
  if (missingRequests.length === 0) return;
  await notifications.setChannelName(context.i18n.t('reminders.channel'));
  await Promise.all(missingRequests.map((request) => notifications.schedule(request)));
  scheduledExactness.set(context, isExact);
}

/** Makes the system's pending notifications match the records. Calls run one after another. */
export function reconcileReminders(context: AppContext): Promise<void> {
  const run = Promise.allSettled([latestRuns.get(context)]).then(() =>
    applyExpectedRequests(context),
  );
  latestRuns.set(context, run);
  return run;
}
