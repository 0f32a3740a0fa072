import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../services/ServicesContext';
import { selectOwnProfile, useAppSelector } from '../../store';
import { SCREEN_MARGIN } from '../../theme';
import { OfflineBanner } from '../overlays/OfflineBanner';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { CommunitiesSection } from './CommunitiesSection';
import { OwnCard } from './OwnCard';
import { SettingsSection } from './SettingsSection';
import { useLogOut } from './useLogOut';

/** Keeps the result of a join, which appears below its field, above the keyboard. */
const KEYBOARD_OFFSET = 64;

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config } = useServices();
  const profile = useAppSelector(selectOwnProfile);
  const { requestLogOut, logOutDialog } = useLogOut();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Me')} />
      <OfflineBanner style={styles.banner} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {profile && <OwnCard profile={profile} />}
        <CommunitiesSection />
        <SettingsSection />
        <AccountSection />
        <AboutSection />
        <View>
          <ListRow icon={LogOut} label={t('common.logOut')} onPress={requestLogOut} />
          <ListRow
            icon={Trash2}
            label={t('me.deleteAccount.action')}
            isDestructive
            hasDivider={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
        <View style={styles.version}>
          <BrandMark size={28} />
          <AppText variant="caption" color="textMuted">
            {t('me.version', { version: config.appVersion })}
          </AppText>
        </View>
      </KeyboardAwareScrollView>
      {logOutDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  content: { gap: 24, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  version: { alignItems: 'center', gap: 4 },
});
