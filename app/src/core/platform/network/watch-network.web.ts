import { createStore } from 'zustand';
import type { Backend } from './backend';
import { watchNetInfo, type Network, type NetworkState } from './network-state';

const OFFLINE_POLL_MS = 250;

/**
 * In a browser, offline means that our own server doesn't answer: `navigator.onLine` is false on
 * a machine with only loopback, where the demo works.
 */
export function watchNetwork(backend: Backend): Network {
  const store = createStore<NetworkState>(() => ({ online: true, kind: 'wifi' }));
  const disposed = new AbortController();
  let poll: ReturnType<typeof setTimeout> | undefined;

  const check = async (): Promise<void> => {
    const online = await backend.answers(disposed.signal);
    if (disposed.signal.aborted) return;
    store.setState({ online });
    clearTimeout(poll);
    if (!online) poll = setTimeout(check, OFFLINE_POLL_MS);
  };
  const readKind = (): void => {
    const { connection } = navigator as { connection?: { type?: string } };
    store.setState({ kind: connection?.type === 'cellular' ? 'cellular' : 'wifi' });
  };

  // NetInfo only prompts a fresh look, since it drops the kind whenever `onLine` is false.
  const stopNetInfo = watchNetInfo(({ isConnected }) => {
    readKind();
    if (isConnected === false) void check();
  });
  const stopListening = backend.silent.subscribe(check);
  addEventListener('offline', check, disposed);
  addEventListener('online', check, disposed);

  return {
    store,
    dispose() {
      disposed.abort();
      clearTimeout(poll);
      stopNetInfo();
      stopListening();
    },
  };
}
