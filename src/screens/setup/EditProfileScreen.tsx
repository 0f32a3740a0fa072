import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnProfile } from '../../api/generated/schema';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/ToastHost';
import { useLanguage } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { selectOwnProfile, useAppSelector } from '../../store';
import { SCREEN_MARGIN } from '../../theme';
import { ProfileFormLayout } from './form/ProfileFormLayout';
import { useProfileForm } from './form/useProfileForm';
import { PROFILE_STEPS } from './form/validation';
import { toFormValues } from './form/values';

type Props = RootScreenProps<'EditProfile'>;

function ProfileEditor({ navigation, profile }: Props & { profile: OwnProfile }) {
  const { t } = useTranslation();
  const values = toFormValues(profile, useLanguage());
  const profileForm = useProfileForm({ step: 'basics', values }, 'allSteps');
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(profileForm.form.formState.isDirty && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );

  // Leaves after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveChanges() {
    if (await profileForm.saveForm(profile.status)) {
      showToast('success', t('setup.edit.saved'));
      setIsSaved(true);
    }
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <>
      <ProfileFormLayout
        profileForm={profileForm}
        header={
          <>
            <ScreenHeader title={t('setup.edit.title')} onBack={navigation.goBack} />
            <View style={styles.steps}>
              <SegmentedControl
                label={t('setup.edit.title')}
                options={PROFILE_STEPS}
                selectedValue={profileForm.step}
                getLabel={step => t(`setup.steps.${step}`)}
                onChange={profileForm.showStep}
              />
            </View>
          </>
        }
        submitLabel={t('common.save')}
        needsImages
        onSubmit={saveChanges}
      />
      <ConfirmDialog
        isVisible={blockedAction !== null}
        icon={Undo2}
        title={t('form.discardTitle')}
        message={t('setup.edit.discardMessage')}
        confirmLabel={t('form.discard')}
        cancelLabel={t('form.keepEditing')}
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    </>
  );
}

export function EditProfileScreen(props: Props) {
  const profile = useAppSelector(selectOwnProfile);
  return profile && <ProfileEditor profile={profile} {...props} />;
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
