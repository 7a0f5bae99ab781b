import type { TableName, TableRows } from '@Database/allTables';
import { autopilotRunSchema } from '@Domain/Autopilot/autopilotRun';
import { checkInSchema } from '@Domain/CheckIn/checkIn';
import { moodLogSchema } from '@Domain/CheckIn/moodLog';
import { focusSessionSchema } from '@Domain/Focus/focusSession';
import { habitLogSchema, habitSchema } from '@Domain/Habits/habit';
import { healthDailySchema } from '@Domain/Health/healthDaily';
import { experimentSchema } from '@Domain/Insights/experiment';
import { intakeLogSchema } from '@Domain/Intake/intakeLog';
import { blockSchema } from '@Domain/Plan/block';
import { dayPlanSchema } from '@Domain/Plan/dayPlan';
import { routineSchema } from '@Domain/Plan/routine';
import { entitlementSchema } from '@Domain/Premium/entitlement';
import { pulseReadingSchema } from '@Domain/Pulse/pulseReading';
import { dailyScoreSchema } from '@Domain/Scores/dailyScore';
import { settingsSchema } from '@Domain/Settings/settings';
import { taskSchema } from '@Domain/Tasks/task';
import { timestampSchema } from '@Domain/Validation/fields';
import { visionCardSchema } from '@Domain/Vision/visionCard';
import * as z from 'zod';

export const FORMAT_VERSION = 1;
export const JSON_FILE_NAME = 'daycrest.json';
export const ARCHIVE_IMAGE_DIRECTORY = 'images';

export const exportHeaderSchema = z.object({
  application: z.literal('daycrest'),
  formatVersion: z.int().min(1),
});

/** `satisfies` fails to compile when a table of the database schema is missing here. */
const entitySchemas = {
  settings: z.array(settingsSchema).max(1),
  tasks: z.array(taskSchema),
  habits: z.array(habitSchema),
  routines: z.array(routineSchema),
  habitLogs: z.array(habitLogSchema),
  blocks: z.array(blockSchema),
  dayPlans: z.array(dayPlanSchema),
  checkIns: z.array(checkInSchema),
  moodLogs: z.array(moodLogSchema),
  intakeLogs: z.array(intakeLogSchema),
  pulseReadings: z.array(pulseReadingSchema),
  autopilotRuns: z.array(autopilotRunSchema),
  focusSessions: z.array(focusSessionSchema),
  healthDaily: z.array(healthDailySchema),
  dailyScores: z.array(dailyScoreSchema),
  experiments: z.array(experimentSchema),
  visionCards: z.array(visionCardSchema),
  entitlement: z.array(entitlementSchema).max(1),
} satisfies { [Name in TableName]: z.ZodType<TableRows[Name]> };

export const exportDocumentSchema = exportHeaderSchema.extend({
  exportedAt: timestampSchema,
  entities: z.object(entitySchemas),
});
export type ExportDocument = z.infer<typeof exportDocumentSchema>;
