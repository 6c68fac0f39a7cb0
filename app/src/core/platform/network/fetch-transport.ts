import type { Transport } from '@greek-radio/domain/stream/transport';

/** Streams through the global `fetch`, which on a phone is Expo's and needs no timers. */
export const fetchTransport: Transport = async (url, { headers, signal }) => {
  // A phone would otherwise keep a station's cookies, and send them back.
  const response = await fetch(url, { headers, signal, credentials: 'omit' });
  return {
    status: response.status,
    url: response.url || url,
    header: (name) => response.headers.get(name),
    body: chunksOf(response),
  };
};

// The stream is ended by aborting, never by `cancel()`, after which iOS keeps downloading.
async function* chunksOf(response: Response): AsyncGenerator<Uint8Array> {
  const reader = response.body?.getReader();
  while (reader) {
    const { done, value } = await reader.read();
    if (done) return;
    yield value;
  }
}
