import { createStore } from 'zustand';
import type { Backend } from './backend';
import { watchNetInfo, type Network, type NetworkState } from './network-state';

export function watchNetwork(_backend: Backend): Network {
  const store = createStore<NetworkState>(() => ({ online: true, kind: 'wifi' }));
  return { store, dispose: watchNetInfo(store.setState) };
}
