import { prepareText, type PreparedText } from '@greek-radio/domain/matching/text-match';
import type { NowPlaying, Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { stationAddresses } from '@greek-radio/domain/station-addresses';
import { addressKind } from '@greek-radio/domain/stream/address-kind';

export type HeardListener = (station: Station, track: Track, at: number) => void;

export interface Title {
  readonly nowPlaying: NowPlaying;
  readonly words: PreparedText;
  confirmedAt: number;
}

const USUAL_KBPS = 128;

/** What the watcher knows of one station: its title, and which of its addresses to read. */
export class WatchedStation {
  /** HLS has no titles that we can read, so a station may have none. */
  readonly urls: string[];
  /** As listed, until it has been measured. */
  kbps: number;
  hasNamedASong = false;
  private urlIndex = 0;
  private title: Title | undefined;

  constructor(
    readonly station: Station,
    private readonly titleLifeMs: number,
    private readonly onHeard: HeardListener,
  ) {
    this.urls = stationAddresses(station)
      .map(({ url }) => url)
      .filter((url) => addressKind(url) !== 'hls');
    this.kbps = station.bitrateKbps ?? USUAL_KBPS;
  }

  get url(): string {
    return this.urls[this.urlIndex] ?? this.station.streamUrl;
  }

  moveOn(): void {
    this.urlIndex = (this.urlIndex + 1) % this.urls.length;
  }

  /** Takes a title just read, changed or not. Null means that the station reports no song. */
  hear(track: Track | null): void {
    if (!track) {
      this.title = undefined;
      return;
    }
    const now = Date.now();
    const known = this.titleAt(now);
    if (known?.nowPlaying.rawTitle === track.rawTitle) known.confirmedAt = now;
    else {
      const updatedAt = new Date(now).toISOString();
      this.title = {
        nowPlaying: { stationId: this.station.id, ...track, updatedAt },
        words: prepareText(track.rawTitle),
        confirmedAt: now,
      };
    }
    this.hasNamedASong = true;
    this.onHeard(this.station, track, now);
  }

  titleAt(now: number): Title | undefined {
    return this.title && now - this.title.confirmedAt <= this.titleLifeMs ? this.title : undefined;
  }
}
