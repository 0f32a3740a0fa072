import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Credentials } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormPasswordField } from '../../components/form/FormPasswordField';
import { SingleStepForm } from '../../components/form/SingleStepForm';
import { Touchable } from '../../components/Touchable';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/routes';
import { signUp, useAppDispatch } from '../../store';
import { sizes } from '../../theme';
import { EmailField } from './EmailField';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<Credentials>({
    mode: 'onTouched',
    defaultValues: { email: '', password: '' },
  });
  const submission = useFormSubmit(form, values => dispatch(signUp(values)).unwrap(), {
    email_taken: 'email',
  });
  return (
    <SingleStepForm
      title={t('auth.signUpScreen.title')}
      message={t('auth.signUpScreen.message')}
      submitLabel={t('auth.signUpScreen.submit')}
      submission={submission}
      onBack={navigation.goBack}
    >
      <EmailField
        control={form.control}
        name="email"
        hint={t('auth.signUpScreen.emailHint')}
        onNext={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isNew
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <View>
        <AppText variant="caption" color="textMuted">
          {t('auth.signUpScreen.consent')}
        </AppText>
        <View style={styles.links}>
          {LEGAL_DOCUMENTS.map(legalDocument => (
            <Touchable
              key={legalDocument}
              role="link"
              label={t(`auth.signUpScreen.${legalDocument}`)}
              onPress={() => navigation.navigate('Legal', { document: legalDocument })}
              style={styles.link}
            >
              <AppText variant="label" color="primaryText">
                {t(`auth.signUpScreen.${legalDocument}`)}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
      <Button
        label={t('auth.signUpScreen.hasAccount')}
        variant="text"
        onPress={() => navigation.replace('LogIn', { email: form.getValues('email') })}
      />
    </SingleStepForm>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
