import { type LocalDate, shiftDate } from '@Domain/Time/localDate';

import type { FakeNight } from '../../test/fakes/createFakeHealthSource';

/** Returns a value in 0–1 that depends only on `key`. */
export function hashToUnit(key: string): number {
  let hash = 2166136261;
  for (const character of key) hash = Math.imul(hash ^ character.charCodeAt(0), 16777619);
  hash = Math.imul(hash ^ (hash >>> 15), 2246822507);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

export function getSampleCoffeeCount(date: LocalDate): number {
  return 1 + Math.floor(4 * hashToUnit(`coffee${date}`));
}

/** More coffee on the previous day gives a shorter night, and a longer night a higher HRV. */
export function getSampleNight(date: LocalDate): FakeNight {
  const sleepMin = Math.round(
    440 - 18 * getSampleCoffeeCount(shiftDate(date, -1)) + 90 * hashToUnit(`sleep${date}`),
  );
  return {
    sleepMin,
    hrvMs: Math.round(sleepMin / 10 + 20 * hashToUnit(`hrv${date}`)),
    steps: Math.round(4000 + 8000 * hashToUnit(`steps${date}`)),
  };
}
