import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import {
  profileDraftChanged,
  type ProfileFormValues,
  type ProfileStep,
  selectProfileDraft,
  useAppDispatch,
  useAppStore,
} from '../../store';
import { ProfileFormLayout } from './form/ProfileFormLayout';
import { useProfileForm } from './form/useProfileForm';
import { PROFILE_STEPS } from './form/validation';
import { SetupProgress } from './SetupProgress';
import { StepIntro } from './StepIntro';

/** The store freezes what it receives, and react-hook-form mutates its values. */
function cloneValues(values: ProfileFormValues): ProfileFormValues {
  return JSON.parse(JSON.stringify(values));
}

/** Reads the draft once. From then on the form holds the values, and the store mirrors them. */
function useInitialDraft() {
  const store = useAppStore();
  const [draft] = useState(() => selectProfileDraft(store.getState()));
  if (draft === null) {
    throw new Error('ProfileSetup was opened before profileDraftStarted');
  }
  return draft;
}

export function ProfileSetupScreen({ navigation }: RootScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profileForm = useProfileForm(useInitialDraft(), 'reachedSteps');
  const { form, step } = profileForm;
  const stepIndex = PROFILE_STEPS.indexOf(step);
  const previousStep = PROFILE_STEPS[stepIndex - 1];
  const nextStep = PROFILE_STEPS[stepIndex + 1];

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(profileDraftChanged({ values: cloneValues(values) })),
      }),
    [dispatch, form],
  );

  useEffect(() => {
    dispatch(profileDraftChanged({ step }));
  }, [dispatch, step]);

  /** Clears the submitted state, which would validate the new step on every keystroke. */
  function openStep(targetStep: ProfileStep) {
    form.reset(undefined, { keepValues: true });
    profileForm.showStep(targetStep);
  }

  async function openNextStep(targetStep: ProfileStep) {
    if (await profileForm.validateForm()) {
      openStep(targetStep);
    }
  }

  // The back button, Android's back and the iOS back gesture all go back one step.
  usePreventRemove(previousStep !== undefined, () => previousStep && openStep(previousStep));

  return (
    <ProfileFormLayout
      profileForm={profileForm}
      header={
        <ScreenHeader onBack={navigation.goBack}>
          <SetupProgress step={stepIndex + 1} stepCount={PROFILE_STEPS.length} />
        </ScreenHeader>
      }
      intro={<StepIntro step={step} kind={form.getValues('kind')} />}
      submitLabel={t(nextStep ? 'setup.next' : 'setup.finish')}
      needsImages={!nextStep}
      onSubmit={() => (nextStep ? openNextStep(nextStep) : profileForm.saveForm('live'))}
    />
  );
}
