import type { Toast } from '@Components/Toast';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import { useShowUndoToast } from '@Hooks/useShowUndoToast';
import type { Formatter } from '@Locales/createFormatter';
import { joinDetails } from '@Locales/joinDetails';
import { deleteIntakeLog, type IntakeResult } from '@UseCases/Intake/logIntake';
import type { TFunction } from 'i18next';

function describeResult(
  t: TFunction,
  { formatMetric, formatInteger, formatClockTime }: Formatter,
  { log, totals, budget, isLate }: IntakeResult,
): Toast {
  const isWater = log.kind === 'water';
  const message = t(`intake.logged.${log.kind}`, { amount: formatMetric(log.kind, log.amount) });
  const warning = joinDetails([
    isLate && t('intake.warnings.late', { time: formatClockTime(budget.caffeineCutoff) }),
    !isWater &&
      totals.isOverCap &&
      t('intake.warnings.overCap', { cap: formatMetric('caffeine', budget.caffeineCapMg) }),
  ]);
  if (warning) return { message, description: warning, category: CATEGORIES.warning };
  const description = t('common.valueOfTarget', {
    value: formatInteger(isWater ? totals.waterMl : totals.caffeineMg),
    target: formatMetric(log.kind, isWater ? budget.waterGoalMl : budget.caffeineCapMg),
  });
  return { message, description, category: CATEGORIES[log.kind] };
}

/** Returns a function that confirms a logged drink, with any budget warning and Undo. */
export function useAnnounceDrink() {
  const t = useTranslate();
  const formatter = useFormatter();
  const showUndoToast = useShowUndoToast();
  return (result: IntakeResult) =>
    showUndoToast(describeResult(t, formatter, result), (context) =>
      deleteIntakeLog(context, result.log),
    );
}
