import type { Station } from '@greek-radio/domain/models/station';
import { stationAddresses } from '@greek-radio/domain/station-addresses';

const USUAL_KBPS = 128;

export interface StationAddress {
  /** Where this platform reads it. */
  url: string;
  listedUrl: string;
  kbps: number;
}

/** A stream for the player to read by itself. */
export interface DirectStream {
  address: StationAddress;
  /** Past any playlist. */
  url: string;
  /** `frames` is MP3 or AAC, and `unread` an answer that fetch rejected. */
  format: 'frames' | 'hls' | 'other' | 'unread';
  isFile: boolean;
}

/** `silent` never gave sound, and `finished` played to its end. */
export type DirectEnd = 'silent' | 'broken' | 'finished';

export interface PlayerSource {
  uri: string;
  headers?: Record<string, string>;
}

/** How this platform reaches stations: directly on a phone, through the bridge in a browser. */
export interface StationAccess {
  addresses(station: Station): StationAddress[];
  playerSource(stream: DirectStream): PlayerSource;
  /** Whether the player may take an answer that fetch has just rejected. */
  playerReadsMore(): boolean;
}

/** An alternate of unknown bitrate is taken to be like the main address. */
export function addressesOf(
  station: Station,
  readAt: (url: string, index: number) => string = (url) => url,
): StationAddress[] {
  return stationAddresses(station).map(({ url, bitrateKbps }, index) => ({
    url: readAt(url, index),
    listedUrl: url,
    kbps: bitrateKbps ?? station.bitrateKbps ?? USUAL_KBPS,
  }));
}
