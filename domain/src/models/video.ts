import { z } from 'zod';

export const videoResultSchema = z.object({
  videoId: z.string(),
  title: z.string(),
  channel: z.string(),
  thumbnailUrl: z.string(),
});
export type VideoResult = z.infer<typeof videoResultSchema>;
