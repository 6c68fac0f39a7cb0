import { z } from 'zod';
import { stationSchema } from './station';

export const CHART_SIZE = 50;
export const CHART_DAYS = 7;

export const videoResultSchema = z.object({
  videoId: z.string(),
  title: z.string(),
  /** The artist again, where the library names no channel. */
  channel: z.string(),
  /** An address, or a path on the backend. */
  thumbnailUrl: z.string(),
  artist: z.string(),
  /** Set on the clips that come with the product, which are not the songs that they are named for. */
  sample: z.boolean().optional(),
});
export type VideoResult = z.infer<typeof videoResultSchema>;

const standingSchema = z.object({
  rank: z.int().positive(),
  /** Over the last seven days. */
  plays: z.int().nonnegative(),
  /** Missing unless the song has plays, and had plays and a place in the chart yesterday. */
  previousRank: z.int().positive().optional(),
  /** When counting began, while that is within the seven days. The same in every row. */
  countedSince: z.iso.datetime().optional(),
});
export type Standing = z.infer<typeof standingSchema>;

/** A row of `GET /videos/top-greece`. */
export const chartEntrySchema = videoResultSchema.extend({
  ...standingSchema.shape,
  /** Given only when the chart is ranked by views. */
  views: z.int().nonnegative().optional(),
});
export type ChartEntry = z.infer<typeof chartEntrySchema>;

/** False for the videos at the end that only fill the list: their `rank` is just a position. */
export const hasEarnedPlace = ({ plays, views }: ChartEntry): boolean => (views ?? plays) > 0;

/** A row of `GET /videos/top-greece?of=songs`. */
export const chartSongSchema = standingSchema.extend({
  /** Safe in an address. It stays the same when the song's spelling or video changes. */
  songId: z.string(),
  artist: z.string(),
  title: z.string(),
  /** The seven Athens days, the oldest first. */
  days: z.array(z.object({ day: z.iso.date(), plays: z.int().nonnegative() })),
  /** The five stations that played it most, or fewer. */
  stations: z.array(z.object({ stationId: z.string(), plays: z.int().positive() })),
  ...videoResultSchema.omit({ artist: true, title: true }).partial().shape,
});
export type ChartSong = z.infer<typeof chartSongSchema>;

export function videoOfSong(song: ChartSong): VideoResult | undefined {
  const { videoId, artist, title, channel = artist, thumbnailUrl, sample } = song;
  if (videoId === undefined || thumbnailUrl === undefined) return undefined;
  return { videoId, artist, title, channel, thumbnailUrl, sample };
}

/** A row of `GET /videos/top-greece?of=on-air`. */
export const songOnAirSchema = z.object({
  songId: z.string(),
  /** Never empty, and the best ranked first. */
  stationIds: z.array(z.string()),
});
export type SongOnAir = z.infer<typeof songOnAirSchema>;

export const videoOnAirSchema = videoResultSchema.extend({ onAir: z.array(stationSchema) });
export type VideoOnAir = z.infer<typeof videoOnAirSchema>;
