import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import type { Match } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { useFailureToast } from '../../hooks/useFailureToast';
import {
  loadInboundLikes,
  loadMatches,
  loadMoreMatches,
  selectListedMatches,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { SCREEN_MARGIN, useColors } from '../../theme';
import { LikesEntry } from './LikesEntry';
import { MatchRows } from './MatchRows';
import { NewMatchStrip } from './NewMatchStrip';

function isNewMatch(match: Match): boolean {
  return match.lastMessage === null && match.partner.status !== 'deleted';
}

/** The matches without messages as a strip of logos, and the conversations below it. */
export function MatchList() {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const matches = useAppSelector(selectListedMatches);
  const newMatches = useMemo(() => matches.filter(isNewMatch), [matches]);
  const conversations = useMemo(() => matches.filter(match => !isNewMatch(match)), [matches]);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshMatches() {
    setIsRefreshing(true);
    void dispatch(loadInboundLikes({ isBlocking: false }));
    await dispatch(loadMatches({ isBlocking: false, restartsPaging: true }))
      .unwrap()
      .catch(showFailure);
    setIsRefreshing(false);
  }

  const loadNextPage = () => dispatch(loadMoreMatches());

  return (
    <MatchRows
      matches={conversations}
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshMatches}
          tintColor={colors.primaryText}
          colors={[colors.primary]}
        />
      }
      ListHeaderComponent={
        <>
          <LikesEntry />
          {newMatches.length > 0 && (
            <>
              <AppText role="heading" variant="label" style={styles.heading}>
                {t('matches.newMatches')}
              </AppText>
              <NewMatchStrip matches={newMatches} onEndReached={loadNextPage} />
            </>
          )}
          <AppText role="heading" variant="label" style={styles.heading}>
            {t('matches.messages')}
          </AppText>
        </>
      }
      ListEmptyComponent={
        <AppText color="textMuted" style={styles.hint}>
          {t('matches.noConversations')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 4 },
  hint: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
