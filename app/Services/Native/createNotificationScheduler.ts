import { SECOND_MS } from '@Domain/Time/units';
import type { NotificationRequest, NotificationScheduler } from '@Services/NotificationScheduler';
import type { PermissionStatus } from '@Services/PermissionStatus';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { exactAlarmsModule } from '../../../modules/exact-alarms';
import { toPermissionStatus } from './toPermissionStatus';

const CHANNEL_ID = 'reminders';

/** iOS truncates a trigger date to whole seconds and rejects one that is not in the future. */
const MINIMUM_DELAY_MS = 2 * SECOND_MS;

function toTriggerInput(
  trigger: NotificationRequest['trigger'],
): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'daily') {
    return { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID };
  }
  const date = Math.max(trigger.instantMs, Date.now() + MINIMUM_DELAY_MS);
  return { type: DATE, date, channelId: CHANNEL_ID };
}

/** Android lets the user turn off the channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PermissionStatus> {
  const status = toPermissionStatus(await Notifications.getPermissionsAsync());
  return status === 'granted' && (await isChannelBlocked()) ? 'denied' : status;
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that fires in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermission();
    },

    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },

    canScheduleExactly: () => exactAlarmsModule?.canScheduleExactAlarms() ?? true,

    openExactAlarmSettings: async () => exactAlarmsModule?.openSettings(),

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async schedule({ id, title, body, kind, trigger }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { kind } },
        trigger: toTriggerInput(trigger),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        // Clearing keeps the next subscriber from receiving the same tap.
        Notifications.clearLastNotificationResponse();
        const kind = notification.request.content.data?.kind;
        if (typeof kind === 'string') listener(kind);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
