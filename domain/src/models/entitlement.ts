export interface Entitlement {
  feature: 'voiceRecording';
  unlocked: boolean;
  purchaseToken: string;
  /** An ISO date and time. */
  updatedAt: string;
}
