import type { Station, StreamAddress } from './models/station';

/** The main address, then the alternates. An "address index" is a position in this list. */
export function stationAddresses(station: Station): StreamAddress[] {
  const { streamUrl: url, bitrateKbps, codec, alternateStreams = [] } = station;
  return [{ url, bitrateKbps, codec }, ...alternateStreams];
}
