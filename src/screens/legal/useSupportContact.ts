import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../services/ServicesContext';

export function useSupportContact() {
  const { t } = useTranslation();
  const { operator, appVersion } = useServices().config;
  const { supportEmail } = operator;

  function contactSupport() {
    const subject = encodeURIComponent(`Roundmate ${appVersion}`);
    Linking.openURL(`mailto:${supportEmail}?subject=${subject}`).catch(() =>
      showToast('error', t('legal.noMailApp', { supportEmail })),
    );
  }

  return { supportEmail, contactSupport };
}
