import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormMailCodeField } from '../../components/form/FormMailCodeField';
import { FormPasswordField } from '../../components/form/FormPasswordField';
import { SingleStepForm } from '../../components/form/SingleStepForm';
import { showToast } from '../../components/ToastHost';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/routes';
import { confirmPasswordReset, requestPasswordReset, useAppDispatch } from '../../store';

export function NewPasswordScreen({ navigation, route }: RootScreenProps<'NewPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const [isResending, setIsResending] = useState(false);
  const form = useForm({ mode: 'onTouched', defaultValues: { code: '', password: '' } });
  const submission = useFormSubmit(
    form,
    values => dispatch(confirmPasswordReset({ ...values, email })).unwrap(),
    { invalid_code: 'code' },
  );

  function resendCode() {
    setIsResending(true);
    dispatch(requestPasswordReset({ email }))
      .unwrap()
      .then(() => showToast('success', t('form.mailCode.resent')))
      .catch(showFailure)
      .finally(() => setIsResending(false));
  }

  return (
    <SingleStepForm
      title={t('auth.reset.confirmTitle')}
      message={t('auth.reset.confirmMessage', { email })}
      submitLabel={t('auth.reset.submit')}
      submission={submission}
      onBack={navigation.goBack}
    >
      <FormMailCodeField
        control={form.control}
        name="code"
        onNext={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.reset.newPassword')}
        isNew
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <Button
        label={t('form.mailCode.resend')}
        variant="text"
        isLoading={isResending}
        onPress={resendCode}
      />
    </SingleStepForm>
  );
}
