import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PasswordChange } from '../../api/generated/schema';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormPasswordField } from '../../components/form/FormPasswordField';
import { FormScreen } from '../../components/FormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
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
  const { submit, isSubmitting, error } = useFormSubmit(form, async values => {
    await dispatch(changePassword(values)).unwrap();
    showToast('success', t('me.changePassword.done'));
    navigation.goBack();
  });
  return (
    <FormScreen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorText message={error} />
          <Button label={t('me.changePassword.submit')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ScreenIntro title={t('me.changePassword.title')} message={t('me.changePassword.message')} />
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
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
