// Stations and our backend behind the benchmark's link, on a simulated clock. A request that begins
// in a tunnel is answered when its handshake gets through, as a real one is.
import { LinkModel } from '../../../../bench/networks/link-model';
import { fixedAnswer, liveAnswer } from './broadcast';

const BACKEND = 'http://backend.example/stations';

/**
 * A server in `servers` is a live broadcast, unless it has a `body`, a `status`, or a `fault` of
 * 'refuses' or 'hangs'. One that is not listed is as `usual`.
 */
export class SimulatedNetwork {
  /** In seconds. */
  now = 0;
  /** The phone has no network, and knows it. */
  isDown = false;
  servers = new Map([[BACKEND, { headers: { 'content-type': 'application/json' }, body: '[]' }]]);
  /** Each request to a station, as `{ url, at, isOpen, receivedBytes, byPlayer }`. */
  requests = [];
  open = new Set();
  /** Something happened that promises have yet to pass on. */
  hasNews = false;

  constructor(trace, usual) {
    this.trace = { ...trace, gaps: [...(trace?.gaps ?? [])] };
    this.link = new LinkModel(this.trace);
    this.usual = usual;
  }

  get backend() {
    return this.server(BACKEND);
  }

  server(url) {
    if (!this.servers.has(url)) this.servers.set(url, { ...this.usual });
    return this.servers.get(url);
  }

  /** Changes a server, and cuts its listeners off. */
  change(url, changes) {
    Object.assign(this.server(url), changes);
    if (changes.fault !== 'hangs') this.cut('reset', url);
  }

  cut(how, url) {
    for (const exchange of this.open) {
      if ((url ?? exchange.url) === exchange.url) exchange.connection.serverEnded(how, this.now);
    }
  }

  tunnel(seconds, { fatal = false } = {}) {
    this.trace.gaps.push({ at: this.now, seconds, fatal });
  }

  advance(seconds) {
    this.now += seconds;
    for (const { answer, connection, url } of this.open) {
      if (answer && this.server(url).fault !== 'hangs') this.send(answer, connection);
    }
    this.link.advance(this.now);
  }

  /** `listener` gets `onHead(status, headers)`, `onBytes(bytes)` and `onEnd(how)`. Returns what closes it. */
  request(url, { wantsTitles, byPlayer }, listener) {
    const exchange = { url, at: this.now, isOpen: true, receivedBytes: 0, byPlayer };
    const close = () => {
      exchange.isOpen = false;
      exchange.connection?.playerLeft(this.now);
      this.open.delete(exchange);
      this.hasNews = true;
    };
    const finish = (how) => {
      close();
      listener.onEnd(how);
    };
    if (url !== BACKEND) this.requests.push(exchange);
    if (this.isDown) {
      finish('reset');
      return close;
    }

    let hasHead = false;
    this.open.add(exchange);
    exchange.connection = this.link.open(url === BACKEND ? 'backend' : 'station', this.now, {
      connectServer: () => this.answer(exchange, wantsTitles),
      dropServer: () => (exchange.answer = undefined),
      finish,
      deliver: (bytes) => {
        this.hasNews = true;
        if (!hasHead) {
          hasHead = true;
          const [head] = Buffer.from(bytes).toString('latin1').split('\r\n\r\n');
          const [statusLine, ...lines] = head.split('\r\n');
          const headers = lines
            .map((line) => line.split(': '))
            .map(([name, value]) => [name.toLowerCase(), value]);
          listener.onHead(Number(statusLine.split(' ')[1]), Object.fromEntries(headers));
          bytes = bytes.subarray(head.length + 4);
        }
        exchange.receivedBytes += bytes.length;
        listener.onBytes(bytes);
      },
    });
    return close;
  }

  answer(exchange, wantsTitles) {
    const { url, connection } = exchange;
    const server = this.server(url);
    if (server.fault === 'hangs') return;
    if (server.fault === 'refuses') return connection.serverEnded('reset', this.now);
    const isLive = server.body === undefined && !server.status;
    const answer = isLive
      ? liveAnswer(url, server, wantsTitles, this.now)
      : fixedAnswer(server, this.now);
    exchange.answer = answer;
    const headers = Object.entries(answer.headers);
    const head = [`HTTP/1.0 ${server.status || 200} X`, ...headers.map((line) => line.join(': '))];
    connection.serverSent(Buffer.from(`${head.join('\r\n')}\r\n\r\n`), this.now);
    this.send(answer, connection);
  }

  send(answer, connection) {
    if (answer.isOver) return;
    connection.serverSent(answer.take(this.now), this.now);
    if (answer.isOver) connection.serverEnded('closed', this.now);
  }

  transport = (url, { headers, signal }) =>
    new Promise((resolve, reject) => {
      const queue = [];
      let wake;
      const push = (item) => {
        queue.push(item);
        wake?.();
      };
      const next = () => {
        if (queue.length === 0) return new Promise((woken) => (wake = woken)).then(next);
        const item = queue.shift();
        if (item === 'reset') return Promise.reject(new Error('Connection reset'));
        return Promise.resolve({ done: item === 'closed', value: item });
      };
      const onEnd = (how) => {
        reject(new Error('Connection refused'));
        push(how);
      };
      const body = { [Symbol.asyncIterator]: () => ({ next }) };
      const close = this.request(
        url,
        { wantsTitles: 'Icy-MetaData' in headers },
        {
          onHead: (status, found) =>
            resolve({ status, url, header: (name) => found[name] ?? null, body }),
          onBytes: push,
          onEnd,
        },
      );
      signal.addEventListener('abort', () => {
        close();
        onEnd('reset');
      });
    });

  backendAnswers = (signal) =>
    this.transport(BACKEND, { headers: {}, signal }).then(
      ({ header }) => header('content-type') === 'application/json',
      () => false,
    );
}
