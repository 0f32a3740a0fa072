import { FlashList } from '@shopify/flash-list';
import Heart from 'lucide-react-native/icons/heart';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SwipeDecision } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { useFailureToast } from '../../hooks/useFailureToast';
import type { RootScreenProps } from '../../navigation/routes';
import {
  loadInboundLikes,
  loadMoreInboundLikes,
  selectInboundLikeCount,
  selectInboundLikes,
  selectInboundLikesStatus,
  swipeProfile,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { radii, SCREEN_MARGIN } from '../../theme';
import { MatchCelebration } from '../overlays/MatchCelebration';
import { OfflineBanner } from '../overlays/OfflineBanner';
import { LikeRow } from './LikeRow';

/** The next row moves under the finger, so the second press of a double tap is ignored. */
const MIN_SWIPE_INTERVAL_MS = 400;

export function LikesScreen({ navigation }: RootScreenProps<'Likes'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const insets = useSafeAreaInsets();
  const likes = useAppSelector(selectInboundLikes);
  const likeCount = useAppSelector(selectInboundLikeCount);
  const status = useAppSelector(selectInboundLikesStatus);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const lastSwipeTime = useRef(0);

  const loadLikes = useCallback(() => {
    void dispatch(loadInboundLikes({ isBlocking: true }));
  }, [dispatch]);
  useEffect(loadLikes, [loadLikes]);

  async function refreshLikes() {
    setIsRefreshing(true);
    await dispatch(loadInboundLikes({ isBlocking: false }))
      .unwrap()
      .catch(showFailure);
    setIsRefreshing(false);
  }

  const openProfile = useCallback(
    (profileId: string) => navigation.navigate('ProfileDetail', { profileId, source: 'likes' }),
    [navigation],
  );

  const handleSwipe = useCallback(
    (toId: string, decision: SwipeDecision) => {
      if (Date.now() - lastSwipeTime.current >= MIN_SWIPE_INTERVAL_MS) {
        lastSwipeTime.current = Date.now();
        dispatch(swipeProfile({ toId, decision }));
      }
    },
    [dispatch],
  );

  return (
    <Screen>
      <ScreenHeader title={t('likes.title')} onBack={navigation.goBack}>
        <CountBadge count={likeCount} />
      </ScreenHeader>
      <View style={styles.margins}>
        <OfflineBanner hasContent={status === 'ready'} />
      </View>
      {status === 'ready' && (
        <FlashList
          data={likes}
          keyExtractor={like => like.profile.id}
          renderItem={({ item }) => (
            <LikeRow suggestion={item} onOpen={openProfile} onSwipe={handleSwipe} />
          )}
          ListHeaderComponent={
            <AppText variant="detail" color="textMuted" style={styles.intro}>
              {t('likes.intro')}
            </AppText>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isRefreshing}
          onRefresh={refreshLikes}
          onEndReached={() => dispatch(loadMoreInboundLikes())}
          onEndReachedThreshold={2}
          contentContainerStyle={{ ...styles.margins, paddingBottom: insets.bottom }}
        />
      )}
      {status === 'loading' && (
        <Skeleton style={[styles.margins, styles.skeleton]}>
          <SkeletonBlock width="75%" height={14} />
          <SkeletonBlock height={300} radius={radii.card} />
          <SkeletonBlock height={300} radius={radii.card} />
        </Skeleton>
      )}
      {status === 'empty' && (
        <StateView
          icon={Heart}
          title={t('likes.emptyTitle')}
          message={t('likes.emptyMessage')}
          action={{
            label: t('likes.discover'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          }}
        />
      )}
      {(status === 'failed' || status === 'offline') && (
        <LoadFailure isOffline={status === 'offline'} onRetry={loadLikes} />
      )}
      <MatchCelebration />
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  intro: { paddingTop: 4, paddingBottom: 14 },
  skeleton: { flex: 1, gap: 16, overflow: 'hidden', paddingTop: 6 },
});
