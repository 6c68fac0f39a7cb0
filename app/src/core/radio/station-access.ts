import type { Station, StreamAddress } from '@greek-radio/domain/models/station';

/** One of a station's addresses, with its place in `stationAddresses`. */
export interface StationAddress extends StreamAddress {
  index: number;
}

export interface PlayerSource {
  uri: string;
  headers?: Record<string, string>;
}

/** How this platform reaches stations: directly on a phone, through the bridge in a browser. */
export interface StationAccess {
  /** What the player is given. It is a promise only when a playlist has to be read first. */
  playerSource(
    station: Station,
    address: StationAddress,
    signal: AbortSignal,
  ): PlayerSource | Promise<PlayerSource>;
  /** Where titles and recordings read the raw stream, with `fetchTransport`. */
  rawUrl(station: Station, address: StationAddress): string;
  /** Whether the station or our backend answers at all. Never rejects. */
  anythingAnswers(address: StationAddress, signal: AbortSignal): Promise<boolean>;
}
