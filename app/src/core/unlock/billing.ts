export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';
export type RestoreOutcome = 'restored' | 'nothing-to-restore' | 'failed';

/** Sells the voice message unlock. A store's version replaces `LocalBilling` in the shell. */
export interface Billing {
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  isUnlocked(): Promise<boolean>;
}
