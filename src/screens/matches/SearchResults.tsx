import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '../../components/LoadFailure';
import { StateView } from '../../components/StateView';
import {
  searchMatches,
  searchMoreMatches,
  selectFoundMatches,
  selectIsServerSearchNeeded,
  selectSearchStatus,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { MatchesSkeleton } from './MatchesSkeleton';
import { MatchRows } from './MatchRows';

type Props = {
  partnerName: string;
};

const SEARCH_DEBOUNCE_MS = 250;

/** Shows the cached matches with that name at once, and adds those that only the server has. */
export function SearchResults({ partnerName }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const matches = useAppSelector(state => selectFoundMatches(state, partnerName));
  const status = useAppSelector(state => selectSearchStatus(state, partnerName));
  const isServerSearchNeeded = useAppSelector(selectIsServerSearchNeeded);

  useEffect(() => {
    if (isServerSearchNeeded) {
      const timer = setTimeout(() => dispatch(searchMatches({ partnerName })), SEARCH_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, partnerName, isServerSearchNeeded]);

  switch (status) {
    case 'ready':
      return (
        <MatchRows
          matches={matches}
          onEndReached={() => dispatch(searchMoreMatches(partnerName))}
        />
      );
    case 'loading':
      return <MatchesSkeleton />;
    case 'empty':
      return (
        <StateView
          icon={SearchX}
          title={t('matches.noResultsTitle')}
          message={t('matches.noResultsMessage')}
        />
      );
    default:
      return (
        <LoadFailure
          isOffline={status === 'offline'}
          onRetry={() => dispatch(searchMatches({ partnerName }))}
        />
      );
  }
}
