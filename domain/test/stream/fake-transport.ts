import type { Transport } from '../../src/stream/transport';
import { bytes, cut } from './sample-bytes';

export interface FakeAnswer {
  status?: number;
  /** Where a transport that follows redirects ended up. */
  url?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  chunkSizes?: number[];
  /** After the body the connection breaks, or stays silent until aborted, instead of ending. */
  then?: 'breaks' | 'stalls';
}

export interface FakeRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Any address that is not listed refuses the connection. */
export function fakeTransport(answers: Record<string, FakeAnswer>): {
  transport: Transport;
  requests: FakeRequest[];
} {
  const requests: FakeRequest[] = [];
  const transport: Transport = async (url, { headers, signal }) => {
    requests.push({ url, headers, signal });
    const answer = answers[url];
    if (!answer) throw new Error('connection refused');
    return {
      status: answer.status ?? 200,
      url: answer.url ?? url,
      header: (name) => answer.headers?.[name] ?? null,
      body: bodyOf(answer, signal),
    };
  };
  return { transport, requests };
}

async function* bodyOf(answer: FakeAnswer, signal: AbortSignal): AsyncIterable<Uint8Array> {
  yield* cut(bytes(answer.body ?? ''), answer.chunkSizes ?? [1400]);
  if (answer.then === 'stalls' && !signal.aborted) {
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
  }
  if (answer.then) throw new Error('connection closed');
}
