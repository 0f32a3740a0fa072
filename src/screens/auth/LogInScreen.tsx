import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Credentials } from '../../api/generated/schema';
import { Button } from '../../components/Button';
import { FormPasswordField } from '../../components/form/FormPasswordField';
import { SingleStepForm } from '../../components/form/SingleStepForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/routes';
import { logIn, useAppDispatch } from '../../store';
import { EmailField } from './EmailField';
import { SessionExpiredBanner } from './SessionExpiredBanner';

export function LogInScreen({ navigation, route }: RootScreenProps<'LogIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<Credentials>({
    mode: 'onTouched',
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submission = useFormSubmit(form, values => dispatch(logIn(values)).unwrap(), {
    invalid_credentials: 'password',
  });
  return (
    <SingleStepForm
      title={t('auth.logInScreen.title')}
      message={t('auth.logInScreen.message')}
      submitLabel={t('auth.logIn')}
      submission={submission}
      onBack={navigation.goBack}
    >
      <SessionExpiredBanner />
      <EmailField control={form.control} name="email" onNext={() => form.setFocus('password')} />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <View>
        <Button
          label={t('auth.logInScreen.forgotPassword')}
          variant="text"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
        <Button
          label={t('auth.logInScreen.hasNoAccount')}
          variant="text"
          onPress={() => navigation.replace('SignUp')}
        />
      </View>
    </SingleStepForm>
  );
}
