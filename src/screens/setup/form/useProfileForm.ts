import { useEffect, useState } from 'react';
import { type FieldErrors, type ResolverResult, set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileStatus } from '../../../api/generated/schema';
import { getFailureMessage } from '../../../hooks/failureMessage';
import {
  type ProfileDraft,
  type ProfileFormValues,
  type ProfileStep,
  saveProfile,
  toApiFailure,
  useAppDispatch,
} from '../../../store';
import { useImageUploads } from '../images/useImageUploads';
import { getRemainingImages, listRefusedFields } from './refusal';
import { checkFields, type FieldCheck } from './validation';
import { toSaveInput } from './values';

export type ProfileForm = ReturnType<typeof useProfileForm>;

function resolveValues(
  values: ProfileFormValues,
  invalidFields: FieldCheck[],
): ResolverResult<ProfileFormValues> {
  const errors: FieldErrors<ProfileFormValues> = {};
  invalidFields.forEach(({ path, message }) => set(errors, path, { type: 'validate', message }));
  return invalidFields.length > 0 ? { values: {}, errors } : { values, errors: {} };
}

/**
 * The state that setup and editing share. `scope` selects what is validated: the steps up to
 * the current one, or all of them.
 */
export function useProfileForm(initial: ProfileDraft, scope: 'reachedSteps' | 'allSteps') {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState(initial.step);
  const [fieldToFocus, setFieldToFocus] = useState<FieldCheck>();
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string>();

  function listInvalidFields(values: ProfileFormValues): FieldCheck[] {
    return checkFields(values, scope === 'allSteps' ? 'images' : step).filter(
      ({ message }) => message !== undefined,
    );
  }

  const form = useForm<ProfileFormValues>({
    mode: 'onTouched',
    defaultValues: initial.values,
    resolver: values => resolveValues(values, listInvalidFields(values)),
    shouldFocusError: false,
  });
  const uploads = useImageUploads(form);

  // A field on another step can take the focus only after that step has rendered.
  useEffect(() => {
    if (fieldToFocus) {
      form.setFocus(fieldToFocus.path);
    }
  }, [fieldToFocus, form]);

  function revealField(field: FieldCheck | undefined) {
    if (field) {
      setStep(field.step);
      setFieldToFocus(field);
    }
  }

  function showStep(nextStep: ProfileStep) {
    setSaveError(undefined);
    setStep(nextStep);
  }

  /** Reports whether the form is valid, and otherwise reveals the first invalid field. */
  async function validateForm(): Promise<boolean> {
    setSaveError(undefined);
    // Unlike `trigger`, a submit makes each later keystroke validate its field again.
    await form.handleSubmit(() => undefined)();
    const [firstInvalidField] = listInvalidFields(form.getValues());
    revealField(firstInvalidField);
    return firstInvalidField === undefined;
  }

  function showFailure(values: ProfileFormValues, error: unknown) {
    const failure = toApiFailure(error);
    const serverErrors = failure.kind === 'refused' ? failure.fields : {};
    const refusedFields = listRefusedFields(values, serverErrors);
    if (refusedFields.length > 0) {
      const { logo, photos } = getRemainingImages(values, serverErrors);
      form.setValue('logo', logo, { shouldDirty: true });
      form.setValue('photos', photos, { shouldDirty: true });
      refusedFields.forEach(({ path, message }) => form.setError(path, { message }));
      revealField(refusedFields[0]);
    } else {
      setSaveError(getFailureMessage(t, failure));
    }
  }

  /** Reports whether the profile was saved. */
  async function saveForm(status: ProfileStatus): Promise<boolean> {
    if (!(await validateForm())) {
      return false;
    }
    const values = form.getValues();
    setIsSaving(true);
    try {
      await dispatch(saveProfile(toSaveInput(values, status))).unwrap();
      return true;
    } catch (error) {
      showFailure(values, error);
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  return { form, uploads, step, isSaving, saveError, showStep, validateForm, saveForm };
}
