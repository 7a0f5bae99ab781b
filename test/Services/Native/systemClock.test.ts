import { MINUTE_MS } from '@Domain/Time/units';
import { systemClock } from '@Services/Native/systemClock';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T10:00:45Z') }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('reports a zone east of UTC as a positive offset', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
  expect(systemClock.getTimeZone().getOffsetMin(0)).toBe(120);
});

it('ticks on multiples of the interval', () => {
  const tickTimes: string[] = [];
  systemClock.subscribeToTicks(MINUTE_MS, () => tickTimes.push(new Date().toISOString()));
  jest.advanceTimersByTime(2 * MINUTE_MS);
  expect(tickTimes).toEqual(['2027-01-12T10:01:00.000Z', '2027-01-12T10:02:00.000Z']);
});

it('stops when the listener unsubscribes during a tick', () => {
  const listener = jest.fn();
  listener.mockImplementation(systemClock.subscribeToTicks(MINUTE_MS, listener));
  jest.advanceTimersByTime(5 * MINUTE_MS);
  expect(listener).toHaveBeenCalledTimes(1);
});
