import { ANSWER_MS } from './timing';

/** Asks whether anything answers, which tells a dead station from a tunnel. */
export class AnswerCheck {
  private readonly controller = new AbortController();
  private answered?: boolean;

  constructor(
    ask: (signal: AbortSignal) => Promise<boolean>,
    readonly startedAt: number,
    onSettled: () => void,
  ) {
    void ask(this.controller.signal).then((answered) => {
      if (this.controller.signal.aborted) return;
      this.answered = answered;
      onSettled();
    });
  }

  /** Undefined while it is too early to say. */
  verdict(now: number): boolean | undefined {
    return this.answered ?? (now - this.startedAt >= ANSWER_MS ? false : undefined);
  }

  end(): void {
    this.controller.abort();
  }
}
