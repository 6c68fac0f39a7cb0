import { addressKind } from '@greek-radio/domain/stream/address-kind';
import { linkAbort } from '@greek-radio/domain/stream/link-abort';
import { resolvePlaylist } from '@greek-radio/domain/stream/resolve-playlist';
import { USER_AGENT } from '@greek-radio/domain/stream/stream-requester';
import type { Backend } from '@/core/platform/network/backend';
import { fetchTransport } from '@/core/platform/network/fetch-transport';
import type { PlayerSource, StationAccess } from './station-access';

// Shoutcast answers a browser's agent with a web page.
const headers = { 'User-Agent': USER_AGENT };
// The phone's HTTP cache could answer for a playlist, even in a tunnel.
const checkHeaders = { ...headers, 'Icy-MetaData': '1', 'Cache-Control': 'no-store' };
const sourceAt = (uri: string): PlayerSource => ({ uri, headers });

export function createStationAccess(backend: Backend): StationAccess {
  return {
    playerSource: (_station, { url }, signal) =>
      addressKind(url) === 'playlist'
        ? resolvePlaylist(fetchTransport, url, { signal }).then(sourceAt)
        : sourceAt(url),

    rawUrl: (_station, { url }) => url,

    async anythingAnswers({ url }, outerSignal) {
      const { signal, abort } = linkAbort(outerSignal);
      const station = fetchTransport(url, { headers: checkHeaders, signal })
        .then(() => true)
        .catch(() => false);
      const ours = backend.answers(signal);
      // The first yes settles it; a no waits for the other.
      const answered = await Promise.race([
        station.then((yes) => yes || ours),
        ours.then((yes) => yes || station),
      ]);
      abort();
      return answered;
    },
  };
}
