import { showToast } from '@Components/Toast';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import type { Block, BlockStatus } from '@Domain/Plan/block';
import type { PlanEdit } from '@Domain/Plan/dayPlan';
import type { LocalDate } from '@Domain/Time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { TabParams } from '@Routes/routeParams';
import { startFocusSession } from '@UseCases/Focus/controlSession';
import { getBlockFocusMin } from '@UseCases/Focus/readFocusDay';
import { explainUnchangedPlan } from '@UseCases/Plan/explainUnchangedPlan';
import { undoPlanEdit } from '@UseCases/Plan/planEdit';
import { rebuildDay, type RebuildOptions } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { isEqual } from 'es-toolkit';

import { useRunAction } from './useRunAction';
import { useShowUndoToast } from './useShowUndoToast';

interface RebuildPlanOptions extends RebuildOptions {
  /** Replaces the toast of a rebuild that changes no block. */
  unchangedMessage?: string;
  /** Set when Plan already shows the requested date. */
  isDateShown?: boolean;
}

/** The plan actions that several screens offer. */
export function usePlanActions() {
  const t = useTranslate();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showUndoToast = useShowUndoToast();

  function openTab(name: keyof TabParams, params?: TabParams['Plan']) {
    navigation.navigate('Tabs', name === 'Plan' ? { screen: name, params } : { screen: name }, {
      pop: true,
    });
  }

  function announceEdit(message: string, edit: PlanEdit) {
    showUndoToast({ message }, (context) => undoPlanEdit(context, edit));
  }

  return {
    openTab,
    announceEdit,

    /** Rebuilds `requestedDate` and shows the result. */
    rebuildPlan: (
      requestedDate: LocalDate,
      { unchangedMessage, isDateShown, ...options }: RebuildPlanOptions = {},
    ) =>
      runAction((context) => {
        const { date, edit } = rebuildDay(context, requestedDate, options);
        const announceRebuild = (message: string) =>
          showUndoToast({ message, isUrgent: true }, () => undoPlanEdit(context, edit));
        if (date !== requestedDate) announceRebuild(t('plan.toasts.plannedTomorrow'));
        else if (isEqual(edit.before.blocks, edit.after.blocks))
          showToast({
            message: unchangedMessage ?? t(`plan.toasts.${explainUnchangedPlan(context, date)}`),
            category: CATEGORIES.information,
          });
        else announceRebuild(t('plan.toasts.rebuilt'));
        if (!isDateShown || date !== requestedDate) openTab('Plan', { date });
      }),

    changeBlockStatus: (block: Block, status: BlockStatus) =>
      runAction((context) => {
        setBlockStatus(context, block, status);
        context.device.playHaptic(status === 'done' ? 'success' : 'selection');
      }),

    focusOnBlock: (block: Block) =>
      runAction((context) => {
        startFocusSession(context, getBlockFocusMin(context, block), block.id);
        openTab('Focus');
      }),
  };
}
