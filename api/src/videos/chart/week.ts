import { inSlices } from '../../in-slices';
import { weekEnding } from './athens-days';
import type { Song } from './songs';
import { UNKNOWN_STATION, type Count } from './tallies';

/** A slogan, a jingle or a programme's name belongs to one station. */
const MIN_STATIONS = 2;
/** With fewer long plays to expect than this, a real song may have none by chance. */
const MIN_LONG_PLAYS_DUE = 8;
const ADVERT_SHARE_OF_DUE = 0.125;

export interface PlayedSong {
  song: Song;
  plays: number;
}

/** The songs' plays in seven days. */
export class Week {
  readonly played: PlayedSong[] = [];
  private readonly stationTotals = new Map<string, { plays: number; longPlays: number }>();

  private constructor(private readonly days: Set<string>) {}

  static async ending(lastDay: string, songs: readonly Song[]): Promise<Week> {
    const week = new Week(new Set(weekEnding(lastDay)));
    await inSlices(songs, (song) => week.add(song));
    return week;
  }

  playsByDay(song: Song): { day: string; plays: number }[] {
    const plays = playsBy('day', this.countsOf(song));
    return [...this.days].map((day) => ({ day, plays: plays.get(day) ?? 0 }));
  }

  /** The most first. */
  playsByStation(song: Song): { stationId: string; plays: number }[] {
    return [...playsBy('stationId', this.countsOf(song))]
      .filter(([stationId]) => stationId !== UNKNOWN_STATION)
      .map(([stationId, plays]) => ({ stationId, plays }))
      .sort((a, b) => b.plays - a.plays || (a.stationId < b.stationId ? -1 : 1));
  }

  /** A video vouches for a song. Without one, the way that it was played has to. */
  isRealSong(song: Song): boolean {
    if (song.video) return true;
    return this.playsByStation(song).length >= MIN_STATIONS && !this.isAdvert(song);
  }

  /** An advert runs on many stations too, but is gone by the next read, when a song often isn't. */
  private isAdvert(song: Song): boolean {
    let due = 0;
    let seen = 0;
    for (const { stationId, plays, longPlays } of this.countsOf(song)) {
      const station = this.stationTotals.get(stationId);
      if (station) due += (plays * station.longPlays) / station.plays;
      seen += longPlays;
    }
    return due >= MIN_LONG_PLAYS_DUE && seen < due * ADVERT_SHARE_OF_DUE;
  }

  private add(song: Song): void {
    let total = 0;
    for (const { stationId, plays, longPlays } of this.countsOf(song)) {
      let station = this.stationTotals.get(stationId);
      if (!station) this.stationTotals.set(stationId, (station = { plays: 0, longPlays: 0 }));
      station.plays += plays;
      station.longPlays += longPlays;
      total += plays;
    }
    if (total > 0) this.played.push({ song, plays: total });
  }

  private countsOf({ titles }: Song): Count[] {
    const counts: Count[] = [];
    for (const title of titles) {
      for (const count of title.counts) if (this.days.has(count.day)) counts.push(count);
    }
    return counts;
  }
}

function playsBy(field: 'day' | 'stationId', counts: Count[]): Map<string, number> {
  const plays = new Map<string, number>();
  for (const count of counts) plays.set(count[field], (plays.get(count[field]) ?? 0) + count.plays);
  return plays;
}
