import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { createMatchNotifier } from '../src/services/native/matchNotifier';
import type { PushDependencies, PushService } from '../src/services/types';
import type { PushNotification } from './stack/pushGateway';

const RECONNECT_DELAY_MS = 1000;

type Options = {
  /** WebSocket URL of the fake push gateway. */
  gatewayUrl: string;
  requestPermission(): Promise<'granted' | 'denied'>;
};

/** A PushService that receives its notifications from the fake gateway, in place of APNs or FCM. */
export function createFakePushService(
  dependencies: PushDependencies,
  { gatewayUrl, requestPermission }: Options,
): PushService {
  const notifier = createMatchNotifier();
  let pushToken = nanoid();
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connectToGateway() {
    const currentSocket = new WebSocket(`${gatewayUrl}/devices/${pushToken}`);
    socket = currentSocket;
    currentSocket.onmessage = event => {
      const { data } = JSON.parse(String(event.data)) as PushNotification;
      if (data.type === 'match') {
        notifier.notifyListeners({ matchId: data.matchId, partnerName: data.partnerName });
      }
    };
    // A close event follows every error.
    currentSocket.onerror = () => {};
    currentSocket.onclose = () => {
      if (socket === currentSocket) {
        reconnectTimer = setTimeout(connectToGateway, RECONNECT_DELAY_MS);
      }
    };
  }

  return {
    async register() {
      const permission = await requestPermission();
      if (permission === 'granted') {
        if (!socket) {
          connectToGateway();
        }
        const platform = Platform.OS === 'android' ? 'android' : 'ios';
        await dependencies.uploadDeviceToken({ pushToken, platform });
      }
      return permission;
    },
    onMatch: notifier.addListener,
    async unregister() {
      clearTimeout(reconnectTimer);
      socket?.close();
      socket = null;
      // The gateway may still hold notifications for the old token.
      pushToken = nanoid();
      await dependencies.deleteDeviceToken();
    },
  };
}
