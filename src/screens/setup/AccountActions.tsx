import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { WrapRow } from '../../components/WrapRow';
import { logOut, selectProfileDraft, useAppDispatch, useAppSelector } from '../../store';

/** Log-out and account deletion for a member who has no Me tab yet. */
export function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasDraft = useAppSelector(state => selectProfileDraft(state) !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  function endSession() {
    setIsConfirming(false);
    void dispatch(logOut());
  }

  return (
    <WrapRow style={styles.row}>
      <Button
        label={t('common.logOut')}
        variant="text"
        onPress={hasDraft ? () => setIsConfirming(true) : endSession}
      />
      <Button
        label={t('me.deleteAccount.action')}
        variant="text"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={LogOut}
        title={t('setup.account.logOutTitle')}
        message={t('setup.account.logOutMessage')}
        confirmLabel={t('common.logOut')}
        onConfirm={endSession}
        onCancel={() => setIsConfirming(false)}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
