import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { logFailure } from '../event-log';
import type { Network } from './network-state';

/** Stale answers are asked for again when the app comes into view or the network returns. */
export function createQueryClient(network: Network): QueryClient {
  focusManager.setEventListener((setFocused) => {
    const appState = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => appState.remove();
  });
  onlineManager.setEventListener((setOnline) => {
    setOnline(network.store.getState().online);
    return network.store.subscribe(({ online }) => setOnline(online));
  });
  return new QueryClient({
    // Only a key's first part is logged, since the rest may be what the listener typed.
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => logFailure(`Loading ${String(queryKey[0])}`, error),
    }),
    // The system's network flag never blocks a request, and a failure shows at once.
    defaultOptions: { queries: { networkMode: 'always', refetchOnReconnect: true, retry: false } },
  });
}

/** A `staleTime`. React Query alone would trust an answer from before the clock was put back. */
export function freshSpan(answeredAt: number, maxAgeMs: number): number {
  return answeredAt <= Date.now() ? maxAgeMs : -Infinity;
}
