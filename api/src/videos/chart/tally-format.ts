import { z } from 'zod';
import { inSlices } from '../../in-slices';
import { startOfDay } from './athens-days';
import { Tallies, UNKNOWN_STATION, type Airing } from './tallies';

const VERSION = 2;
const PIECE_LENGTH = 50_000;

export class NewerFormatError extends Error {}

const time = z.number().min(0).max(8e15);
const playCount = z.int().positive();
const airingsSchema = z.array(
  z.object({ stationId: z.string(), song: z.string(), countedAt: time, heardAt: time }),
);
/** Long lists are checked a row at a time. */
const rowsSchema = z.custom<unknown[]>(Array.isArray);

const version1Schema = z.object({
  days: z.record(z.iso.date(), rowsSchema),
  airings: airingsSchema,
});
const version1RowSchema = z.tuple([z.string(), playCount]);

const version2Schema = z.object({
  titles: rowsSchema,
  days: z.record(z.iso.date(), time),
  airings: airingsSchema,
});
const version2RowSchema = z.object({
  text: z.string(),
  songId: z.string().optional(),
  knownAs: z.object({ artist: z.string(), title: z.string() }).optional(),
  /** Day, station, plays and long plays. */
  counts: z.array(z.tuple([z.iso.date(), z.string(), playCount, z.int().nonnegative()])),
});

/** Reads every version up to this one. Throws if the content is not tallies. */
export function parseTallies(content: unknown): Promise<Tallies> {
  const { version } = z.object({ version: z.int().positive() }).parse(content);
  if (version > VERSION) throw new NewerFormatError(`it is from a newer version (${version})`);
  return version === 1 ? fromVersion1(content) : fromVersion2(content);
}

function withAirings(airings: Airing[]): Tallies {
  const tallies = new Tallies();
  for (const airing of airings.toSorted((a, b) => a.heardAt - b.heardAt)) {
    const earlier = tallies.airings.get(airing.stationId) ?? [];
    tallies.airings.set(airing.stationId, [...earlier, airing]);
  }
  return tallies;
}

/** Version 1 kept plays by day and title alone. */
async function fromVersion1(content: unknown): Promise<Tallies> {
  const { days, airings } = version1Schema.parse(content);
  const tallies = withAirings(airings);
  for (const [day, rows] of Object.entries(days)) {
    tallies.days.set(day, startOfDay(day));
    await inSlices(rows, (row) => {
      const [text, plays] = version1RowSchema.parse(row);
      const title = tallies.titles.get(text) ?? { text, counts: [] };
      title.counts.push({ day, stationId: UNKNOWN_STATION, plays, longPlays: 0 });
      tallies.titles.set(text, title);
    });
  }
  return tallies;
}

async function fromVersion2(content: unknown): Promise<Tallies> {
  const { titles, days, airings } = version2Schema.parse(content);
  const tallies = withAirings(airings);
  for (const [day, firstPlayAt] of Object.entries(days)) tallies.days.set(day, firstPlayAt);
  await inSlices(titles, (row) => {
    const { text, songId, knownAs, counts: rows } = version2RowSchema.parse(row);
    const counts = rows.map(([day, stationId, plays, longPlays]) => ({
      day,
      stationId,
      plays,
      longPlays,
    }));
    tallies.titles.set(text, { text, songId, knownAs, counts });
  });
  return tallies;
}

/** The file's JSON, in pieces. Plays may be counted between them, so the days come last. */
export function* formatTallies(tallies: Tallies): Generator<string> {
  let piece = `{"version":${VERSION},"titles":[`;
  let comma = '';
  for (const { counts, ...title } of tallies.titles.values()) {
    const rows = counts.map((count) => [count.day, count.stationId, count.plays, count.longPlays]);
    piece += `${comma}\n${JSON.stringify({ ...title, counts: rows })}`;
    comma = ',';
    if (piece.length < PIECE_LENGTH) continue;
    yield piece;
    piece = '';
  }
  const days = JSON.stringify(Object.fromEntries(tallies.days));
  const airings = JSON.stringify([...tallies.airings.values()].flat());
  yield `${piece}\n],"days":${days},"airings":${airings}}\n`;
}
