import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '../../api/generated/limits';
import type { CodeInput } from '../../api/generated/schema';
import { Button } from '../../components/Button';
import { FormMailCodeField } from '../../components/form/FormMailCodeField';
import { SingleStepForm } from '../../components/form/SingleStepForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { confirmEmailVerification, useAppDispatch } from '../../store';

type Props = {
  email: string;
  isResending: boolean;
  onResend: () => void;
  onBack: () => void;
};

export function VerificationCodeForm({ email, isResending, onResend, onBack }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<CodeInput>({ defaultValues: { code: '' } });
  const submission = useFormSubmit(
    form,
    values => dispatch(confirmEmailVerification(values)).unwrap(),
    { invalid_code: 'code' },
  );
  return (
    <SingleStepForm
      title={t('me.verifyEmail.codeTitle')}
      message={t('me.verifyEmail.codeMessage', { email, length: limits.mailCodeLength })}
      submitLabel={t('me.verifyEmail.submit')}
      submission={submission}
      onBack={onBack}
    >
      <FormMailCodeField
        control={form.control}
        name="code"
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <Button
        label={t('form.mailCode.resend')}
        variant="text"
        isLoading={isResending}
        onPress={onResend}
      />
    </SingleStepForm>
  );
}
