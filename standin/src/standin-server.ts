import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { sourceAudioDir } from './audio-library';
import { Exchange } from './exchange';
import { Port } from './port';
import { Standin, type StandinOptions } from './standin';

export type { StandinRequest } from './exchange';
export type { Fault } from './fault';
export type { Standin, StandinOptions };

export interface StandinServerOptions {
  host?: string;
  /** Puts every station on this one port. */
  port?: number;
  /** The folder of encoded tunes; by default data/standin in the source tree. */
  audioDir?: string;
}

export interface StandinServer {
  add(id: string, options?: StandinOptions): Standin;
  close(): Promise<void>;
}

/**
 * A station gets a port of its own, so that it alone can refuse connections. Ports can't be opened
 * synchronously, so this many are kept ready. Stations added beyond that in one go share a port,
 * and refuse by redirecting to a shut one.
 */
const SPARE_PORTS = 32;

export async function startStandins(options: StandinServerOptions = {}): Promise<StandinServer> {
  const { host = '127.0.0.1', port, audioDir = sourceAudioDir() } = options;
  const standins = new Map<string, Standin>();
  const sockets = new Set<Socket>();
  const opened: Promise<Port>[] = [];
  const spares: Port[] = [];

  function serve(socket: Socket): void {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
    Exchange.accept(socket, (exchange) => {
      const [, key = '', name = ''] = exchange.request.path.split('/');
      const standin = standins.get(key);
      if (standin) standin.answer(exchange, name);
      else exchange.replyNotFound();
    });
  }

  function listen(number: number): Promise<Port> {
    const opening = Port.listen(host, number, serve);
    opened.push(opening);
    return opening;
  }

  async function addSpare(): Promise<void> {
    spares.push(await listen(0));
  }

  const sharedPort = await listen(port ?? 0);
  if (!port) await Promise.all(Array.from({ length: SPARE_PORTS }, addSpare));
  // The near end of a connection refuses others, and unlike a free port is handed to no listener.
  const placeholder = connect(sharedPort.number, host).on('error', () => {});
  await once(placeholder, 'connect');
  const refusingUrl = sharedPort.origin.replace(/\d+$/, String(placeholder.localPort));

  return {
    add(id, standinOptions = {}) {
      const key = encodeURIComponent(id);
      if (standins.has(key)) throw new Error(`There is already a stand-in with the id "${id}"`);
      const ownPort = spares.shift();
      if (ownPort) void addSpare();
      const site = ownPort ? { port: ownPort } : { port: sharedPort, refusingUrl };
      const standin = new Standin(id, standinOptions, { ...site, audioDir });
      standins.set(key, standin);
      return standin;
    },

    async close() {
      placeholder.destroy();
      for (const listener of await Promise.all(opened)) listener.setOpen(false);
      const closings = [...sockets].map(
        (socket) => new Promise((resolve) => socket.destroy().once('close', resolve)),
      );
      await Promise.all(closings);
    },
  };
}
