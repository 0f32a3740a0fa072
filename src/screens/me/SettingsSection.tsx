import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useServices } from '../../services/ServicesContext';
import {
  registerPush,
  selectAreNotificationsEnabled,
  selectIsInForeground,
  selectIsPaused,
  selectLanguage,
  selectPushPermission,
  setNotificationsEnabled,
  setPaused,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { LanguageSheet } from './LanguageSheet';
import { LinkRow } from './LinkRow';
import { SavedSwitchRow } from './SavedSwitchRow';
import { Section } from './Section';

export function SettingsSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const isPaused = useAppSelector(selectIsPaused);
  const language = useAppSelector(selectLanguage);
  const isInForeground = useAppSelector(selectIsInForeground);
  const areNotificationsEnabled = useAppSelector(selectAreNotificationsEnabled);
  const isPushDenied = useAppSelector(selectPushPermission) === 'denied' && areNotificationsEnabled;
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);
  const hasOpenedSettings = useRef(false);

  // Only a return from the settings checks again: Android would otherwise repeat its prompt.
  useEffect(() => {
    if (isInForeground && hasOpenedSettings.current) {
      hasOpenedSettings.current = false;
      void dispatch(registerPush());
    }
  }, [dispatch, isInForeground]);

  function openSettings() {
    hasOpenedSettings.current = true;
    void system.openSettings();
  }

  return (
    <Section title={t('me.settings.title')}>
      <SavedSwitchRow
        icon={EyeOff}
        label={t('me.settings.pause')}
        description={t('me.settings.pauseDescription')}
        isOn={isPaused}
        onSave={isOn => dispatch(setPaused(isOn)).unwrap()}
      />
      <SavedSwitchRow
        icon={Bell}
        label={t('me.settings.notifications')}
        description={t('me.settings.notificationsDescription')}
        isOn={areNotificationsEnabled}
        onSave={isOn => dispatch(setNotificationsEnabled(isOn)).unwrap()}
      />
      {isPushDenied && (
        <View style={styles.banner}>
          <Banner
            icon={BellOff}
            message={t('me.settings.notificationsDenied')}
            action={{ label: t('common.openSettings'), onPress: openSettings }}
          />
        </View>
      )}
      <LinkRow
        icon={Languages}
        label={t('me.language.title')}
        value={t(`me.language.${language}`)}
        onPress={() => setIsLanguageSheetVisible(true)}
      />
      <LanguageSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: 8 },
});
