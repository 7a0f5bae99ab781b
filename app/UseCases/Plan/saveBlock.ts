import { type Block, BLOCK_DEFAULTS, type BlockTimes, markAsEdited } from '@Domain/Plan/block';
import {
  type BlockInput,
  blockInputSchema,
  resolveInputInterval,
  toBlockTimes,
} from '@Domain/Plan/blockInput';
import type { PlanEdit } from '@Domain/Plan/dayPlan';
import { createSuccessorId } from '@Domain/Plan/routine';
import type { AppContext } from '@UseCases/context';
import { getDayFrame } from '@UseCases/Day/currentDay';
import { isEqual, pick } from 'es-toolkit';

import { toBlockInput } from './blockDefaults';
import { recordRemoval } from './deleteBlock';
import { removeDisplacedBlocks, replanDisplacedBlocks } from './displaceBlocks';
import { commitPlanEdit } from './planEdit';
import { readSchedule } from './readSchedule';
import { replaceBlocks, requireRoom, trimTaskBlocks } from './writeBlocks';
import { endSeries, type RoutineScope, startRoutine } from './writeRoutines';

const TIME_FIELDS = ['date', 'startTime', 'endTime'] as const;

function hasSameTimes(original: Block | null, block: Block): boolean {
  return original?.start === block.start && original.end === block.end;
}

/** Stores `block` in place of `original`, shifting the blocks that are in its way. */
export function writePlacedBlock(context: AppContext, original: Block | null, block: Block): void {
  const shiftedBlocks = hasSameTimes(original, block)
    ? []
    : requireRoom(block, readSchedule(context, block.date));
  replaceBlocks(context, original ? [original] : [], [block, ...shiftedBlocks]);
  trimTaskBlocks(context, block.taskId);
}

/** Unlike a drag, a save is never refused because of generated blocks. */
function writeSavedBlock(context: AppContext, original: Block | null, block: Block): void {
  const displacedBlocks = hasSameTimes(original, block)
    ? []
    : removeDisplacedBlocks(context, block);
  writePlacedBlock(context, original, block);
  replanDisplacedBlocks(context, displacedBlocks);
}

function getInputFields(context: AppContext, input: BlockInput) {
  const frame = getDayFrame(context, input.date);
  return {
    ...pick(input, ['date', 'title', 'type', 'demand', 'locked']),
    ...toBlockTimes(frame, resolveInputInterval(frame, input)),
  };
}

function writeNewBlock(
  context: AppContext,
  input: BlockInput,
  inherited: Partial<Block> = {},
): void {
  const block: Block = {
    ...BLOCK_DEFAULTS,
    ...inherited,
    ...getInputFields(context, input),
    id: context.generateId(),
    source: 'user',
  };
  writeSavedBlock(context, null, block);
}

function writeEditedBlock(context: AppContext, original: Block, input: BlockInput): void {
  const originalInput = toBlockInput(context, original);
  const titleKey =
    input.title === originalInput.title && input.type === original.type ? original.titleKey : null;
  if (input.date !== original.date) {
    replaceBlocks(context, [original], []);
    recordRemoval(context, original);
    const { taskId, habitId, done } = original;
    return writeNewBlock(context, input, {
      titleKey,
      taskId,
      habitId,
      done: done && habitId === null,
    });
  }
  // After travel or a change of sleep times, unchanged clock times can resolve to other instants.
  const keepsTime = isEqual(pick(input, TIME_FIELDS), pick(originalInput, TIME_FIELDS));
  const keptTimes = keepsTime ? pick(original, ['start', 'end']) : {};
  writeSavedBlock(context, original, {
    ...markAsEdited(original),
    ...getInputFields(context, input),
    ...keptTimes,
    titleKey,
  });
}

/** Adds a block or a routine, or edits `original`. Throws `PlacementError` when it does not fit. */
export function saveBlock(
  context: AppContext,
  rawInput: BlockInput,
  original: Block | null = null,
  scope: RoutineScope = 'day',
): PlanEdit {
  const input = blockInputSchema.parse(rawInput);
  const repeats = input.weekdays.length > 0;
  return commitPlanEdit(context, [input.date, original?.date ?? input.date], () => {
    if (original?.routineId && scope === 'future') {
      const excludedDates = endSeries(context, original.routineId, original.date);
      const successorId = createSuccessorId(original.routineId, context.generateId());
      if (repeats) startRoutine(context, input, excludedDates, successorId);
      else if (!excludedDates.includes(input.date)) writeNewBlock(context, input);
    } else if (original === null) {
      if (repeats) startRoutine(context, input, []);
      else writeNewBlock(context, input);
    } else {
      writeEditedBlock(context, original, input);
      if (repeats && original.routineId === null) startRoutine(context, input, [input.date]);
    }
  });
}

/** Applies a drag or a resize. Throws `PlacementError` when it is refused. */
export function moveBlock(context: AppContext, block: Block, times: BlockTimes): PlanEdit {
  return commitPlanEdit(context, [block.date], () =>
    writePlacedBlock(context, block, { ...markAsEdited(block), ...times }),
  );
}
