import { z } from 'zod';

export const favouriteSchema = z.object({
  stationId: z.string(),
  addedAt: z.iso.datetime(),
  position: z.int().nonnegative(),
});
export type Favourite = z.infer<typeof favouriteSchema>;
