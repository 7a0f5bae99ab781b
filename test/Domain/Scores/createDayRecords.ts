import type { IntakeKind, IntakeLog } from '@Domain/Intake/intakeLog';
import type { DayRecords } from '@Domain/Scores/dayRecords';
import type { Recovery } from '@Domain/Scores/recovery';
import { createDayFrame } from '@Domain/Time/dayFrame';
import { toTimestamp } from '@Domain/Time/timeZone';

import { TODAY } from '../../support/createTestContext';
import { BERLIN, CHECK_IN, getInstantMs } from '../../support/dayFixtures';

export const MORNING_TIMESTAMP = toTimestamp(getInstantMs('07:00'));

type RecoveryValues = Partial<Record<'sleepMin' | 'hrvMs' | 'hrvMedianMs' | 'energy', number>>;

/** The Health row always has steps, which no score uses. */
export function createRecovery({
  sleepMin,
  hrvMs,
  hrvMedianMs,
  energy,
}: RecoveryValues = {}): Recovery {
  return {
    checkIn: energy
      ? { ...CHECK_IN, id: 'checkIn', date: TODAY, createdAt: MORNING_TIMESTAMP, energy }
      : null,
    health: {
      date: TODAY,
      sleepMin: sleepMin ?? null,
      hrvMs: hrvMs ?? null,
      steps: 500,
      activeKcal: null,
      restingHr: null,
      wakeTime: null,
      sleepSource: null,
      hrvMethod: null,
      syncedAt: MORNING_TIMESTAMP,
    },
    hrvMedianMs: hrvMedianMs ?? null,
  };
}

export function createIntakeLog(kind: IntakeKind, amount: number, time = '07:00'): IntakeLog {
  const ts = toTimestamp(getInstantMs(time));
  return { id: `${kind}-${time}`, kind, amount, drinkType: null, date: TODAY, ts };
}

/** The default is a work day from 07:00 to 23:00 without records. */
export function createDayRecords(overrides: Partial<DayRecords> = {}): DayRecords {
  return {
    frame: createDayFrame(TODAY, { wakeTime: '07:00', sleepTime: '23:00' }, BERLIN),
    goals: { waterGoalMl: 2000, caffeineCapMg: 400, caffeineCutoff: '14:00', focusTargetMin: 120 },
    recovery: { checkIn: null, health: null, hrvMedianMs: null },
    blocks: [],
    hasPlan: false,
    intakeLogs: [],
    focusSessions: [],
    habits: [],
    habitLogs: [],
    ...overrides,
  };
}
