import { createStore } from 'zustand';
import type { BroadcastRecorder } from './broadcast-recorder';

interface Request {
  takeSound(): void;
  onKept?(): void;
}

/** Taking the sound from the radio ends a broadcast recording, so the listener is asked first. */
export class RecordingGuard {
  readonly store = createStore(() => ({ isAsking: false }));
  private readonly waiting: Request[] = [];
  /** A recording stays active while its end is written, and needs no second question. */
  private isEnding = false;

  constructor(private readonly recorder: Pick<BroadcastRecorder, 'store' | 'stop'>) {
    recorder.store.subscribe(({ active }) => {
      if (active) return;
      this.isEnding = false;
      // An open question may have stood for hours, so what waits for it must not start now.
      this.keepRecording();
    });
  }

  get isRecording(): boolean {
    return this.recorder.store.getState().active !== undefined && !this.isEnding;
  }

  /** Runs `takeSound` at once or, during a recording, when the listener has agreed to end it. */
  ask(takeSound: () => void, onKept?: () => void): void {
    if (!this.isRecording) return takeSound();
    this.waiting.push({ takeSound, onKept });
    this.store.setState({ isAsking: true });
  }

  endRecording(): void {
    const requests = this.closeQuestion();
    this.isEnding = this.isRecording;
    this.recorder.stop();
    for (const { takeSound } of requests) takeSound();
  }

  keepRecording(): void {
    for (const { onKept } of this.closeQuestion()) onKept?.();
  }

  private closeQuestion(): Request[] {
    this.store.setState({ isAsking: false });
    return this.waiting.splice(0);
  }
}
