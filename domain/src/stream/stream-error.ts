export type StreamErrorReason =
  /** Nothing answered, or not before the caller gave up. */
  | 'unreachable'
  | 'status'
  /** The station answered, then ended, broke off or fell silent before anything could be read. */
  | 'no-audio'
  | 'web-page'
  | 'bad-header'
  | 'bad-playlist'
  | 'too-many-hops'
  | 'forbidden-address';

export class StreamError extends Error {
  override readonly name = 'StreamError';
  readonly reason: StreamErrorReason;

  constructor(reason: StreamErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** Gives a transport's own error a reason, unless it has one already. */
export function asStreamError(
  cause: unknown,
  reason: StreamErrorReason,
  summary: string,
): StreamError {
  if (cause instanceof StreamError) return cause;
  const detail = cause instanceof Error ? cause.message : String(cause);
  return new StreamError(reason, `${summary}: ${detail}`, { cause });
}
