import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService } from '../types';

export function createConnectivity(apiUrl: string): ConnectivityService {
  // By default iOS probes a Google host.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz` });

  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS reports no network change to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
