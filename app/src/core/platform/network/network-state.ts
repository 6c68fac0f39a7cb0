import type { NetworkKind } from '@greek-radio/domain/models/usage-record';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { StoreApi } from 'zustand';

export interface NetworkState {
  online: boolean;
  kind: NetworkKind;
}

export interface Network {
  store: StoreApi<NetworkState>;
  dispose(): void;
}

/** Reports the system's view of the network. */
export function watchNetInfo(report: (state: NetInfoState) => void): () => void {
  // Left on, NetInfo would ping a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });
  return NetInfo.addEventListener(report);
}
