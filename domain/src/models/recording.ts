import { z } from 'zod';

export const recordingSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['broadcast', 'voice']),
  stationId: z.string().optional(),
  title: z.string(),
  /** Relative to the recordings folder, whose absolute path can change between app versions. */
  filePath: z.string(),
  durationSec: z.int().nonnegative(),
  sizeBytes: z.int().nonnegative(),
  createdAt: z.iso.datetime(),
  state: z.enum(['recording', 'saved', 'failed']),
});
export type Recording = z.infer<typeof recordingSchema>;
