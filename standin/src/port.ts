import { once } from 'node:events';
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';

/** A listening port that can be shut, so that connections are refused, and opened again. */
export class Port {
  readonly number: number;
  private readonly host: string;
  private readonly server: Server;
  private isOpen = true;

  private constructor(server: Server, host: string) {
    this.server = server;
    this.host = host;
    this.number = (server.address() as AddressInfo).port;
  }

  static async listen(
    host: string,
    number: number,
    onSocket?: (socket: Socket) => void,
  ): Promise<Port> {
    const server = createServer({ noDelay: true }, onSocket).listen(number, host);
    await once(server, 'listening');
    return new Port(server, host);
  }

  /** A port that was free a moment ago, and that nothing listens on now. */
  static async unused(host: string): Promise<Port> {
    const port = await Port.listen(host, 0);
    port.setOpen(false);
    return port;
  }

  get origin(): string {
    return `http://${this.host.includes(':') ? `[${this.host}]` : this.host}:${this.number}`;
  }

  setOpen(open: boolean): void {
    if (open === this.isOpen) return;
    this.isOpen = open;
    if (open) this.server.listen(this.number, this.host);
    else this.server.close();
  }
}
