import type { Station } from '@greek-radio/domain/models/station';
import { stationAddresses } from '@greek-radio/domain/station-addresses';
import type { KeyValueStore } from '@/core/platform/storage/key-value';
import type { StationAddress } from './station-access';

const USUAL_BITRATE_KBPS = 128;

/** An alternate of unknown bitrate is taken to be like the main address. */
export function listedBitrate(station: Station, address: StationAddress): number {
  return address.bitrateKbps ?? station.bitrateKbps ?? USUAL_BITRATE_KBPS;
}

/** Chooses the order in which a station's addresses are tried. */
export class AddressBook {
  constructor(
    private readonly memory: Pick<KeyValueStore, 'read' | 'write'>,
    private readonly wantedQuality: () => 'high' | 'low',
  ) {}

  /** The address that last worked at this quality, then the rest by bitrate. Never empty. */
  ordered(station: Station): StationAddress[] {
    const lastWorked = this.memory.read(this.key(station));
    const sign = this.wantedQuality() === 'high' ? -1 : 1;
    return stationAddresses(station)
      .map((address, index) => ({ ...address, index }))
      .sort(
        (a, b) =>
          Number(b.url === lastWorked) - Number(a.url === lastWorked) ||
          sign * (listedBitrate(station, a) - listedBitrate(station, b)),
      );
  }

  noteWorked(station: Station, address: StationAddress): void {
    if (station.alternateStreams?.length) this.memory.write(this.key(station), address.url);
  }

  private key(station: Station): string {
    return `address:${this.wantedQuality()}:${station.id}`;
  }
}
