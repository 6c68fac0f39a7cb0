import { z } from 'zod';
import { athensDay, daysBefore } from './athens-days';

const WEEK_DAYS = 7;
const COUNT_ONCE_IN_MS = 30 * 60_000;
/** A title that is heard again this soon has been on air all along. */
const SAME_AIRING_MS = 3 * 60_000;
/** Bounds the file when stations send endless different titles. */
export const MAX_SONGS_A_DAY = 10_000;

const airingSchema = z.object({
  stationId: z.string(),
  song: z.string(),
  countedAt: z.number(),
  heardAt: z.number(),
});
type Airing = z.infer<typeof airingSchema>;

export const savedTalliesSchema = z.object({
  version: z.literal(1),
  days: z.record(z.iso.date(), z.array(z.tuple([z.string(), z.int().positive()]))),
  airings: z.array(airingSchema),
});
export type SavedTallies = z.infer<typeof savedTalliesSchema>;

const keyOf = (stationId: string, song: string): string => `${stationId}\n${song}`;

/**
 * Plays by Athens day and by song name. Names, not video ids, so that a video that is added later
 * arrives with the plays that its song already had.
 */
export class Tallies {
  /** Rises with every change of the plays. */
  revision = 0;
  private readonly days: Map<string, Map<string, number>>;
  private readonly airings: Map<string, Airing>;

  constructor({ days, airings }: Omit<SavedTallies, 'version'> = { days: {}, airings: [] }) {
    this.days = new Map(Object.entries(days).map(([day, plays]) => [day, new Map(plays)]));
    this.airings = new Map(airings.map((item) => [keyOf(item.stationId, item.song), item]));
  }

  /** Notes that a song is on air, and tells whether that made a play. */
  hear(stationId: string, song: string, at: number, hasVideo: boolean): boolean {
    const airing = this.airings.get(keyOf(stationId, song));
    if (airing) {
      // A station whose title is stuck must not earn that song a play every half hour.
      const stillOn = at - airing.heardAt <= SAME_AIRING_MS;
      airing.heardAt = at;
      if (stillOn || at - airing.countedAt < COUNT_ONCE_IN_MS) return false;
    }

    const today = athensDay(at);
    const plays = this.days.get(today) ?? new Map<string, number>();
    if (plays.size >= MAX_SONGS_A_DAY && !hasVideo && !plays.has(song)) return false;
    this.days.set(today, plays.set(song, (plays.get(song) ?? 0) + 1));
    this.airings.set(keyOf(stationId, song), { stationId, song, countedAt: at, heardAt: at });
    this.forgetOld(today, at);
    this.revision += 1;
    return true;
  }

  /** Each song's plays in the seven days that end with `lastDay`. */
  week(lastDay: string): Map<string, number> {
    const total = new Map<string, number>();
    for (let back = 0; back < WEEK_DAYS; back++) {
      for (const [song, plays] of this.days.get(daysBefore(lastDay, back)) ?? []) {
        total.set(song, (total.get(song) ?? 0) + plays);
      }
    }
    return total;
  }

  songs(): Set<string> {
    return new Set([...this.days.values()].flatMap((plays) => [...plays.keys()]));
  }

  /** Adds one name's plays to another's. */
  rename(from: string, to: string): void {
    for (const plays of this.days.values()) {
      const moved = plays.get(from) ?? 0;
      if (plays.delete(from)) plays.set(to, (plays.get(to) ?? 0) + moved);
    }
    for (const [key, airing] of this.airings) {
      if (airing.song !== from) continue;
      this.airings.delete(key);
      this.airings.set(keyOf(airing.stationId, to), { ...airing, song: to });
    }
    this.revision += 1;
  }

  toJSON(): SavedTallies {
    const days = Object.fromEntries([...this.days].map(([day, plays]) => [day, [...plays]]));
    return { version: 1, days, airings: [...this.airings.values()] };
  }

  private forgetOld(today: string, now: number): void {
    // Yesterday's chart reaches one day further back than today's.
    const oldest = daysBefore(today, WEEK_DAYS);
    for (const day of this.days.keys()) if (day < oldest) this.days.delete(day);
    for (const [key, { heardAt }] of this.airings) {
      if (now - heardAt >= COUNT_ONCE_IN_MS) this.airings.delete(key);
    }
  }
}
