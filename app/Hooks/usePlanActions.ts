import { showToast } from '@Components/Toast';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useTranslate } from '@Contexts/contexts';
import type { Block, BlockStatus } from '@Domain/Plan/block';
import type { PlanEdit } from '@Domain/Plan/dayPlan';
import type { LocalDate } from '@Domain/Time/localDate';
import { CommonActions, useNavigation } from '@react-navigation/native';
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
  const context = useAppContext();
  const runAction = useRunAction();
  const showUndoToast = useShowUndoToast();

  function openTab(name: keyof TabParams, params?: TabParams['Plan']) {
    // Navigating through the stack renders both navigators twice, so a tab screen skips it.
    navigation.dispatch(
      navigation.getState()?.type === 'tab'
        ? CommonActions.navigate(name, params)
        : CommonActions.navigate('Tabs', { screen: name, params }, { pop: true }),
    );
  }

  function announceEdit(message: string, edit: PlanEdit) {
    showUndoToast({ message }, () => undoPlanEdit(context, edit));
  }

  /** Rebuilds `requestedDate` and shows the result. The caller shows the busy state and a failure. */
  function rebuildPlan(
    requestedDate: LocalDate,
    { unchangedMessage, isDateShown, ...options }: RebuildPlanOptions = {},
  ) {
    const { date, edit } = rebuildDay(context, requestedDate, options);
    if (date !== requestedDate) announceEdit(t('plan.toasts.plannedTomorrow'), edit);
    else if (isEqual(edit.before.blocks, edit.after.blocks))
      showToast({
        message: unchangedMessage ?? t(`plan.toasts.${explainUnchangedPlan(context, date)}`),
        category: CATEGORIES.information,
      });
    else announceEdit(t('plan.toasts.rebuilt'), edit);
    if (!isDateShown || date !== requestedDate) openTab('Plan', { date });
  }

  return {
    openTab,
    announceEdit,
    rebuildPlan,

    changeBlockStatus: (block: Block, status: BlockStatus) =>
      runAction(() => {
        setBlockStatus(context, block, status);
        context.device.playHaptic(status === 'done' ? 'success' : 'selection');
      }),

    focusOnBlock: (block: Block) =>
      runAction(() => {
        startFocusSession(context, getBlockFocusMin(context, block), block.id);
        openTab('Focus');
      }),
  };
}
