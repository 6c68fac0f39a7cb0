import type { Socket } from 'node:net';

export interface StandinRequest {
  /** `Date.now()` when it arrived. */
  at: number;
  path: string;
  /** False for a player that reads the station itself. */
  wantsMetadata: boolean;
  userAgent: string;
  /** Body bytes, metadata included. */
  bytesSent: number;
  open: boolean;
}

const MAX_HEAD_BYTES = 16 * 1024;

/** One request and its answer, on a bare socket: Node's HTTP server can't say `ICY 200 OK`. */
export class Exchange {
  readonly socket: Socket;
  readonly request: StandinRequest;

  private constructor(socket: Socket, head: string) {
    this.socket = socket;
    this.request = {
      at: Date.now(),
      path: /^\w+ ([^\s?]*)/.exec(head)?.[1] ?? '',
      wantsMetadata: /^icy-metadata: *1/im.test(head),
      userAgent: /^user-agent: *(.*)/im.exec(head)?.[1] ?? '',
      bytesSent: 0,
      open: true,
    };
    socket.once('close', () => (this.request.open = false));
  }

  static accept(socket: Socket, onRequest: (exchange: Exchange) => void): void {
    let head = '';
    const readHead = (chunk: Buffer): void => {
      head += chunk.toString('latin1');
      if (head.includes('\r\n\r\n')) {
        socket.off('data', readHead);
        onRequest(new Exchange(socket, head));
      } else if (head.length > MAX_HEAD_BYTES) socket.destroy();
    };
    socket.on('data', readHead);
    // Listeners leave by cutting the connection.
    socket.on('error', () => socket.destroy());
  }

  writeHead(statusLine: string, headers: Record<string, string | number>): void {
    const lines = Object.entries({ ...headers, 'Cache-Control': 'no-cache', Connection: 'close' });
    const head = lines.map(([name, value]) => `${name}: ${value}\r\n`).join('');
    this.socket.write(`${statusLine}\r\n${head}\r\n`);
  }

  write(bytes: Uint8Array): void {
    this.request.bytesSent += bytes.length;
    this.socket.write(bytes);
  }

  reply(status: string, headers: Record<string, string>, body: string | Uint8Array = ''): void {
    const bytes = typeof body === 'string' ? Buffer.from(body) : body;
    this.writeHead(`HTTP/1.1 ${status}`, { ...headers, 'Content-Length': bytes.length });
    this.write(bytes);
    this.socket.end();
  }

  replyNotFound(): void {
    this.reply('404 Not Found', { 'Content-Type': 'text/html' }, '<html>No such stream</html>');
  }

  redirect(url: string): void {
    this.reply('302 Found', { Location: url });
  }
}
