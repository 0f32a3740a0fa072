import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PasswordResetRequest } from '../../api/generated/schema';
import { SingleStepForm } from '../../components/form/SingleStepForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/routes';
import { requestPasswordReset, useAppDispatch } from '../../store';
import { EmailField } from './EmailField';

export function ResetPasswordScreen({ navigation, route }: RootScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<PasswordResetRequest>({
    mode: 'onTouched',
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submission = useFormSubmit(form, async ({ email }) => {
    await dispatch(requestPasswordReset({ email })).unwrap();
    navigation.navigate('NewPassword', { email: email.trim() });
  });
  return (
    <SingleStepForm
      title={t('auth.reset.requestTitle')}
      message={t('auth.reset.requestMessage')}
      submitLabel={t('form.mailCode.send')}
      submission={submission}
      onBack={navigation.goBack}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </SingleStepForm>
  );
}
