import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StateView } from './StateView';

type Props = {
  isOffline: boolean;
  onRetry: () => void;
};

export function LoadFailure({ isOffline, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <StateView
      icon={isOffline ? WifiOff : CloudAlert}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailedTitle')}
      message={t(isOffline ? 'common.offlineMessage' : 'common.loadFailedMessage')}
      action={{ label: t('common.tryAgain'), icon: RotateCw, onPress: onRetry }}
    />
  );
}
