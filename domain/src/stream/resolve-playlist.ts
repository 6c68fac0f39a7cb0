import { addressKind } from './address-kind';
import { linkAbort } from './link-abort';
import { StreamRequester, type RequestOptions } from './stream-requester';
import type { Transport } from './transport';

/**
 * The address to hand to a player, which can't read `.pls` or `.m3u` itself. Only playlists are
 * requested: any other address comes back untouched. Rejects with a StreamError.
 */
export async function resolvePlaylist(
  transport: Transport,
  url: string,
  options: Omit<RequestOptions, 'metadata'>,
): Promise<string> {
  const { signal, abort } = linkAbort(options.signal);
  const requester = new StreamRequester(transport, { ...options, signal, metadata: false });
  try {
    let address = url;
    while (addressKind(address) === 'playlist') {
      const answer = await requester.request(address);
      if (answer.kind !== 'playlist') return answer.url;
      [address] = answer.entries;
    }
    return address;
  } finally {
    abort();
  }
}
