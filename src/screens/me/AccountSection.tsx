import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { selectAccount, useAppSelector } from '../../store';
import { LinkRow } from './LinkRow';
import { Section } from './Section';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  return (
    <Section title={t('me.accountTitle')}>
      <LinkRow
        icon={account?.isEmailVerified ? BadgeCheck : Mail}
        label={t(account?.isEmailVerified ? 'me.verifyEmail.verified' : 'me.verifyEmail.action')}
        description={account?.email}
        onPress={() => navigation.navigate('VerifyEmail')}
      />
      <LinkRow
        icon={KeyRound}
        label={t('me.changePassword.action')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </Section>
  );
}
