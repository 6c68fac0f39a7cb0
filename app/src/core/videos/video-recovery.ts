import { logged } from '@/core/platform/event-log';

const CHECK_EVERY_MS = 2000;
/** After this long in silence, sound that came back by itself would be a surprise. */
const PATIENCE_MS = 5 * 60 * 1000;

interface RecoveryPorts {
  /** Rejects unless the backend gives a proper answer. */
  checkConnection(): Promise<unknown>;
  reload(): void;
  onWaiting(): void;
  onBroken(): void;
  onWaitedTooLong(): void;
}

/**
 * Tells a broken video from a lost connection, which look alike to the page. A video is broken only
 * when it fails twice at one spot, with the backend answering both times.
 */
export class VideoRecovery {
  private silentSince?: number;
  private isSecondTry = false;
  private turn = 0;
  private nextCheck?: ReturnType<typeof setTimeout>;

  constructor(private readonly ports: RecoveryPorts) {}

  noteFailure(): void {
    this.cancel();
    void this.check((this.silentSince ??= Date.now()));
  }

  /** Forgets the failures so far. */
  reset(): void {
    this.cancel();
    this.silentSince = undefined;
    this.isSecondTry = false;
  }

  cancel(): void {
    this.turn += 1;
    clearTimeout(this.nextCheck);
  }

  private async check(silentSince: number): Promise<void> {
    const { turn, ports } = this;
    const isConnected = await ports
      .checkConnection()
      .then(() => true, logged('Reaching the backend for a video', false));
    if (turn !== this.turn) return;

    if (Date.now() - silentSince > PATIENCE_MS) ports.onWaitedTooLong();
    else if (!isConnected) {
      this.isSecondTry = false;
      this.nextCheck = setTimeout(() => void this.check(silentSince), CHECK_EVERY_MS);
      ports.onWaiting();
    } else if (this.isSecondTry) ports.onBroken();
    else {
      this.isSecondTry = true;
      ports.reload();
    }
  }
}
