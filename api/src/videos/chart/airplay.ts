import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Library } from '../library/library';
import { Songs } from './songs';
import type { Airing, Tallies } from './tallies';

const COUNT_ONCE_IN_MS = 30 * 60_000;
/** A title that is heard again this soon has been on air all along, whatever came between. */
const SAME_AIRING_MS = 8 * 60_000;
const LONGEST_ADVERT_MS = 60_000;
const MAX_TITLE_LENGTH = 400;
/** Titles are sorted as they come, and all afresh once this share of them is new. */
const SORT_AGAIN_AT = 0.02;

/** Turns what the watcher hears into plays of songs. */
export class Airplay {
  private sorting: Promise<void> | undefined;
  private sorted: { titles: number; days: number };

  private constructor(
    readonly tallies: Tallies,
    public songs: Songs,
    private library: Library,
  ) {
    this.sorted = { titles: songs.size, days: tallies.days.size };
  }

  static async open(tallies: Tallies, library: Library): Promise<Airplay> {
    return new Airplay(
      tallies,
      await Songs.restore([...tallies.titles.values()], library),
      library,
    );
  }

  /** Notes that a station has a title on air, and tells whether that made a play. */
  hear(stationId: string, track: Track, at: number): boolean {
    const text = track.rawTitle;
    // By distance, since the clock may have been set back.
    const airings = (this.tallies.airings.get(stationId) ?? []).filter(
      ({ heardAt }) => Math.abs(at - heardAt) < COUNT_ONCE_IN_MS,
    );
    const isCountable = this.isCountable(stationId, track, at);
    const earlier =
      airings.find(({ song }) => song === text) ??
      (isCountable ? this.inOtherSpelling(text, airings) : undefined);
    const isRepeat =
      earlier !== undefined &&
      // A title that is stuck must not earn its song a play every half hour.
      (earlier === airings.at(-1) ||
        at - earlier.heardAt <= SAME_AIRING_MS ||
        at - earlier.countedAt < COUNT_ONCE_IN_MS);

    const airing = isRepeat ? earlier : { stationId, song: text, countedAt: at, heardAt: at };
    const wasShort = airing.heardAt - airing.countedAt <= LONGEST_ADVERT_MS;
    if (wasShort && airing === airings.at(-1) && at - airing.countedAt > LONGEST_ADVERT_MS) {
      this.tallies.markLong(airing);
    }
    airing.heardAt = at;
    this.tallies.airings.set(stationId, [...airings.filter((one) => one !== earlier), airing]);
    if (isRepeat || !isCountable) return false;

    this.songs.add(this.tallies.addPlay(airing));
    void this.settle();
    return true;
  }

  /** The songs keep the earlier library's videos until they have been sorted again. */
  changeLibrary(library: Library): Promise<void> {
    this.library = library;
    return this.settle();
  }

  /** Sorts the titles afresh, if that is due, between requests. */
  async settle(): Promise<void> {
    if (this.isSortDue()) this.sorting ??= this.sort();
    await this.sorting;
  }

  private inOtherSpelling(text: string, airings: Airing[]): Airing | undefined {
    const song = this.songs.find(text);
    return song && airings.findLast((airing) => this.songs.get(airing.song) === song);
  }

  private isCountable(stationId: string, { artist, rawTitle }: Track, at: number): boolean {
    if (rawTitle.length > MAX_TITLE_LENGTH) return false;
    // The title parser leaves a dash unsplit only in a slogan.
    const isSlogan = !artist && rawTitle.includes(' - ');
    if (!isSlogan && this.tallies.hasRoomFor(stationId, rawTitle, at)) return true;
    return this.library.findSong(rawTitle) !== undefined;
  }

  private isSortDue(): boolean {
    return (
      this.songs.library !== this.library ||
      this.songs.size > this.sorted.titles * (1 + SORT_AGAIN_AT) ||
      this.tallies.days.size !== this.sorted.days
    );
  }

  private async sort(): Promise<void> {
    const { tallies } = this;
    do {
      await tallies.forgetOld();
      this.sorted = { titles: tallies.titles.size, days: tallies.days.size };
      const songs = await Songs.sort([...tallies.titles.values()], this.library);
      for (const latecomer of [...tallies.titles.values()].slice(songs.size)) songs.add(latecomer);
      this.songs = songs;
    } while (this.isSortDue());
    this.sorting = undefined;
  }
}
