import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Credentials } from '../api/generated/schema';
import { LikesScreen } from '../screens/likes/LikesScreen';
import { MatchNotice } from '../screens/overlays/MatchNotice';
import { ProfileDetailScreen } from '../screens/profile-detail/ProfileDetailScreen';
import { SessionLoadScreen } from '../screens/session/SessionLoadScreen';
import { useServices } from '../services/ServicesContext';
import { selectAppPhase, useAppSelector } from '../store';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

export type WelcomeFooterRenderer = (logIn: (credentials: Credentials) => void) => ReactNode;

type Props = {
  renderWelcomeFooter?: WelcomeFooterRenderer;
};

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ renderWelcomeFooter }: Props) {
  const { system } = useServices();
  const phase = useAppSelector(selectAppPhase);
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();

  // The splash screen stays until the stored session is known.
  if (phase === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={system.hideSplash}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {phase === 'signedOut' && (
          <Stack.Group>
            <Stack.Screen name="Welcome">{() => renderWelcomeFooter?.(() => {})}</Stack.Screen>
          </Stack.Group>
        )}

        {phase === 'setup' && (
          <Stack.Group>
            <Stack.Screen name="RoleChoice" component={SessionLoadScreen} />
          </Stack.Group>
        )}

        {(phase === 'loadingProfile' || phase === 'profileFailed') && (
          <Stack.Screen name="SessionLoad" component={SessionLoadScreen} />
        )}

        {phase === 'ready' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
            <Stack.Screen name="Likes" component={LikesScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {phase === 'ready' && (
        <MatchNotice onOpenChat={matchId => navigationRef.navigate('Chat', { matchId })} />
      )}
    </NavigationContainer>
  );
}
