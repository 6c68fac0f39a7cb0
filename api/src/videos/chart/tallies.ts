import type { SongName } from '@greek-radio/domain/matching/song-index';
import { CHART_DAYS } from '@greek-radio/domain/models/video';
import { inSlices } from '../../in-slices';
import { athensDay, daysBefore, weekEnding } from './athens-days';

/** Bound the file when stations send endless different titles. */
export const MAX_TITLES = 80_000;
export const MAX_NEW_TITLES_A_STATION_DAY = 1000;
/** Yesterday's chart reaches one day further back than today's, and the clock may be a day out. */
const DAYS_NEEDED = CHART_DAYS + 2;
const MAX_DAYS = 30;

/** Stands for the stations of plays that were counted before stations were. */
export const UNKNOWN_STATION = '';

/** One station's plays of one title on one Athens day. */
export interface Count {
  day: string;
  stationId: string;
  plays: number;
  /** How many of them were seen to stay on air longer than an advert does. */
  longPlays: number;
}

/** One spelling, as stations sent it. */
export interface Title {
  readonly text: string;
  /** Of the song that it was last sorted under. */
  songId?: string;
  /** On a title that began a song: what the other titles are matched against. */
  knownAs?: SongName;
  counts: Count[];
}

/** A play that is recent enough to keep the same one from being counted again. */
export interface Airing {
  stationId: string;
  song: string;
  countedAt: number;
  heardAt: number;
}

/**
 * Plays by title, day and station. They are kept by spelling and sorted into songs apart from
 * this, so that no merge is final and a video that is added later finds its song's plays.
 */
export class Tallies {
  /** Rises with every change of the plays. */
  revision = 0;
  readonly titles = new Map<string, Title>();
  /** When each day's first play was counted, in the order in which the days were begun. */
  readonly days = new Map<string, number>();
  /** By station, the last heard last. */
  readonly airings = new Map<string, Airing[]>();
  private readonly newTitlesByStation = new Map<string, number>();

  hasRoomFor(stationId: string, text: string, at: number): boolean {
    if (this.titles.has(text)) return true;
    this.beginDay(at);
    const added = this.newTitlesByStation.get(stationId) ?? 0;
    return this.titles.size < MAX_TITLES && added < MAX_NEW_TITLES_A_STATION_DAY;
  }

  addPlay({ stationId, song: text, countedAt }: Airing): Title {
    const day = this.beginDay(countedAt);
    let title = this.titles.get(text);
    if (!title) {
      this.titles.set(text, (title = { text, counts: [] }));
      this.newTitlesByStation.set(stationId, (this.newTitlesByStation.get(stationId) ?? 0) + 1);
    }
    const count = countOf(title, day, stationId);
    if (count) count.plays += 1;
    else title.counts.push({ day, stationId, plays: 1, longPlays: 0 });
    this.revision += 1;
    return title;
  }

  markLong({ stationId, song, countedAt }: Airing): void {
    const count = countOf(this.titles.get(song), athensDay(countedAt), stationId);
    if (count && count.longPlays < count.plays) count.longPlays += 1;
    this.revision += 1;
  }

  /** The first play of the week that ends with `today`, unless counting was under way by then. */
  countedSince(today: string): number | undefined {
    const firstPlays = weekEnding(today).map((day) => this.days.get(day));
    const isWhole = firstPlays[0] !== undefined && this.days.has(daysBefore(today, CHART_DAYS));
    return isWhole ? undefined : firstPlays.find((at) => at !== undefined);
  }

  /** A clock that has jumped ahead would take every day for old, so it must first run for two. */
  async forgetOld(): Promise<void> {
    const begun = [...this.days.keys()];
    const today = begun.at(-1);
    if (!today) return;
    const isSteady = [1, 2].every((back) => this.days.has(daysBefore(today, back)));
    const old = begun.filter(
      (day, at) =>
        at < begun.length - MAX_DAYS || (isSteady && day <= daysBefore(today, DAYS_NEEDED)),
    );
    if (old.length === 0) return;
    await inSlices(this.titles.values(), (title) => {
      title.counts = title.counts.filter(({ day }) => !old.includes(day));
      if (title.counts.length === 0) this.titles.delete(title.text);
    });
    for (const day of old) this.days.delete(day);
  }

  private beginDay(at: number): string {
    const day = athensDay(at);
    if (!this.days.has(day)) {
      this.days.set(day, at);
      this.newTitlesByStation.clear();
    }
    return day;
  }
}

function countOf(title: Title | undefined, day: string, stationId: string): Count | undefined {
  return title?.counts.findLast((count) => count.day === day && count.stationId === stationId);
}
