import type { Block } from '@Domain/Plan/block';
import { planEditSchema } from '@Domain/Plan/dayPlan';
import { idSchema, localDateSchema, timestampSchema } from '@Domain/Validation/fields';
import { differenceBy } from 'es-toolkit';
import * as z from 'zod';

export const AUTOPILOT_TRIGGERS = ['health', 'checkIn', 'lowIntegrity'] as const;
export type AutopilotTrigger = (typeof AUTOPILOT_TRIGGERS)[number];

export const autopilotRunSchema = z.object({
  id: idSchema,
  ts: timestampSchema,
  date: localDateSchema,
  trigger: z.enum(AUTOPILOT_TRIGGERS),
  addedCount: z.int().min(0),
  movedCount: z.int().min(0),
  removedCount: z.int().min(0),
  undone: z.boolean(),
  /** Kept only for the run that Home announces. */
  edit: planEditSchema.nullable(),
});
export type AutopilotRun = z.infer<typeof autopilotRunSchema>;
type ChangeCounts = Pick<AutopilotRun, 'addedCount' | 'movedCount' | 'removedCount'>;

export function countChanges(before: Block[], after: Block[]): ChangeCounts {
  const isMoved = (block: Block) =>
    before.some(
      ({ id, start, end }) => id === block.id && (start !== block.start || end !== block.end),
    );
  return {
    addedCount: differenceBy(after, before, ({ id }) => id).length,
    movedCount: after.filter(isMoved).length,
    removedCount: differenceBy(before, after, ({ id }) => id).length,
  };
}

export function hasChanges({ addedCount, movedCount, removedCount }: ChangeCounts): boolean {
  return addedCount + movedCount + removedCount > 0;
}
