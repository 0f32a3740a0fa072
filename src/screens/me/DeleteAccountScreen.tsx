import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormScreen } from '../../components/FormScreen';
import { IconNote } from '../../components/IconNote';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { showToast } from '../../components/ToastHost';
import { useFailureToast } from '../../hooks/useFailureToast';
import {
  deleteAccount,
  selectOwnProfile,
  setPaused,
  useAppDispatch,
  useAppSelector,
} from '../../store';

const CONSEQUENCES = [
  { name: 'profile', icon: UserX },
  { name: 'data', icon: ImageOff },
  { name: 'chats', icon: MessageCircleOff },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const canPause = useAppSelector(selectOwnProfile)?.status === 'live';
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion() {
    setIsDialogVisible(false);
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount()).unwrap();
      showToast('success', t('me.deleteAccount.done'));
    } catch (error) {
      showFailure(error);
    }
    setIsDeleting(false);
  }

  async function pauseProfile() {
    try {
      await dispatch(setPaused(true)).unwrap();
      showToast('success', t('me.deleteAccount.paused'));
      navigation.goBack();
    } catch (error) {
      showFailure(error);
    }
  }

  return (
    <FormScreen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('me.deleteAccount.submit')}
          icon={Trash2}
          isLoading={isDeleting}
          onPress={() => setIsDialogVisible(true)}
        />
      }
    >
      <ScreenIntro title={t('me.deleteAccount.title')} message={t('me.deleteAccount.message')} />
      {CONSEQUENCES.map(({ name, icon }) => (
        <IconNote
          key={name}
          icon={icon}
          title={t(`me.deleteAccount.${name}Title`)}
          text={t(`me.deleteAccount.${name}Text`)}
        />
      ))}
      {canPause && (
        <Banner
          icon={EyeOff}
          message={t('me.deleteAccount.pauseMessage')}
          action={{ label: t('me.deleteAccount.pause'), onPress: pauseProfile }}
        />
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon={Trash2}
        title={t('me.deleteAccount.confirmTitle')}
        message={t('me.deleteAccount.confirmMessage')}
        confirmLabel={t('me.deleteAccount.confirm')}
        cancelLabel={t('me.deleteAccount.keep')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogVisible(false)}
      />
    </FormScreen>
  );
}
