import { ChoiceSheet } from '@Components/Sheet';
import { useAppContext, useCurrentSheet, useOpenSheet, useTranslate } from '@Contexts/contexts';
import type { Block } from '@Domain/Plan/block';
import type { BlockInput } from '@Domain/Plan/blockInput';
import { usePlanActions } from '@Hooks/usePlanActions';
import type { ValidatedForm } from '@Hooks/useValidatedForm';
import { describeObstacle } from '@Locales/blockText';
import { toBlockInput } from '@UseCases/Plan/blockDefaults';
import { deleteBlock } from '@UseCases/Plan/deleteBlock';
import { saveBlock } from '@UseCases/Plan/saveBlock';
import { PlacementError } from '@UseCases/Plan/writeBlocks';
import type { RoutineScope } from '@UseCases/Plan/writeRoutines';
import { attempt, isEqual } from 'es-toolkit';
import { useState } from 'react';

/** Saves or deletes from Block Edit, asking first how far a change to a routine reaches. */
export function useBlockSubmit(form: ValidatedForm<BlockInput>, block: Block | undefined) {
  const t = useTranslate();
  const context = useAppContext();
  const openSheet = useOpenSheet();
  const { closeSheet, closeSheetAndRun } = useCurrentSheet();
  const { announceEdit } = usePlanActions();
  const [refusal, setRefusal] = useState<{ values: BlockInput; message: string }>();

  function chooseScope(
    title: string,
    variant: 'primary' | 'danger',
    applyScope: (scope: RoutineScope) => unknown,
  ) {
    if (!block?.routineId) return applyScope('day');
    const choices = (['day', 'future'] as const).map((scope) => ({
      label: t(`block.scopes.${scope}`),
      variant,
      onPress: () => applyScope(scope),
    }));
    openSheet(<ChoiceSheet title={title} message={t('block.scopeMessage')} choices={choices} />);
  }

  function saveInput(input: BlockInput, scope: RoutineScope) {
    const [error, edit] = attempt(() => saveBlock(context, input, block, scope));
    if (error instanceof PlacementError)
      return setRefusal({ values: form.values, message: describeObstacle(t, error.obstacle) });
    if (edit === null) throw error;
    closeSheet();
    announceEdit(t('plan.toasts.saved'), edit);
  }

  return {
    placementError: refusal && isEqual(refusal.values, form.values) ? refusal.message : undefined,

    submitBlock: () =>
      form.submitForm((input) => {
        if (block && !form.isDirty) return closeSheet();
        const changesWeekdays =
          block !== undefined && !isEqual(input.weekdays, toBlockInput(context, block).weekdays);
        if (changesWeekdays) return saveInput(input, 'future');
        return chooseScope(t('block.changeRoutine'), 'primary', (scope) => saveInput(input, scope));
      }),

    removeBlock: () =>
      block &&
      chooseScope(t('block.deleteRoutine'), 'danger', (scope) =>
        closeSheetAndRun(() =>
          announceEdit(t('plan.toasts.deleted'), deleteBlock(context, block, scope)),
        ),
      ),
  };
}
