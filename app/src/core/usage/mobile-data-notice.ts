import { createStore } from 'zustand';

interface Situation {
  /** The warning is on and the network is cellular. */
  applies: boolean;
  isListening: boolean;
  isInView: boolean;
}

/** Raised once in a run of the app. It waits until the listener can see it. */
export class MobileDataNotice {
  readonly store = createStore(() => ({ isShown: false }));
  private wasShown = false;

  review({ applies, isListening, isInView }: Situation): void {
    if (!applies) return this.dismiss();
    if (this.wasShown || !isListening || !isInView) return;
    this.wasShown = true;
    this.store.setState({ isShown: true });
  }

  dismiss(): void {
    this.store.setState({ isShown: false });
  }
}
