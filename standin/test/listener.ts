import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { probeStream, type ProbeResult } from '@greek-radio/domain/stream/probe-stream';
import type { Transport } from '@greek-radio/domain/stream/transport';

const PATIENCE_MS = 20_000;

const fetchTransport: Transport = async (url, init) => {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const body = response.body ?? new Blob().stream();
  return { status: response.status, url, header: (name) => response.headers.get(name), body };
};

export function probe(url: string): Promise<ProbeResult> {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  return probeStream(fetchTransport, url, { signal, station: { name: 'Stand-in', country: 'GR' } });
}

export async function until(condition: () => unknown): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${condition}`);
    await sleep(20);
  }
}

/** A request on a bare socket, which shows exactly what was sent and how it ended. */
export class Listener {
  received = Buffer.alloc(0);
  /** "end" for a clean close, otherwise the error's code. */
  ending: string | undefined;

  constructor(url: string, header = 'Icy-MetaData: 1') {
    const { hostname, port, pathname } = new URL(url);
    connect(Number(port), hostname)
      .on('data', (chunk: Buffer) => (this.received = Buffer.concat([this.received, chunk])))
      .on('end', () => (this.ending ??= 'end'))
      .on('error', (error: NodeJS.ErrnoException) => (this.ending ??= error.code))
      .write(`GET ${pathname} HTTP/1.1\r\n${header}\r\n\r\n`);
  }

  get body(): Buffer {
    return this.received.subarray(this.received.indexOf('\r\n\r\n') + 4);
  }

  async hasBurst(): Promise<this> {
    await until(() => this.body.length >= 64 * 1024);
    return this;
  }
}
