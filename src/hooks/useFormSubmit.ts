import { useState } from 'react';
import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../api/generated/schema';
import { toApiFailure } from '../store';
import { getFailureMessage } from './failureMessage';

/**
 * Validates and submits `form`. The server's field errors, and the error codes in `fieldsByCode`,
 * are shown at their fields. Any other failure becomes `error`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
  fieldsByCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
) {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const { isSubmitting } = form.formState;

  function showFailure(thrown: unknown) {
    const failure = toApiFailure(thrown);
    const message = getFailureMessage(t, failure);
    const refusal = failure.kind === 'refused' ? failure : undefined;
    const codeField = refusal && fieldsByCode[refusal.code];
    const fieldErrors = Object.entries(refusal?.fields ?? {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    if (codeField) {
      form.setError(codeField, { message }, { shouldFocus: true });
    } else if (fieldErrors.length > 0) {
      fieldErrors.forEach(([path, code], index) =>
        form.setError(
          path as FieldPath<Values>,
          { message: t(`validation.field.${code}`) },
          { shouldFocus: index === 0 },
        ),
      );
    } else {
      setError(message);
    }
  }

  function submit() {
    if (!isSubmitting) {
      setError(undefined);
      void form.handleSubmit(values => onSubmit(values).catch(showFailure))();
    }
  }

  return { submit, isSubmitting, error };
}
