import { BLOCK_TYPES } from '@Domain/Plan/block';
import { DEMANDS } from '@Domain/Plan/demand';
import { PRIORITIES, TIME_WINDOWS } from '@Domain/Tasks/task';
import { toClockTime } from '@Domain/Time/clockTime';
import { StaleEditError } from '@UseCases/Plan/planEdit';
import { PlacementError } from '@UseCases/Plan/writeBlocks';
import * as fc from 'fast-check';

/** `PROPERTY_SEED` and `PROPERTY_RUNS` widen the search. */
export const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 15),
};

function createMinutesArbitrary(minMin: number, maxMin: number) {
  return fc.noBias(fc.integer({ min: minMin / 5, max: maxMin / 5 })).map((step) => step * 5);
}

export const timeRangeArbitrary = fc
  .tuple(createMinutesArbitrary(0, 1435), createMinutesArbitrary(5, 180))
  .map(
    ([startMin, durationMin]) => `${toClockTime(startMin)}-${toClockTime(startMin + durationMin)}`,
  );

export const blockFieldsArbitrary = fc.record({
  type: fc.constantFrom(...BLOCK_TYPES),
  locked: fc.boolean(),
});

export const taskFieldsArbitrary = fc.record({
  durationMin: fc.oneof(createMinutesArbitrary(5, 90), createMinutesArbitrary(5, 480)),
  demand: fc.constantFrom(...DEMANDS),
  priority: fc.constantFrom(...PRIORITIES),
  timeWindow: fc.constantFrom(...TIME_WINDOWS),
  dueDate: fc.constantFrom(null, null, '2027-01-12', '2027-01-13'),
});

/** A work day, a Sunday and the eves of both clock changes, under four sleep schedules. */
export const contextOptionsArbitrary = fc.record({
  time: fc
    .tuple(
      fc.constantFrom('2027-01-12', '2027-01-12', '2027-01-17', '2027-03-27', '2027-10-30'),
      fc.noBias(fc.nat(1439)),
    )
    .map(([date, minute]) => `${date}T${toClockTime(minute)}`),
  settings: fc.constantFrom(
    {},
    { wakeTime: '06:20', sleepTime: '22:10', workStartTime: '08:10' },
    { wakeTime: '10:00', sleepTime: '02:00', workStartTime: '12:00', workEndTime: '21:00' },
    {
      wakeTime: '15:00',
      sleepTime: '07:30',
      workStartTime: '22:00',
      workEndTime: '06:00',
      workDays: [1, 2, 6],
    },
  ),
});

/** Returns null when the use case refuses the change. */
export function ignoreRefusal<Result>(change: () => Result): Result | null {
  try {
    return change();
  } catch (error) {
    if (error instanceof PlacementError || error instanceof StaleEditError) return null;
    throw error;
  }
}
