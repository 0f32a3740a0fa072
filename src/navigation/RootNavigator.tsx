import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Credentials } from '../api/generated/schema';
import { LogInScreen } from '../screens/auth/LogInScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { LikesScreen } from '../screens/likes/LikesScreen';
import { ChangePasswordScreen } from '../screens/me/ChangePasswordScreen';
import { CreditsScreen } from '../screens/me/CreditsScreen';
import { DeleteAccountScreen } from '../screens/me/DeleteAccountScreen';
import { VerifyEmailScreen } from '../screens/me/VerifyEmailScreen';
import { MatchNotice } from '../screens/overlays/MatchNotice';
import { ProfileDetailScreen } from '../screens/profile-detail/ProfileDetailScreen';
import { SessionLoadScreen } from '../screens/session/SessionLoadScreen';
import { EditProfileScreen } from '../screens/setup/EditProfileScreen';
import { ProfileSetupScreen } from '../screens/setup/ProfileSetupScreen';
import { RoleChoiceScreen } from '../screens/setup/RoleChoiceScreen';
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
            <Stack.Screen name="Welcome">
              {() => <WelcomeScreen renderFooter={renderWelcomeFooter} />}
            </Stack.Screen>
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="LogIn" component={LogInScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
            <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
          </Stack.Group>
        )}

        {phase === 'setup' && (
          <Stack.Group>
            <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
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
            <Stack.Screen
              name="Chat"
              component={ChatScreen}
              getId={({ params }) => params.matchId}
            />
            <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          </Stack.Group>
        )}

        {/* The key closes these screens when the phase changes. */}
        <Stack.Group navigationKey={phase}>
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {phase === 'ready' && (
        <MatchNotice onOpenChat={matchId => navigationRef.navigate('Chat', { matchId })} />
      )}
    </NavigationContainer>
  );
}
