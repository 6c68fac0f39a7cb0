import { joinBytes } from './join-bytes';
import { asStreamError } from './stream-error';

/** A response body whose start can be looked at before it is passed on. */
export class BodyReader {
  private readonly chunks: AsyncIterator<Uint8Array>;
  private readonly onBytes: ((count: number) => void) | undefined;
  private held: Uint8Array = new Uint8Array(0);
  private ended = false;

  constructor(body: AsyncIterable<Uint8Array>, onBytes?: (count: number) => void) {
    this.chunks = body[Symbol.asyncIterator]();
    this.onBytes = onBytes;
  }

  /** All unread bytes at hand, once there are `atLeast` of them or the body has ended. */
  async peek(atLeast: number): Promise<Uint8Array> {
    const parts = [this.held];
    try {
      for (let length = this.held.length; length < atLeast;) {
        const chunk = await this.next();
        if (!chunk) break;
        parts.push(chunk);
        length += chunk.length;
      }
    } catch (error) {
      throw asStreamError(error, 'no-audio', 'The station answered, but sent no audio');
    }
    this.held = joinBytes(parts);
    return this.held;
  }

  skip(count: number): void {
    this.held = this.held.subarray(count);
  }

  /** The unread bytes. `onDone` is called however the reading ends. */
  async *rest(onDone: () => void): AsyncIterable<Uint8Array> {
    try {
      yield this.held;
      for (let chunk = await this.next(); chunk; chunk = await this.next()) yield chunk;
    } finally {
      onDone();
    }
  }

  private async next(): Promise<Uint8Array | undefined> {
    while (!this.ended) {
      const { done, value } = await this.chunks.next();
      if (done) this.ended = true;
      else if (value.length > 0) {
        this.onBytes?.(value.length);
        return value;
      }
    }
    return undefined;
  }
}
