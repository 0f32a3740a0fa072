import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { selectIsOnline, selectQueuedSwipeCount, useAppSelector } from '../../store';

type Props = {
  /** Replaces the default text, which counts the queued swipes. */
  message?: string;
  style?: StyleProp<ViewStyle>;
};

export function ConnectedOfflineBanner({ message, style }: Props) {
  const { t } = useTranslation();
  const swipeCount = useAppSelector(state =>
    selectIsOnline(state) ? null : selectQueuedSwipeCount(state),
  );
  if (swipeCount === null) {
    return null;
  }
  const defaultMessage =
    swipeCount === 0 ? t('network.offline') : t('network.offlineWithSwipes', { count: swipeCount });
  return (
    <View style={style}>
      <Banner icon={WifiOff} tone="inverse" message={message ?? defaultMessage} />
    </View>
  );
}
