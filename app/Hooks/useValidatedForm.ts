import { useTranslate } from '@Contexts/contexts';
import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@Locales/describeIssue';
import { mapValues, memoize } from 'es-toolkit';
import { useMemo, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import type * as z from 'zod';

/** The props that every field component takes. */
export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface ValidatedForm<Values> {
  values: Values;
  isDirty: boolean;
  bindField<Name extends keyof Values>(name: Name): FieldProps<Values[Name]>;
  setValues(values: Partial<Values>): void;
  /** Validates, and calls `onValid` only when every field is valid. */
  submitForm(onValid: (values: Values) => unknown): Promise<void>;
}

function createFormActions<Values extends FieldValues>({
  handleSubmit,
  setValue,
  trigger,
}: Pick<UseFormReturn<Values>, 'handleSubmit' | 'setValue' | 'trigger'>) {
  let isSubmitting = false;
  let isSubmitted = false;

  function setField(name: keyof Values, value: unknown) {
    setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
    // A rule may report at another field than the one that changed.
    if (isSubmitted) void trigger();
  }

  return {
    getChangeHandler: memoize((name: keyof Values) => (value: unknown) => setField(name, value)),
    setValues: (changes: Partial<Values>) =>
      Object.entries(changes).forEach(([name, value]) => setField(name, value)),
    submitForm: async (onValid: (values: Values) => unknown) => {
      // Validation is asynchronous, so a double tap would otherwise submit twice.
      if (isSubmitting) return;
      isSubmitting = true;
      await handleSubmit((validValues) => onValid(validValues))().finally(() => {
        isSubmitting = false;
        isSubmitted = true;
      });
    },
  };
}

/** A form over the same schema that its use case validates with. */
export function useValidatedForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<Partial<Values>>,
): ValidatedForm<Values> {
  // react-hook-form mutates its state objects, which compiled memoization would miss.
  'use no memo';
  const t = useTranslate();
  const { control, formState, ...methods } = useForm<Values>({
    resolver: zodResolver(schema, { error: (issue) => describeIssue(t, issue) }),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { errors, isDirty } = formState;
  const values = useWatch({ control }) as Values;
  const errorsJson = JSON.stringify(mapValues(errors, (error) => error?.message));
  const [actions] = useState(() => createFormActions<Values>(methods));

  // The form keeps its identity until a value or an error changes, so fields skip other renders.
  return useMemo(() => {
    const { getChangeHandler, setValues, submitForm } = actions;
    const messages = JSON.parse(errorsJson) as Partial<Record<keyof Values, string>>;
    return {
      values,
      isDirty,
      setValues,
      submitForm,
      bindField: (name) => ({
        value: values[name],
        onChange: getChangeHandler(name),
        error: messages[name],
      }),
    };
  }, [actions, values, isDirty, errorsJson]);
}
