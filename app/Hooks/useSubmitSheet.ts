import { useCurrentSheet } from '@Contexts/contexts';
import type { AppContext } from '@UseCases/context';

import { useRunAction } from './useRunAction';
import type { ValidatedForm } from './useValidatedForm';

/** Returns a function that validates `form`, runs `save`, and closes the sheet if that succeeded. */
export function useSubmitSheet<Values>(
  form: ValidatedForm<Values>,
  save: (context: AppContext, values: Values) => unknown,
) {
  const runAction = useRunAction();
  const { closeSheet } = useCurrentSheet();
  return () =>
    form.submitForm((values) =>
      runAction((context) => {
        save(context, values);
        closeSheet();
      }),
    );
}
