import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import type { ContentStatus } from '../../store';
import { radii, SCREEN_MARGIN } from '../../theme';

type Props = {
  status: ContentStatus;
  onBack: () => void;
  onRetry: () => void;
};

/** Stands in for a profile that is loading, failed to load or is no longer available. */
export function ProfilePlaceholder({ status, onBack, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader onBack={onBack} />
      {status === 'empty' && (
        <StateView
          icon={UserX}
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}
          action={{ label: t('common.back'), onPress: onBack }}
        />
      )}
      {(status === 'failed' || status === 'offline') && (
        <LoadFailure isOffline={status === 'offline'} onRetry={onRetry} />
      )}
      {status === 'loading' && (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height="26%" radius={radii.card} />
          <View style={styles.row}>
            <SkeletonBlock width={52} height={52} radius={radii.button} />
            <SkeletonBlock width="50%" height={20} />
          </View>
          <SkeletonBlock width="92%" height={14} />
          <SkeletonBlock width="60%" height={14} />
          <SkeletonBlock height="36%" radius={radii.box} />
        </Skeleton>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: 16, paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
