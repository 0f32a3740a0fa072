import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import {
  loadCommunities,
  selectCommunities,
  selectCommunitiesStatus,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { radii } from '../../theme';
import { CommunityRow } from './CommunityRow';
import { JoinCodeField } from './JoinCodeField';
import { Section } from './Section';

export function CommunitiesSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const communities = useAppSelector(selectCommunities);
  const status = useAppSelector(selectCommunitiesStatus);
  return (
    <Section title={t('me.communities.title')}>
      <View style={styles.content}>
        {status === 'loading' && (
          <Skeleton>
            <SkeletonBlock width={140} height={28} radius={radii.round} />
          </Skeleton>
        )}
        {status === 'empty' && (
          <AppText variant="detail" color="textMuted">
            {t('me.communities.empty')}
          </AppText>
        )}
        {status === 'offline' && <Banner icon={WifiOff} message={t('common.offlineMessage')} />}
        {status === 'failed' && (
          <Banner
            icon={CloudAlert}
            message={t('me.communities.loadFailed')}
            action={{
              label: t('common.tryAgain'),
              onPress: () => dispatch(loadCommunities({ isBlocking: true })),
            }}
          />
        )}
        {status === 'ready' && (
          <View>
            {communities.map(community => (
              <CommunityRow key={community.id} community={community} />
            ))}
          </View>
        )}
        <JoinCodeField />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
});
