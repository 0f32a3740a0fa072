import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Form } from '../../../components/form/Form';
import { BasicsStep } from '../steps/BasicsStep';
import { ImagesStep } from '../steps/ImagesStep';
import { InvestorStep } from '../steps/InvestorStep';
import { StartupStep } from '../steps/StartupStep';
import type { ProfileForm } from './useProfileForm';

type Props = {
  profileForm: ProfileForm;
  header: ReactNode;
  intro?: ReactNode;
  submitLabel: string;
  /** Whether `onSubmit` saves the profile, and so has to wait for the uploads. */
  needsImages: boolean;
  onSubmit: () => void;
};

export function ProfileFormLayout({
  profileForm: { form, uploads, step, isSaving, saveError },
  header,
  intro,
  submitLabel,
  needsImages,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const isWaiting = needsImages && uploads.isBusy;
  const DetailsStep = form.getValues('kind') === 'startup' ? StartupStep : InvestorStep;
  return (
    <Form
      scrollKey={step}
      header={header}
      footer={
        <>
          <ErrorText message={saveError} />
          <Button
            label={isWaiting ? t('setup.images.uploading') : submitLabel}
            isDisabled={isWaiting}
            isLoading={isSaving}
            onPress={onSubmit}
          />
        </>
      }
    >
      {intro}
      {step === 'basics' && <BasicsStep form={form} />}
      {step === 'details' && <DetailsStep form={form} />}
      {step === 'images' && <ImagesStep form={form} uploads={uploads} />}
    </Form>
  );
}
