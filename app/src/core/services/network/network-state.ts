import type { NetworkKind } from '@greek-radio/domain/models/usage-record';
import NetInfo from '@react-native-community/netinfo';
import type { StoreApi } from 'zustand';

export interface NetworkState {
  online: boolean;
  kind: NetworkKind;
}

export interface Network {
  store: StoreApi<NetworkState>;
  dispose(): void;
}

/** Reports the system's view of the network. The kind is kept while there is none. */
export function watchNetInfo(report: (state: Partial<NetworkState>) => void): () => void {
  // Left on, NetInfo would ping a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });
  return NetInfo.addEventListener(({ isConnected, type, details }) => {
    if (isConnected === false) return report({ online: false });
    const isMetered = type === 'cellular' || (type !== 'wifi' && details?.isConnectionExpensive);
    report({ online: true, kind: isMetered ? 'cellular' : 'wifi' });
  });
}
