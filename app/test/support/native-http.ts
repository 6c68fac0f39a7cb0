// The phones' own HTTP clients, on real sockets. Node's is stricter than either.
import { connect } from 'node:net';

/**
 * `listener` gets `onHead({ status, url, headers })`, `onBytes(bytes)` and `onEnd(error)`. A header
 * line with no colon has an empty name, as in OkHttp. Returns what cancels the request.
 */
export function nativeRequest(url, { method = 'GET', headers, acceptsIcy }, listener) {
  const { hostname, port, host, pathname, search } = new URL(url);
  if (!hostname.startsWith('127.')) {
    queueMicrotask(() => listener.onEnd(new Error(`A test tried to reach ${hostname}`)));
    return () => undefined;
  }

  const socket = connect(Number(port || 80), hostname);
  let cancel = () => socket.destroy();
  let opening = Buffer.alloc(0);
  const lines = [['Host', host], ...headers].map((line) => `${line.join(': ')}\r\n`);
  socket.write(`${method} ${pathname}${search} HTTP/1.0\r\n${lines.join('')}\r\n`);
  socket.on('error', listener.onEnd);
  socket.on('end', () => listener.onEnd(opening && new Error('Unexpected end of stream')));
  socket.on('data', (bytes) => {
    if (!opening) return listener.onBytes(bytes);
    opening = Buffer.concat([opening, bytes]);
    const headEnd = opening.indexOf('\r\n\r\n');
    if (headEnd < 0) return;
    const [statusLine, ...lines] = opening.toString('latin1', 0, headEnd).split('\r\n');
    const body = opening.subarray(headEnd + 4);
    opening = undefined;
    if (statusLine.startsWith('ICY') && !acceptsIcy) {
      return socket.destroy(new Error('cannot parse response'));
    }
    const found = lines.map((line) => /^(.+?): *(.*)/.exec(line)?.slice(1) ?? ['', line]);
    const location = found.find(([name]) => name.toLowerCase() === 'location')?.[1];
    if (location) {
      socket.destroy();
      cancel = nativeRequest(
        new URL(location, url).href,
        { method, headers, acceptsIcy },
        listener,
      );
      return;
    }
    listener.onHead({ status: Number(statusLine.split(' ')[1]), url, headers: found });
    if (!socket.destroyed) listener.onBytes(body);
  });
  return () => cancel();
}
