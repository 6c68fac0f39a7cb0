import type { Exchange } from './exchange';
import type { Fault } from './fault';
import type { LiveFeed } from './live-feed';

const TICK_MS = 100;
/** A new listener gets this long to read the burst before a reset or an end. */
const GRACE_MS = 500;
/** Icecast's queue size: a listener who falls further behind is dropped. */
const MAX_UNSENT_BYTES = 512 * 1024;

/** Sends the feed in real time until either side closes, acting on the fault of the moment. */
export function streamAudio(exchange: Exchange, feed: LiveFeed, fault: () => Fault | null): void {
  const { socket, request } = exchange;
  const send = (): void => {
    const bytes = feed.take();
    exchange.write(fault() === 'garbage' ? scramble(bytes) : bytes);
  };
  const tick = (): void => {
    if (!socket.writable) return;
    const current = fault();
    const isPastGrace = Date.now() - request.at >= GRACE_MS;
    if (socket.writableLength > MAX_UNSENT_BYTES) socket.destroy();
    else if (current === 'resets' && isPastGrace) socket.resetAndDestroy();
    else if (current === 'ends' && isPastGrace) socket.end();
    else if (current !== 'stalls' && current !== 'never-answers') send();
  };

  send();
  const timer = setInterval(tick, TICK_MS);
  socket.once('close', () => clearInterval(timer));
}

/** Every frame header begins with eight set bits, so none survives this. */
function scramble(bytes: Uint8Array): Uint8Array {
  return bytes.map((byte) => byte & 0x7f);
}
