import { idSchema, localDateSchema } from '@Domain/Validation/fields';
import * as z from 'zod';

import { type Block, blockSchema, isMissed } from './block';
import { routineSchema } from './routine';

const unplacedTaskSchema = z.object({
  taskId: idSchema,
  reason: z.enum(['noGap', 'overBudget', 'dayFull', 'dayOff', 'afterWork']),
});
export type UnplacedTask = z.infer<typeof unplacedTaskSchema>;

export function isOutsideWorkHours(reason: UnplacedTask['reason']): boolean {
  return reason === 'dayOff' || reason === 'afterWork';
}

const rebuildSummarySchema = z.object({
  cause: z.enum(['shortNight', 'lowHrv', 'lowReadiness', 'highReadiness', 'steady', 'unknown']),
  /** Required items pushed the day beyond its high-demand budget or its work limit. */
  isOverBudget: z.boolean(),
  unplacedTasks: z.array(unplacedTaskSchema),
  /** The missed blocks that the rebuild found no room for. */
  missedBlockIds: z.array(idSchema),
});
export type RebuildSummary = z.infer<typeof rebuildSummarySchema>;

/** What a rebuild of one date must remember besides the blocks. */
export const dayPlanSchema = z.object({
  date: localDateSchema,
  /** The title keys and habit ids of deleted generated blocks, which are not generated again. */
  deletedKeys: z.array(z.string()),
  /** The user asked to plan work tasks outside work hours. */
  includesWorkTasks: z.boolean(),
  summary: rebuildSummarySchema.nullable(),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

/** Counts the blocks that were missed since the rebuild that `summary` describes. */
export function countNewlyMissed(
  blocks: Block[],
  summary: RebuildSummary | null,
  nowMs: number,
): number {
  return blocks.filter(
    (block) => isMissed(block, nowMs) && !summary?.missedBlockIds.includes(block.id),
  ).length;
}

const planStateSchema = z.object({
  blocks: z.array(blockSchema),
  dayPlans: z.array(dayPlanSchema),
  routines: z.array(routineSchema),
});
export type PlanState = z.infer<typeof planStateSchema>;

/** The plan of a date range before and after one edit, which is what Undo needs. */
export const planEditSchema = z.object({
  range: z.object({ firstDate: localDateSchema, lastDate: localDateSchema }),
  before: planStateSchema,
  after: planStateSchema,
});
export type PlanEdit = z.infer<typeof planEditSchema>;
