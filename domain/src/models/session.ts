import { z } from 'zod';

export const sessionSchema = z.object({
  stationId: z.string(),
  listId: z.string(),
  startedAt: z.iso.datetime(),
  bytes: z.int().nonnegative(),
  state: z.enum(['idle', 'buffering', 'playing', 'paused', 'error']),
});
export type Session = z.infer<typeof sessionSchema>;
