import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@Locales/describeIssue';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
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

/** A form over the same schema that its use case validates with. */
export function useValidatedForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<Partial<Values>>,
): ValidatedForm<Values> {
  // react-hook-form mutates its state objects, which compiled memoization would miss.
  'use no memo';
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setValue, trigger } = useForm<Values>({
    resolver: zodResolver(schema, { error: (issue) => describeIssue(t, issue) }),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = useWatch({ control }) as Values;

  const isSubmitting = useRef(false);

  function setField(name: keyof Values, value: unknown) {
    setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
    // A rule may report at another field than the one that changed.
    if (isSubmitted) void trigger();
  }

  return {
    values,
    isDirty,
    bindField: (name) => ({
      value: values[name],
      onChange: (value) => setField(name, value),
      error: errors[name]?.message as string | undefined,
    }),
    setValues: (changes) =>
      Object.entries(changes).forEach(([name, value]) => setField(name, value)),
    submitForm: async (onValid) => {
      // Validation is asynchronous, so a double tap would otherwise submit twice.
      if (isSubmitting.current) return;
      isSubmitting.current = true;
      await handleSubmit((validValues) => onValid(validValues))().finally(() => {
        isSubmitting.current = false;
      });
    },
  };
}
