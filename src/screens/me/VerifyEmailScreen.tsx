import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { showToast } from '../../components/ToastHost';
import { useFailureToast } from '../../hooks/useFailureToast';
import {
  loadAccount,
  requestEmailVerification,
  selectAccount,
  selectIsOnline,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { VerificationBenefits } from './VerificationBenefits';
import { VerificationCodeForm } from './VerificationCodeForm';

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const account = useAppSelector(selectAccount);
  const isOnline = useAppSelector(selectIsOnline);
  const [hasSentCode, setHasSentCode] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const header = <ScreenHeader onBack={navigation.goBack} />;

  async function sendCode() {
    setIsSending(true);
    try {
      await dispatch(requestEmailVerification()).unwrap();
      if (hasSentCode) {
        showToast('success', t('form.mailCode.resent'));
      }
      setHasSentCode(true);
    } catch (error) {
      showFailure(error);
    }
    setIsSending(false);
  }

  if (account === null) {
    return (
      <Screen>
        {header}
        <LoadFailure isOffline={!isOnline} onRetry={() => dispatch(loadAccount())} />
      </Screen>
    );
  }
  const { email, isEmailVerified } = account;
  if (hasSentCode && !isEmailVerified) {
    return (
      <VerificationCodeForm
        email={email}
        isResending={isSending}
        onResend={sendCode}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <FormScreen
      header={header}
      footer={
        isEmailVerified ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <Button label={t('form.mailCode.send')} isLoading={isSending} onPress={sendCode} />
        )
      }
    >
      <ScreenIntro
        title={t(isEmailVerified ? 'me.verifyEmail.verifiedTitle' : 'me.verifyEmail.title')}
        message={t(isEmailVerified ? 'me.verifyEmail.verifiedMessage' : 'me.verifyEmail.message', {
          email,
        })}
      />
      <VerificationBenefits isEmailVerified={isEmailVerified} />
    </FormScreen>
  );
}
