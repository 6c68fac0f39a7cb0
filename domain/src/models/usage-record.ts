import { z } from 'zod';

export const usageRecordSchema = z.object({
  date: z.iso.date(),
  network: z.enum(['wifi', 'cellular']),
  bytes: z.int().nonnegative(),
});
export type UsageRecord = z.infer<typeof usageRecordSchema>;
export type NetworkKind = UsageRecord['network'];
