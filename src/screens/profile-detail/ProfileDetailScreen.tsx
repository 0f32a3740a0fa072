import { useCallback, useEffect, useState } from 'react';
import type { SwipeDecision } from '../../api/generated/schema';
import type { RootScreenProps } from '../../navigation/routes';
import {
  openProfile,
  selectOwnProfile,
  selectProfileStatus,
  selectSuggestion,
  swipeProfile,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { SafetySheet, type SafetyView } from '../safety/SafetySheet';
import { ProfilePlaceholder } from './ProfilePlaceholder';
import { ProfileView } from './ProfileView';

export function ProfileDetailScreen({ route, navigation }: RootScreenProps<'ProfileDetail'>) {
  const { profileId, source } = route.params;
  const dispatch = useAppDispatch();
  const ownProfile = useAppSelector(selectOwnProfile);
  const suggestion = useAppSelector(state => selectSuggestion(state, profileId));
  const status = useAppSelector(state => selectProfileStatus(state, profileId));
  const [safetyView, setSafetyView] = useState<SafetyView | null>(null);

  const loadProfile = useCallback(() => {
    if (source !== 'preview') {
      void dispatch(openProfile(profileId));
    }
  }, [dispatch, profileId, source]);
  useEffect(loadProfile, [loadProfile]);

  // A second press during the transition must not pop the screen below.
  function goBack() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleSwipe(decision: SwipeDecision) {
    dispatch(swipeProfile({ toId: profileId, decision }));
    goBack();
  }

  if (ownProfile && source === 'preview') {
    return <ProfileView ownProfile={ownProfile} onBack={goBack} />;
  }
  if (!ownProfile || !suggestion) {
    return <ProfilePlaceholder status={status} onBack={goBack} onRetry={loadProfile} />;
  }
  return (
    <>
      <ProfileView
        ownProfile={ownProfile}
        suggestion={suggestion}
        onBack={goBack}
        onReport={() => setSafetyView('menu')}
        onSwipe={source === 'chat' ? undefined : handleSwipe}
      />
      <SafetySheet
        view={safetyView}
        onChangeView={setSafetyView}
        target={suggestion.profile}
        onDone={source === 'chat' ? () => navigation.popToTop() : goBack}
      />
    </>
  );
}
