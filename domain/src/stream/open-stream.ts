import {
  StreamRequester,
  type AudioStream,
  type HlsStream,
  type RequestOptions,
} from './stream-requester';
import type { Transport } from './transport';

export type OpenedStream = AudioStream | HlsStream;

/**
 * Connects to a station through any redirects and playlists, trying a playlist's entries in order.
 * Rejects with a StreamError. The caller's signal is the only deadline.
 */
export function openStream(
  transport: Transport,
  url: string,
  options: RequestOptions,
): Promise<OpenedStream> {
  return follow(new StreamRequester(transport, options), url);
}

async function follow(requester: StreamRequester, url: string): Promise<OpenedStream> {
  const answer = await requester.request(url);
  if (answer.kind !== 'playlist') return answer;

  let firstFailure: unknown;
  for (const entry of answer.entries) {
    try {
      return await follow(requester, entry);
    } catch (error) {
      firstFailure ??= error;
    }
  }
  throw firstFailure;
}
