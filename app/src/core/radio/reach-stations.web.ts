import { addressKind } from '@greek-radio/domain/stream/address-kind';
import type { Backend } from '@/core/platform/network/backend';
import { addressesOf, type StationAccess } from './station-access';

export function reachStations(backend: Backend): StationAccess {
  let connections = 0;
  return {
    addresses: (station) =>
      addressesOf(
        station,
        (_url, index) => `${backend.url}/bridge/${encodeURIComponent(station.id)}/${index}/raw`,
      ),
    playerSource: ({ address: { url, listedUrl } }) => ({
      uri:
        addressKind(listedUrl) === 'hls'
          ? listedUrl
          : // Chromium replays what it has buffered from an address that it has seen before.
            url.replace(/raw$/, `audio?n=${++connections}`),
    }),
    playerReadsMore: () => false,
  };
}
