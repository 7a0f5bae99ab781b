import { createNotificationScheduler } from '@Services/Native/createNotificationScheduler';
import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('../../../modules/exact-alarms', () => ({
  exactAlarmsModule: { canScheduleExactAlarms: () => false },
}));

const NOW_MS = Date.parse('2027-01-12T10:00:00Z');
const REQUEST = { id: 'id', title: 'Title', body: 'Body', kind: 'shutdown' };
const CONTENT: Partial<Notifications.NotificationContent> = { data: { kind: 'shutdown' } };
const TAP = {
  notification: { request: { content: CONTENT } },
} as Notifications.NotificationResponse;
const notifications = jest.mocked(Notifications);

function mockPermission(status: PermissionStatus, canAskAgain: boolean) {
  const granted = status === PermissionStatus.GRANTED;
  notifications.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
    granted,
    expires: 'never',
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.useFakeTimers({ now: NOW_MS });
});
afterEach(() => jest.useRealTimers());

it.each([
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.DENIED, true, 'undetermined'],
  [PermissionStatus.DENIED, false, 'denied'],
])('maps the status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  mockPermission(status, canAskAgain);
  expect(await createNotificationScheduler().getPermission()).toBe(expected);
});

it('reports a blocked Android channel as denied', async () => {
  mockPermission(PermissionStatus.GRANTED, true);
  notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  } as Notifications.NotificationChannel);
  expect(await createNotificationScheduler().getPermission()).toBe('denied');
});

it('reports a missing exact-alarm permission', () => {
  expect(createNotificationScheduler().canScheduleExactly()).toBe(false);
});

it('shows a notification that fires in the foreground', async () => {
  createNotificationScheduler();
  const [handler] = notifications.setNotificationHandler.mock.calls[0];
  expect(await handler?.handleNotification(TAP.notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

it('schedules a daily notification on the channel that it created', async () => {
  const scheduler = createNotificationScheduler();
  await scheduler.setChannelName('Reminders');
  await scheduler.schedule({ ...REQUEST, trigger: { type: 'daily', hour: 21, minute: 5 } });
  const [channelId] = notifications.setNotificationChannelAsync.mock.calls[0];
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: 'Title', body: 'Body', sound: true, data: { kind: 'shutdown' } },
    trigger: { type: 'daily', hour: 21, minute: 5, channelId },
  });
});

it.each([
  ['keeps a future instant', NOW_MS + 60_000, NOW_MS + 60_000],
  ['moves an instant that has just passed into the future', NOW_MS - 1, NOW_MS + 2000],
])('%s', async (_description, instantMs, expected) => {
  await createNotificationScheduler().schedule({
    ...REQUEST,
    trigger: { type: 'date', instantMs },
  });
  const [{ trigger }] = notifications.scheduleNotificationAsync.mock.calls[0];
  expect(trigger).toMatchObject({ type: 'date', date: expected });
});

it('reports the kind of a tapped notification', () => {
  const listener = jest.fn();
  createNotificationScheduler().subscribeToTaps(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.calls[0];
  emitResponse(TAP);
  expect(listener.mock.calls).toEqual([['shutdown']]);
});

it('reports the tap that launched the app once', () => {
  notifications.getLastNotificationResponse.mockReturnValue(TAP);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();
  const scheduler = createNotificationScheduler();
  scheduler.subscribeToTaps(listener);
  scheduler.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['shutdown']]);
});
