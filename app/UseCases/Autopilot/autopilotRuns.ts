import { autopilotRunRepository } from '@Database/Repositories/autopilotRunRepository';
import type { AutopilotRun } from '@Domain/Autopilot/autopilotRun';
import { getTrailingRange } from '@Domain/Time/localDate';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { canUndoPlanEdit, revertPlanEdit } from '@UseCases/Plan/planEdit';

/** Lists the runs of the last `dayCount` days, newest first. */
export function listAutopilotRuns(context: AppContext, dayCount: number): AutopilotRun[] {
  return autopilotRunRepository
    .listInRange(context.database, getTrailingRange(getToday(context), dayCount))
    .reverse();
}

/** Returns today's run that can still be undone: it is announced until the plan changes again. */
export function findAnnouncedRun(context: AppContext): AutopilotRun | null {
  return (
    listAutopilotRuns(context, 1).find(({ edit }) => edit && canUndoPlanEdit(context, edit)) ?? null
  );
}

export function dismissAnnouncedRun(context: AppContext): void {
  commitChanges(context, () => autopilotRunRepository.clearEdits(context.database));
}

export function undoAutopilotRun(context: AppContext, run: AutopilotRun): void {
  const { edit } = run;
  if (edit === null) throw new Error(`Autopilot run ${run.id} has no edit to undo`);
  commitChanges(context, () => {
    revertPlanEdit(context, edit);
    autopilotRunRepository.save(context.database, { ...run, undone: true, edit: null });
  });
}
