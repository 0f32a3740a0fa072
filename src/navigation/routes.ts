import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Discover: undefined;
  Matches: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignUp: undefined;
  LogIn: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  NewPassword: { email: string };

  SessionLoad: undefined;
  RoleChoice: undefined;
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProfileDetail: { profileId: string; source: 'discover' | 'likes' | 'chat' | 'preview' };
  Likes: undefined;
  Chat: { matchId: string };
  EditProfile: undefined;

  ChangePassword: undefined;
  VerifyEmail: undefined;
  Credits: undefined;
  DeleteAccount: undefined;

  Legal: { document: 'terms' | 'privacy' };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
