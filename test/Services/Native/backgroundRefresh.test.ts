import { registerBackgroundRefresh } from '@Services/Native/backgroundRefresh';
import { hasTimeZoneChanged } from '@Services/Native/reloadOnTimeZoneChange';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('@Services/Native/reloadOnTimeZoneChange', () => ({ hasTimeZoneChanged: jest.fn() }));

function executeTask() {
  const [taskName, executor] = jest.mocked(defineTask).mock.calls[0];
  return executor({ data: null, error: null, executionInfo: { eventId: 'event', taskName } });
}

beforeEach(() => jest.clearAllMocks());

it('registers the defined task with an hourly minimum interval', () => {
  registerBackgroundRefresh(jest.fn());
  const [taskName] = jest.mocked(defineTask).mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

it('runs the refresh when the system starts the task', async () => {
  const run = jest.fn();
  registerBackgroundRefresh(run);
  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
  expect(run).toHaveBeenCalledTimes(1);
});

it('reports failure when the refresh rejects', async () => {
  registerBackgroundRefresh(() => Promise.reject(new Error('Refresh failed')));
  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});

it('skips the refresh while the runtime has a stale time zone', async () => {
  const run = jest.fn();
  jest.mocked(hasTimeZoneChanged).mockReturnValueOnce(true);
  registerBackgroundRefresh(run);
  await executeTask();
  expect(run).not.toHaveBeenCalled();
});
