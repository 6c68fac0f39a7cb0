import { z } from 'zod';
import { stationSchema } from './station';

const nowPlayingSchema = z.object({
  stationId: z.string(),
  artist: z.string().optional(),
  title: z.string().optional(),
  /** Empty only in a `?listening=` answer, for a station that now reports no song. */
  rawTitle: z.string(),
  updatedAt: z.iso.datetime(),
});
export type NowPlaying = z.infer<typeof nowPlayingSchema>;

/** What a station's metadata says, before it is tied to a station and a time. */
export type Track = Pick<NowPlaying, 'artist' | 'title' | 'rawTitle'>;

export const stationOnAirSchema = stationSchema.extend({ nowPlaying: nowPlayingSchema.optional() });
export type StationOnAir = z.infer<typeof stationOnAirSchema>;
