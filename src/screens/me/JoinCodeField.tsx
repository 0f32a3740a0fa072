import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/ToastHost';
import { getFailureMessage } from '../../hooks/failureMessage';
import { type ApiFailure, joinCommunity, toApiFailure, useAppDispatch } from '../../store';
import { useCountdown } from './useCountdown';

export function JoinCodeField() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { remainingMinutes, startCountdown } = useCountdown();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isJoining, setIsJoining] = useState(false);
  const isBlocked = remainingMinutes > 0;

  function showFailure(failure: ApiFailure) {
    if (
      failure.kind === 'refused' &&
      failure.code === 'join_blocked' &&
      failure.retryAfterSeconds
    ) {
      startCountdown(failure.retryAfterSeconds);
    } else {
      setError(getFailureMessage(t, failure));
    }
  }

  async function submitCode() {
    if (isJoining || isBlocked) {
      return;
    }
    if (code.trim() === '') {
      setError(t('me.communities.codeRequired'));
      return;
    }
    setError(undefined);
    setIsJoining(true);
    try {
      const { name } = await dispatch(joinCommunity({ code })).unwrap();
      setCode('');
      Keyboard.dismiss();
      showToast('success', t('me.communities.joined', { name }));
    } catch (rejection) {
      showFailure(toApiFailure(rejection));
    } finally {
      setIsJoining(false);
    }
  }

  return (
    <TextField
      label={t('me.communities.joinLabel')}
      placeholder={t('me.communities.codePlaceholder')}
      value={code}
      error={isBlocked ? t('me.communities.blocked', { count: remainingMinutes }) : error}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      submitBehavior="submit"
      onChangeText={text => {
        setCode(text);
        setError(undefined);
      }}
      onSubmitEditing={submitCode}
      trailing={
        <Button
          label={t('me.communities.join')}
          variant="text"
          isDisabled={isBlocked}
          isLoading={isJoining}
          onPress={submitCode}
        />
      }
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 4 },
});
