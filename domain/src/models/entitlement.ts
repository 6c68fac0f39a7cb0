import { z } from 'zod';

export const entitlementSchema = z.object({
  feature: z.enum(['voiceRecording']),
  unlocked: z.boolean(),
  purchaseToken: z.string(),
  updatedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
