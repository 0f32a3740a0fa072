import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../components/ToastHost';

/** Returns a function that opens an http(s) `url` in the browser, or shows a toast if it cannot. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return url => {
    // Android resolves only a lower-case scheme, and a keyboard capitalizes the first letter.
    Linking.openURL(url.replace(/^https?/i, scheme => scheme.toLowerCase())).catch(() =>
      showToast('error', t('common.linkFailed')),
    );
  };
}
