import { request, type IncomingMessage } from 'node:http';
import { connect, isIP, type LookupFunction, type Socket } from 'node:net';
import { addAbortSignal, Duplex, pipeline } from 'node:stream';
import { connect as connectSecurely } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import type { Transport } from '@greek-radio/domain/stream/transport';
import { AddressGuard } from './address-guard';
import { hostOf } from './address-scope';
import { mendResponseHead } from './mend-response-head';
import type { ResolveHost } from './resolve-host';

/** Node's own 250 ms gives up on a distant server's first address too soon. */
const TRY_NEXT_ADDRESS_MS = 1500;

/**
 * Connects to one listed address, and to whatever the private-address guard lets it lead to.
 * Redirects are handed back, so that each hop passes the guard.
 */
export function stationTransport(listedUrl: string, resolve?: ResolveHost): Transport {
  const guard = new AddressGuard(listedUrl, resolve);

  return async (url, { headers, signal }) => {
    const addresses = await unlessAborted(guard.admit(url), signal);
    const response = await get(url, headers, addAbortSignal(signal, dial(url, addresses)));
    return {
      status: response.statusCode ?? 0,
      url,
      header: (name) => response.headers[name.toLowerCase()]?.toString() ?? null,
      body: response,
    };
  };
}

function dial(url: string, addresses: string[]): Socket {
  const { protocol, port } = new URL(url);
  const host = hostOf(url);
  const secure = protocol === 'https:';
  const lookup: LookupFunction = (_host, _options, done) => {
    const found = addresses.map((address) => ({ address, family: isIP(address) }));
    process.nextTick(done, null, found);
  };
  const options = {
    host,
    port: Number(port) || (secure ? 443 : 80),
    lookup,
    autoSelectFamily: true,
    autoSelectFamilyAttemptTimeout: TRY_NEXT_ADDRESS_MS,
  };
  return secure
    ? connectSecurely({ ...options, servername: isIP(host) ? undefined : host })
    : connect(options);
}

function get(
  url: string,
  headers: Record<string, string>,
  socket: Socket,
): Promise<IncomingMessage> {
  const address = new URL(url);
  const { path, auth } = urlToHttpOptions(address);
  const readable = pipeline(socket, mendResponseHead(), () => {});

  return new Promise((resolve, reject) => {
    let response: IncomingMessage | undefined;
    const sent = request({
      path,
      auth,
      headers: { Host: address.host, ...headers },
      createConnection: () => Duplex.from({ readable, writable: socket }),
    });
    sent.on('response', (answer) => resolve((response = answer)));
    sent.on('error', (error) => {
      reject(error);
      // Left alone, Node takes a reset for the proper end of a body that has no length.
      if (!response?.complete) response?.destroy(error);
    });
    sent.end();
  });
}

function unlessAborted<T>(work: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(signal.reason);
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    work.then(resolve, reject).finally(() => signal.removeEventListener('abort', giveUp));
  });
}
