import { logFailure } from '@/core/platform/event-log';
import { CONTENT_TYPES, type AudioPiece, type Sink, type SinkEvents } from '../feed/sink';

const HOST = '127.0.0.1';
const MAX_SOCKETS = 8;
const MAX_REQUEST_LENGTH = 8192;

/** What Node's sockets and react-native-tcp-socket's have in common. */
interface Socket {
  readonly destroyed: boolean;
  on(event: 'data' | 'end' | 'close' | 'error', listener: (detail?: unknown) => void): unknown;
  write(data: string | Uint8Array, encoding: undefined, onWritten: () => void): unknown;
  destroy(): unknown;
}

interface Server {
  readonly listening: boolean;
  on(event: 'error', listener: (error: unknown) => void): unknown;
  listen(options: { port: number; host: string }, onListening: () => void): unknown;
  address(): { port?: number } | string | null;
  close(): unknown;
}

interface Reader {
  /** Undefined once it has asked for the audio. */
  request?: string;
  unwritten: number;
}

/** A phone's sink: it serves the feed on 127.0.0.1, as a station would, to whoever knows the path. */
export class LocalListener implements Sink {
  private readonly server: Server;
  private readonly readers = new Map<Socket, Reader>();
  /** What a new reader gets: everything until the sound starts, then only what none has had. */
  private backlog: AudioPiece[] = [];
  private contentType?: string;
  private writtenSeconds = 0;
  private sentSeconds = 0;
  private position = 0;
  /** Where position 0 is in what was written, and where it will be if the player starts over. */
  private origin = { present: 0, next: 0 };
  private state: 'open' | 'finished' | 'closed' = 'open';

  constructor(
    createServer: (onSocket: (socket: Socket) => void) => Server,
    private readonly secret: string,
    private readonly events: SinkEvents,
  ) {
    this.server = createServer((socket) => this.admit(socket));
    this.server.on('error', (error) => this.state !== 'closed' && events.onError(error));
    this.server.listen({ port: 0, host: HOST }, () => {
      if (this.state === 'closed') this.server.close();
      else if (this.contentType) this.announce();
    });
  }

  write(piece: AudioPiece): void {
    const isFirst = !this.contentType;
    this.contentType = CONTENT_TYPES[piece.codec];
    this.writtenSeconds += piece.seconds;
    this.backlog.push(piece);
    for (const [socket, { request }] of this.readers) {
      if (request !== undefined) continue;
      this.send(socket, piece.bytes);
      this.sentSeconds = this.writtenSeconds;
    }
    if (isFirst && this.server.address()) this.announce();
  }

  finish(): void {
    this.state = 'finished';
    for (const [socket, { request, unwritten }] of this.readers) {
      if (request === undefined && unwritten === 0) this.drop(socket);
    }
  }

  secondsPlayed(position: number): number {
    // Android's player reconnects by itself after a broken socket, and counts from 0 again.
    if (position < this.position || this.position === 0) this.origin.present = this.origin.next;
    this.position = position;
    if (position > 0 && this.sentSeconds === this.writtenSeconds) this.backlog = [];
    return this.origin.present + position;
  }

  close(): void {
    this.state = 'closed';
    for (const socket of this.readers.keys()) this.drop(socket);
    // Android's module crashes on a second close, and the library makes one itself after an error.
    if (this.server.listening) this.server.close();
  }

  private announce(): void {
    const { port } = this.server.address() as { port: number };
    this.events.onReady(`http://${HOST}:${port}/${this.secret}`);
  }

  private admit(socket: Socket): void {
    const reader: Reader = { request: '', unwritten: 0 };
    // Android's module also crashes on a write to a socket that has ended.
    for (const event of ['end', 'close', 'error'] as const)
      socket.on(event, () => this.drop(socket));
    socket.on(
      'error',
      (error) => this.state === 'open' && logFailure("The player's socket", error),
    );
    if (this.state === 'closed') return this.drop(socket);
    this.readers.set(socket, reader);
    if (this.readers.size > MAX_SOCKETS) {
      const [stranger] = [...this.readers].find(([, { request }]) => request !== undefined)!;
      this.drop(stranger);
    }

    socket.on('data', (data) => {
      if (reader.request === undefined || !this.readers.has(socket)) return;
      reader.request += String(data);
      if (reader.request.length > MAX_REQUEST_LENGTH) return this.drop(socket);
      if (!reader.request.includes('\r\n\r\n')) return;
      if (!reader.request.startsWith(`GET /${this.secret} `)) return this.drop(socket);
      reader.request = undefined;
      this.serve(socket);
    });
  }

  /** A probe for a range gets the stream too, which is how iOS learns that it is live. */
  private serve(socket: Socket): void {
    const head = [
      `Content-Type: ${this.contentType}`,
      'Cache-Control: no-store',
      'Connection: close',
    ];
    this.send(socket, `HTTP/1.0 200 OK\r\n${head.join('\r\n')}\r\n\r\n`);
    this.origin.next = this.backlog.reduce((at, { seconds }) => at - seconds, this.writtenSeconds);
    for (const { bytes } of this.backlog) this.send(socket, bytes);
    this.sentSeconds = this.writtenSeconds;
  }

  private send(socket: Socket, data: string | Uint8Array): void {
    const reader = this.readers.get(socket);
    if (!reader || socket.destroyed) return;
    reader.unwritten += 1;
    socket.write(data, undefined, () => {
      reader.unwritten -= 1;
      if (this.state === 'finished' && reader.unwritten === 0) this.drop(socket);
    });
  }

  private drop(socket: Socket): void {
    this.readers.delete(socket);
    socket.destroy();
  }
}
