import { useEffect } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { CheckedForm } from './useCheckedForm';

/**
 * For a form where one field can cure another's error, as a date does a time's.
 * After a refused save each edit checks every field, not just the one edited.
 */
export function useWholeFormCheck<Input extends FieldValues>({
  control,
  watch,
  trigger,
}: CheckedForm<Input>): void {
  const { isSubmitted } = useFormState({ control });
  useEffect(
    () => (isSubmitted ? watch(() => trigger()).unsubscribe : undefined),
    [isSubmitted, watch, trigger],
  );
}
