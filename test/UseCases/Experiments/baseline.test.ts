import { shiftDate } from '@Domain/Time/localDate';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { isBaselineTooShort } from '@UseCases/Experiments/readExperiments';
import { range } from 'es-toolkit';

import { createTestContext, TODAY } from '../../support/createTestContext';
import { CHECK_IN, setClock } from '../../support/dayFixtures';

test.each([
  [3, 0, true],
  [4, 0, false],
  [3, 1, false],
])(
  'with %i recorded days and a start in %i days the baseline is too short: %s',
  async (dayCount, startOffset, expected) => {
    const context = await createTestContext();
    for (const dayOffset of range(-dayCount, 0)) {
      setClock(context, '08:00', shiftDate(TODAY, dayOffset));
      saveCheckIn(context, { ...CHECK_IN, sleepMin: 420 });
    }
    setClock(context, '08:00');

    expect(isBaselineTooShort(context, 'sleepMin', shiftDate(TODAY, startOffset), 14)).toBe(
      expected,
    );
  },
);
