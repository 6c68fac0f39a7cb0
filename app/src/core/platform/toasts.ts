import { createStore } from 'zustand';

interface Toast {
  text: string;
  action?: { label: string; run(): void };
}

/** The one brief message at the foot of the screen. */
export class Toasts {
  readonly store = createStore<{ toast?: Toast }>(() => ({}));

  show(toast: Toast): void {
    this.store.setState({ toast });
  }

  dismiss(): void {
    this.store.setState({ toast: undefined });
  }
}
