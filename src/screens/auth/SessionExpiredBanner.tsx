import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { selectHasSessionExpired, useAppSelector } from '../../store';

/** Explains a log-out that the member did not ask for. */
export function SessionExpiredBanner() {
  const { t } = useTranslation();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  return (
    hasSessionExpired && (
      <Banner icon={LockKeyhole} tone="inverse" message={t('auth.sessionExpired')} />
    )
  );
}
