import { prepareText, type PreparedText } from '@greek-radio/domain/matching/text-match';
import type { NowPlaying, Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { stationAddresses } from '@greek-radio/domain/station-addresses';
import { addressKind } from '@greek-radio/domain/stream/address-kind';

interface Title {
  readonly nowPlaying: NowPlaying;
  readonly words: PreparedText;
  confirmedAt: number;
}

const SPEECH_GENRES = ['news', 'talk', 'sports', 'religious'];

const playsMusic = ({ genres }: Station): boolean =>
  genres.includes('music') || !genres.some((genre) => SPEECH_GENRES.includes(genre));

/** What the watcher knows of one station. */
export class WatchedStation {
  /** None for a station that has opted out, or has only HLS, whose titles we can't read. */
  readonly urls: string[];
  readonly isRanked: boolean;
  readonly feedsChart: boolean;
  private title: Title | undefined;

  constructor(
    readonly station: Station,
    private readonly titleLifeMs: number,
  ) {
    const addresses = station.readTitles === false ? [] : stationAddresses(station);
    this.urls = addresses.map(({ url }) => url).filter((url) => addressKind(url) !== 'hls');
    this.isRanked = station.rank !== undefined;
    this.feedsChart = this.isRanked && playsMusic(station);
  }

  /** Takes a title just read, changed or not. Null means that the station reports no song. */
  hear(track: Track | null, now: number): void {
    const known = this.titleAt(now);
    if (!track) this.title = undefined;
    else if (known?.nowPlaying.rawTitle === track.rawTitle) known.confirmedAt = now;
    else {
      const updatedAt = new Date(now).toISOString();
      this.title = {
        nowPlaying: { stationId: this.station.id, ...track, updatedAt },
        words: prepareText(track.rawTitle),
        confirmedAt: now,
      };
    }
  }

  titleAt(now: number): Title | undefined {
    return this.title && now - this.title.confirmedAt <= this.titleLifeMs ? this.title : undefined;
  }
}
