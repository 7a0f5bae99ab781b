import { type Block, type BlockStatus, toStatusFields } from '@Domain/Plan/block';
import { type AppContext, commitChanges } from '@UseCases/context';
import { writeHabitLog } from '@UseCases/Habits/writeHabitLog';

import { replaceBlocks, trimTaskBlocks } from './writeBlocks';

/** Ticks, skips or reopens a block, together with its task or habit. */
export function setBlockStatus(context: AppContext, block: Block, status: BlockStatus): void {
  commitChanges(context, () => {
    if (block.habitId !== null) writeHabitLog(context, block.habitId, block.date, status);
    replaceBlocks(context, [block], [{ ...block, ...toStatusFields(status), replanned: false }]);
    if (status === 'done')
      trimTaskBlocks(
        context,
        block.taskId,
        Math.min(context.clock.getNowMs(), Date.parse(block.end)),
      );
  });
}
