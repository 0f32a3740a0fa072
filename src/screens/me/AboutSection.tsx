import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useSupportContact } from '../legal/useSupportContact';
import { LinkRow } from './LinkRow';
import { Section } from './Section';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { supportEmail, contactSupport } = useSupportContact();
  return (
    <Section title={t('me.aboutTitle')}>
      <LinkRow
        icon={LifeBuoy}
        label={t('legal.contactSupport')}
        description={supportEmail}
        onPress={contactSupport}
      />
      <LinkRow
        icon={ShieldCheck}
        label={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <LinkRow
        icon={FileText}
        label={t('legal.terms.title')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <LinkRow
        icon={HeartHandshake}
        label={t('me.credits.title')}
        onPress={() => navigation.navigate('Credits')}
      />
    </Section>
  );
}
