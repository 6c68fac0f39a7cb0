import { createStore } from 'zustand';
import type { Backend } from './backend';
import { watchNetInfo, type Network, type NetworkState } from './network-state';

export function watchNetwork(_backend: Backend): Network {
  const store = createStore<NetworkState>(() => ({ online: true, kind: 'wifi' }));
  // Not `isConnected`, which is also false at the start and on a network that NetInfo can't name.
  const dispose = watchNetInfo(({ type, details }) => {
    // The kind is kept while there is no network.
    if (type === 'none') return store.setState({ online: false });
    const isMetered = type === 'cellular' || (type !== 'wifi' && details?.isConnectionExpensive);
    store.setState({ online: true, kind: isMetered ? 'cellular' : 'wifi' });
  });
  return { store, dispose };
}
