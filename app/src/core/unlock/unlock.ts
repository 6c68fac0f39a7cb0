import { createStore } from 'zustand';
import { logged } from '@/core/platform/event-log';
import type { Billing, PurchaseOutcome, RestoreOutcome } from './billing';

interface UnlockState {
  /** False until the stored unlock has been read. */
  isKnown: boolean;
  isUnlocked: boolean;
  /** A purchase or restore is under way. */
  isBusy: boolean;
}

/** Whether voice messages are unlocked. Neither command rejects. */
export class Unlock {
  readonly store = createStore<UnlockState>(() => ({
    isKnown: false,
    isUnlocked: false,
    isBusy: false,
  }));

  constructor(private readonly billing: Billing) {
    void this.refresh();
  }

  purchase(): Promise<PurchaseOutcome> {
    return this.run(() => this.billing.purchase());
  }

  restore(): Promise<RestoreOutcome> {
    return this.run(() => this.billing.restore());
  }

  private async run<Outcome>(command: () => Promise<Outcome>): Promise<Outcome | 'failed'> {
    this.store.setState({ isBusy: true });
    const outcome = await command().catch(logged('Asking the store', 'failed' as const));
    await this.refresh();
    this.store.setState({ isBusy: false });
    return outcome;
  }

  private async refresh(): Promise<void> {
    const isUnlocked = await this.billing.isUnlocked().catch(logged('Reading the unlock', false));
    this.store.setState({ isKnown: true, isUnlocked });
  }
}
