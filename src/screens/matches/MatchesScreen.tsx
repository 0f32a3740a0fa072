import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchBox } from '../../components/SearchBox';
import { StateView } from '../../components/StateView';
import type { TabParamList } from '../../navigation/routes';
import {
  loadInboundLikes,
  loadMatches,
  selectMatchesStatus,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { SCREEN_MARGIN } from '../../theme';
import { MatchCelebration } from '../overlays/MatchCelebration';
import { OfflineBanner } from '../overlays/OfflineBanner';
import { LikesEntry } from './LikesEntry';
import { MatchesSkeleton } from './MatchesSkeleton';
import { MatchList } from './MatchList';
import { SearchResults } from './SearchResults';

export function MatchesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const status = useAppSelector(selectMatchesStatus);
  const [searchText, setSearchText] = useState('');
  const partnerName = searchText.trim();

  const loadContent = useCallback(() => {
    void dispatch(loadMatches({ isBlocking: true }));
    void dispatch(loadInboundLikes({ isBlocking: false }));
  }, [dispatch]);

  // Opening the tab loads it. Returning from a chat does not: the socket has kept it current.
  useEffect(() => {
    loadContent();
    return navigation.addListener('tabPress', loadContent);
  }, [navigation, loadContent]);

  function renderContent() {
    switch (status) {
      case 'loading':
        return <MatchesSkeleton hasHeader />;
      case 'ready':
        return partnerName === '' ? <MatchList /> : <SearchResults partnerName={partnerName} />;
      case 'empty':
        return (
          <>
            <LikesEntry />
            <StateView
              icon={MessagesSquare}
              title={t('matches.emptyTitle')}
              message={t('matches.emptyMessage')}
              action={{
                label: t('matches.emptyAction'),
                onPress: () => navigation.navigate('Discover'),
              }}
            />
          </>
        );
      default:
        return (
          <>
            <LikesEntry isHiddenWithoutLikes />
            <LoadFailure isOffline={status === 'offline'} onRetry={loadContent} />
          </>
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('matches.title')} />
      {status === 'ready' && (
        <View style={styles.controls}>
          <OfflineBanner />
          <SearchBox label={t('matches.search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      {renderContent()}
      <MatchCelebration />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
