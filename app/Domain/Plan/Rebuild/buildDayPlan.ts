import {
  type Block,
  getWorkKey,
  hasEnded,
  hasLaterWork,
  isMissed,
  isOpen,
} from '@Domain/Plan/block';
import type { RebuildSummary, UnplacedTask } from '@Domain/Plan/dayPlan';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import type { Candidate } from './candidate';
import { createPlacedBlock, getContentKey } from './createPlacedBlock';
import { type EligibleTask, listEligibleTasks } from './eligibleTasks';
import { listGenericWorkCandidates } from './genericWorkCandidates';
import { placeCandidates } from './placeCandidates';
import { createPlanningDay, type PlanningDay } from './planningDay';
import type { RebuildInput } from './rebuildInput';
import { reserveRequiredTimes } from './reserveRequiredTimes';
import { listSelfCareCandidates } from './selfCareCandidates';
import { selectTasks } from './taskCandidates';
import { createUserBlockCandidate } from './userBlockCandidates';

interface BuiltPlan {
  /** Every block of the date after the rebuild, in time order. */
  blocks: Block[];
  summary: RebuildSummary;
}

function hasWorkTasks(day: PlanningDay, eligibleTasks: EligibleTask[]): boolean {
  return (
    eligibleTasks.some(({ task }) => task.timeWindow === 'workHours') ||
    [...day.fixedBlocks, ...day.movableBlocks].some(({ taskId }) => taskId !== null)
  );
}

/** A regenerated block takes the id of the block that it replaces, so screens can animate the move. */
function createPlacedBlocks(day: PlanningDay, starts: Map<Candidate, number>): Block[] {
  const replacedByKey = groupBy(day.replacedBlocks, (block) => String(getContentKey(block)));
  return sortBy([...starts], [([, startMin]) => startMin]).map(([candidate, startMin]) => {
    const previous =
      candidate.userBlock ?? replacedByKey[String(getContentKey(candidate.content))]?.shift();
    return createPlacedBlock(day, candidate, startMin, previous?.id ?? day.generateId());
  });
}

function markIfReplanned(day: PlanningDay, block: Block, placedBlocks: Block[]): Block {
  if (getWorkKey(block) === null || !isOpen(block) || !hasEnded(block, day.nowMs)) return block;
  const successors = block.replanned ? [...placedBlocks, ...day.fixedBlocks] : placedBlocks;
  return { ...block, replanned: hasLaterWork(block, successors) };
}

/** Collects what the day needs, solves for the best times and turns them into blocks. */
export function buildDayPlan(input: RebuildInput): BuiltPlan {
  const day = createPlanningDay(input);
  const eligibleTasks = listEligibleTasks(day);
  const essentials = [
    ...day.movableBlocks.map((block) => createUserBlockCandidate(day, block)),
    ...listSelfCareCandidates(day),
  ];
  const selection = selectTasks(day, eligibleTasks, reserveRequiredTimes(day, essentials));
  const starts = placeCandidates(day, [
    ...essentials,
    ...selection.candidates,
    ...(hasWorkTasks(day, eligibleTasks) ? [] : listGenericWorkCandidates(day, selection)),
  ]);

  const placedBlocks = createPlacedBlocks(day, starts);
  const fixedBlocks = day.fixedBlocks.map((block) => markIfReplanned(day, block, placedBlocks));
  const omittedTasks = selection.candidates
    .filter((candidate) => !starts.has(candidate))
    .flatMap(({ content: { taskId } }): UnplacedTask[] =>
      taskId ? [{ taskId, reason: 'noGap' }] : [],
    );
  return {
    blocks: sortBy(
      uniqBy([...fixedBlocks, ...placedBlocks, ...day.movableBlocks], ({ id }) => id),
      ['start'],
    ),
    summary: {
      cause: day.readiness.cause,
      isOverBudget: Object.values(selection.capacity).some((remainingMin) => remainingMin < 0),
      unplacedTasks: uniqBy([...omittedTasks, ...selection.unplacedTasks], ({ taskId }) => taskId),
      missedBlockIds: fixedBlocks.filter((block) => isMissed(block, day.nowMs)).map(({ id }) => id),
    },
  };
}
