import { autopilotRunRepository } from '@Database/Repositories/autopilotRunRepository';
import { type AutopilotTrigger, countChanges, hasChanges } from '@Domain/Autopilot/autopilotRun';
import { isIntegrityCheckDue, listActiveTriggers } from '@Domain/Autopilot/triggers';
import { getSingleDateRange, type LocalDate } from '@Domain/Time/localDate';
import { flagsSlice } from '@Store/flagsSlice';
import { type AppContext, commitChanges } from '@UseCases/context';
import { createLogFields } from '@UseCases/Day/currentDay';
import { getActiveSession } from '@UseCases/Focus/controlSession';
import { capturePlanEdit } from '@UseCases/Plan/planEdit';
import { readFirstPlannableDate, writeRebuiltDay } from '@UseCases/Plan/rebuildDay';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { readSettings } from '@UseCases/Settings/readSettings';

export function isAutopilotActive(context: AppContext): boolean {
  return readSettings(context).autopilot && readFeatureAccess(context).hasAutopilot;
}

function rebuildForTrigger(context: AppContext, date: LocalDate, trigger: AutopilotTrigger): void {
  commitChanges(context, () => {
    const edit = capturePlanEdit(context, [date], () => writeRebuiltDay(context, date));
    const counts = countChanges(edit.before.blocks, edit.after.blocks);
    const run = {
      ...createLogFields(context),
      ...counts,
      trigger,
      undone: false,
      edit: hasChanges(counts) ? edit : null,
    };
    if (run.edit) autopilotRunRepository.clearEdits(context.database);
    autopilotRunRepository.save(context.database, run);
  });
}

/** Rebuilds today once for each trigger that holds and has not run today. */
export function runAutopilot(context: AppContext): void {
  if (!isAutopilotActive(context) || getActiveSession(context)) return;
  const day = readDayRecords(context);
  const { date } = day.frame;
  if (readFirstPlannableDate(context) !== date) return;

  const nowMs = context.clock.getNowMs();
  const wasIntegrityChecked = context.store.getState().flags.lastIntegrityCheckDate === date;
  const runs = autopilotRunRepository.listInRange(context.database, getSingleDateRange(date));
  listActiveTriggers(day, nowMs, wasIntegrityChecked)
    .filter((trigger) => !runs.some((run) => run.trigger === trigger))
    .forEach((trigger) => rebuildForTrigger(context, date, trigger));
  if (!wasIntegrityChecked && isIntegrityCheckDue(day.frame, nowMs)) {
    context.store.dispatch(flagsSlice.actions.setFlags({ lastIntegrityCheckDate: date }));
  }
}
