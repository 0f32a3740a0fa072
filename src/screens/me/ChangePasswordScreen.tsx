import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PasswordChange } from '../../api/generated/schema';
import { FormPasswordField } from '../../components/form/FormPasswordField';
import { SingleStepForm } from '../../components/form/SingleStepForm';
import { showToast } from '../../components/ToastHost';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { changePassword, useAppDispatch } from '../../store';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useForm<PasswordChange>({
    mode: 'onTouched',
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useFormSubmit(form, async values => {
    await dispatch(changePassword(values)).unwrap();
    showToast('success', t('me.changePassword.done'));
    navigation.goBack();
  });
  return (
    <SingleStepForm
      title={t('me.changePassword.title')}
      message={t('me.changePassword.message')}
      submitLabel={t('me.changePassword.submit')}
      submission={submission}
      onBack={navigation.goBack}
    >
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label={t('me.changePassword.current')}
        onNext={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={t('me.changePassword.new')}
        isNew
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </SingleStepForm>
  );
}
