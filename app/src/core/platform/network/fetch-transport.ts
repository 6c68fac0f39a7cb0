import type { Transport } from '@greek-radio/domain/stream/transport';

/** Streams through the global `fetch`, which on a phone is Expo's and needs no timers. */
export const fetchTransport: Transport = async (url, { headers, signal }) => {
  // A phone would otherwise keep a station's cookies, and Chromium queue a request behind its twin.
  const response = await fetch(url, { headers, signal, credentials: 'omit', cache: 'no-store' });
  // Expo's `headers` throws on a line with no colon, which some stations send.
  const lines = (response as { _rawHeaders?: [string, string][] })._rawHeaders ?? [
    ...response.headers,
  ];
  return {
    status: response.status,
    url: response.url || url,
    header: (name) => lines.find(([key]) => key.trim().toLowerCase() === name)?.[1] ?? null,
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
