import { z } from 'zod';
import { stationSchema } from './station';

export const CHART_SIZE = 50;

export const videoResultSchema = z.object({
  videoId: z.string(),
  title: z.string(),
  channel: z.string(),
  /** An address, or a path on the backend. */
  thumbnailUrl: z.string(),
  artist: z.string(),
  /** Set on the clips that come with the product, which are not the songs that they are named for. */
  sample: z.boolean().optional(),
});
export type VideoResult = z.infer<typeof videoResultSchema>;

export const chartEntrySchema = videoResultSchema.extend({
  rank: z.int().positive(),
  /** Over the last seven days. */
  plays: z.int().nonnegative(),
  /** Missing unless the song had plays, and a place in the chart, yesterday. */
  previousRank: z.int().positive().optional(),
  /** Given only when the chart is ranked by views. */
  views: z.int().nonnegative().optional(),
});
export type ChartEntry = z.infer<typeof chartEntrySchema>;

export const videoOnAirSchema = videoResultSchema.extend({ onAir: z.array(stationSchema) });
export type VideoOnAir = z.infer<typeof videoOnAirSchema>;
