export interface TransportResponse {
  status: number;
  /** The address that answered, after any redirects that the transport followed itself. */
  url: string;
  /** Asked for in lower case. */
  header(name: string): string | null;
  body: AsyncIterable<Uint8Array>;
}

/**
 * One streaming GET. It may follow redirects or hand them back. On abort it must close the
 * connection and fail whatever is pending, a read of the body included.
 */
export type Transport = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<TransportResponse>;
