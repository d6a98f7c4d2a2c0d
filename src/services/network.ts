import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from './types';

export interface Network {
  /** Reports the current state, then each change. */
  addOnlineListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

// By default NetInfo polls a third-party host to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const systemNetwork: Network = {
  addOnlineListener: (listener) =>
    // An unknown state counts as online: the request itself then decides.
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
