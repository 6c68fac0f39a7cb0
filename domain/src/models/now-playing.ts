import { z } from 'zod';
import { stationSchema } from './station';

const nowPlayingSchema = z.object({
  stationId: z.string(),
  artist: z.string().optional(),
  title: z.string().optional(),
  /** The whole title without its noise. For a song, that is "artist - title". */
  rawTitle: z.string(),
  updatedAt: z.iso.datetime(),
});
export type NowPlaying = z.infer<typeof nowPlayingSchema>;

/** A song, or plain text with no artist and title, before it is tied to a station and a time. */
export type Track = Pick<NowPlaying, 'artist' | 'title' | 'rawTitle'>;

export const stationOnAirSchema = stationSchema.extend({ nowPlaying: nowPlayingSchema.optional() });
export type StationOnAir = z.infer<typeof stationOnAirSchema>;
