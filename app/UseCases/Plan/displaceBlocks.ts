import type { Block } from '@Domain/Plan/block';
import { listDisplacedBlocks } from '@Domain/Plan/listDisplacedBlocks';
import type { AppContext } from '@UseCases/context';
import { uniq } from 'es-toolkit';

import { readSchedule } from './readSchedule';
import { readFirstPlannableDate, writeRebuiltDay } from './rebuildDay';
import { replaceBlocks } from './writeBlocks';

// The functions of this module are steps of a use case and run inside its transaction.

/** Removes and returns the generated blocks that cannot shift for `saved`. */
export function removeDisplacedBlocks(context: AppContext, saved: Block): Block[] {
  const displacedBlocks = listDisplacedBlocks(saved, readSchedule(context, saved.date));
  replaceBlocks(context, displacedBlocks, []);
  return displacedBlocks;
}

/** Solves the dates of `displacedBlocks` again, around the user's blocks. */
export function replanDisplacedBlocks(context: AppContext, displacedBlocks: Block[]): void {
  uniq(displacedBlocks.map(({ date }) => date))
    .filter((date) => date >= readFirstPlannableDate(context))
    .forEach((date) => writeRebuiltDay(context, date, { keepsUserBlocks: true }));
}
