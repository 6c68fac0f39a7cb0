import type { Station } from '@greek-radio/domain/models/station';
import { addressKind } from '@greek-radio/domain/stream/address-kind';
import type { Backend } from '@/core/platform/network/backend';
import type { StationAccess, StationAddress } from './station-access';

export function createStationAccess(backend: Backend): StationAccess {
  const bridge = (station: Station, { index }: StationAddress): string =>
    `${backend.url}/bridge/${encodeURIComponent(station.id)}/${index}`;
  let connections = 0;

  return {
    playerSource: (station, address) => ({
      uri:
        addressKind(address.url) === 'hls'
          ? address.url
          : // Chromium replays what it has buffered from an address that it has seen before.
            `${bridge(station, address)}/audio?n=${++connections}`,
    }),

    rawUrl: (station, address) => `${bridge(station, address)}/raw`,

    async anythingAnswers(_address, signal) {
      const answered = await backend.answers(signal);
      if (!answered && !signal.aborted) backend.silent.emit();
      return answered;
    },
  };
}
