import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Wordmark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { LoadFailure } from '../../components/LoadFailure';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  loadOwnProfile,
  logOut,
  selectAppPhase,
  selectIsOnline,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { DeckSkeleton } from '../discover/DeckSkeleton';

/** Shown to a signed-in member until it is known whether the account has a profile. */
export function SessionLoadScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectAppPhase);
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Screen>
      <ScreenHeader>
        <Wordmark />
      </ScreenHeader>
      <View style={styles.content}>
        {phase === 'profileFailed' ? (
          <LoadFailure
            isOffline={!isOnline}
            onRetry={() => dispatch(loadOwnProfile({ isBlocking: true }))}
          />
        ) : (
          <DeckSkeleton />
        )}
      </View>
      <Footer>
        <Button label={t('common.logOut')} variant="text" onPress={() => dispatch(logOut())} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: 16 },
});
