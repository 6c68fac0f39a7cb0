import { AddressWalk } from './address-walk';
import { HEAD_START_MS } from './limits';
import type { OpenedStream, RequestOptions } from './stream-requester';
import type { Transport } from './transport';

/**
 * Connects to one address through any redirects and playlists. A playlist's next entry starts when
 * one fails or is slow. Rejects with a StreamError. The caller's signal is the only deadline.
 */
export function openStream(
  transport: Transport,
  url: string,
  options: RequestOptions,
): Promise<OpenedStream> {
  const walk = new AddressWalk([{ url }]);
  const pending = new Set<AbortController>();
  let headStart: ReturnType<typeof setTimeout> | undefined;
  let firstFailure: unknown;

  return new Promise((resolve, reject) => {
    const tryNext = async (): Promise<void> => {
      clearTimeout(headStart);
      const lead = walk.next();
      if (!lead && pending.size === 0) return reject(firstFailure);
      headStart = setTimeout(tryNext, HEAD_START_MS);
      if (!lead) return;

      const attempt = new AbortController();
      pending.add(attempt);
      try {
        const signal = AbortSignal.any([options.signal, attempt.signal]);
        resolve(await lead.open(transport, { ...options, signal }));
        clearTimeout(headStart);
        for (const other of pending) if (other !== attempt) other.abort();
        pending.clear();
      } catch (error) {
        attempt.abort();
        firstFailure ??= error;
        if (pending.delete(attempt)) void tryNext();
      }
    };
    void tryNext();
  });
}
