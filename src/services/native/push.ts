import { Platform } from 'react-native';
import { requestNotifications, RESULTS } from 'react-native-permissions';
import type { PushDependencies, PushService } from '../types';
import { createMatchNotifier } from './matchNotifier';

/** Returns this device's APNs or FCM token, or null if it has none. */
export type PushTokenSource = () => Promise<string | null>;

export async function requestNotificationPermission(): Promise<'granted' | 'denied'> {
  const { status } = await requestNotifications(['alert', 'badge', 'sound']);
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED ? 'granted' : 'denied';
}

/** Raises `onMatch` from the socket's `match.new` frames, so it needs no push vendor. */
export function createPushService(
  dependencies: PushDependencies,
  getPushToken: PushTokenSource,
): PushService {
  const notifier = createMatchNotifier();
  dependencies.subscribeToNewMatches(match =>
    notifier.notifyListeners({ matchId: match.id, partnerName: match.partner.name }),
  );

  return {
    async register() {
      const permission = await requestNotificationPermission();
      const pushToken = permission === 'granted' ? await getPushToken() : null;
      if (pushToken !== null) {
        const platform = Platform.OS === 'ios' ? 'ios' : 'android';
        await dependencies.uploadDeviceToken({ pushToken, platform });
      }
      return permission;
    },
    onMatch: notifier.addListener,
    unregister: () => dependencies.deleteDeviceToken(),
  };
}
