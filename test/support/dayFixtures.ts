import { blockRepository } from '@Database/Repositories/blockRepository';
import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import type { CheckInInput } from '@Domain/CheckIn/checkIn';
import { type Block, BLOCK_DEFAULTS, createBlockTimes } from '@Domain/Plan/block';
import { getSingleDateRange } from '@Domain/Time/localDate';
import { commitChanges } from '@UseCases/context';
import { recalculateScoresOf } from '@UseCases/Scores/recalculateScores';

import { createTimeZone, parseLocalTime } from '../fakes/createFakeClock';
import { type TestContext, TODAY } from './createTestContext';

export const BERLIN = createTimeZone('Europe/Berlin');

export const CHECK_IN: CheckInInput = {
  mood: 3,
  energy: 3,
  sleepQuality: 3,
  note: '',
  sleepMin: null,
};

/** `time` is `HH:mm` in Berlin. */
export function getInstantMs(time: string, date = TODAY): number {
  return parseLocalTime(`${date}T${time}`, BERLIN);
}

export function setClock(context: TestContext, time: string, date = TODAY): void {
  context.clock.setLocalTime(`${date}T${time}`);
}

/** The default is the user's own high-demand block, today. */
export function createBlock(
  startTime: string,
  durationMin: number,
  overrides: Partial<Block> = {},
): Block {
  const date = overrides.date ?? TODAY;
  return {
    ...BLOCK_DEFAULTS,
    ...createBlockTimes(getInstantMs(startTime, date), durationMin),
    id: `block-${date}-${startTime}`,
    date,
    title: 'Report',
    type: 'deep',
    demand: 'high',
    source: 'user',
    ...overrides,
  };
}

export function storeBlocks(context: TestContext, ...blocks: Block[]): void {
  commitChanges(context, () => {
    blocks.forEach((block) => blockRepository.save(context.database, block));
    recalculateScoresOf(context, blocks);
  });
}

export function findDailyScore(context: TestContext, date = TODAY) {
  return dailyScoreRepository.listInRange(context.database, getSingleDateRange(date)).at(0);
}

/** SQLite refuses every write while `isReadOnly` is true. */
export function setDatabaseReadOnly(context: TestContext, isReadOnly: boolean): void {
  context.sqliteClient.run(`pragma query_only = ${isReadOnly}`);
}
