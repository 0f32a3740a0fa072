import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '../../api/generated/limits';
import type { CodeInput } from '../../api/generated/schema';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/form/FormTextField';
import { FormScreen } from '../../components/FormScreen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { confirmEmailVerification, useAppDispatch } from '../../store';
import { validateMailCode } from '../../utils/validation/validators';

type Props = {
  header: ReactNode;
  email: string;
  isResending: boolean;
  onResend: () => void;
};

export function VerificationCodeForm({ header, email, isResending, onResend }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<CodeInput>({ defaultValues: { code: '' } });
  const { submit, isSubmitting, error } = useFormSubmit(
    form,
    values => dispatch(confirmEmailVerification(values)).unwrap(),
    { invalid_code: 'code' },
  );
  return (
    <FormScreen
      header={header}
      footer={
        <>
          <ErrorText message={error} />
          <Button label={t('me.verifyEmail.submit')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ScreenIntro
        title={t('me.verifyEmail.codeTitle')}
        message={t('me.verifyEmail.codeMessage', { email, length: limits.mailCodeLength })}
      />
      <FormTextField
        control={form.control}
        name="code"
        rules={{ validate: validateMailCode }}
        label={t('me.verifyEmail.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button
        label={t('me.verifyEmail.resend')}
        variant="text"
        isLoading={isResending}
        onPress={onResend}
      />
    </FormScreen>
  );
}
