import { AddressBook } from '@/core/radio/address-book';
import { Playback } from '@/core/radio/playback';

export const station = (id, extra = {}) => ({
  id,
  source: 'curated',
  name: id,
  streamUrl: `http://${id}.example/live`,
  country: 'GR',
  genres: [],
  ...extra,
});

/**
 * The playback rules on a simulated clock, player and network. An address is 'ok' unless `health`
 * says 'refuses', 'hangs' or 'stalls'. `network` is 'up', 'down', or 'tunnel', which looks connected.
 */
export function simulateRadio(stations) {
  const memory = new Map();
  const radio = {
    now: 1_000_000,
    network: 'up',
    quality: 'high',
    health: new Map(),
    /** Each connection that the player made, as `{ url, at }`. */
    connections: [],
    /** Side requests that have been neither answered nor aborted. */
    openRequests: new Set(),
    content: 'nothing',
    stream: undefined,
    system: undefined,
    hasTicks: false,
    secondsHeard: 0,
    list: { id: 'list', stations },
    get state() {
      return radio.playback.store.getState();
    },
    tap: (id) =>
      radio.playback.play(
        stations.find((s) => s.id === id),
        radio.list,
      ),
    drop: () => radio.stream && (radio.stream.hasFailed = true),

    setNetwork(network) {
      const wasDown = radio.network === 'down';
      radio.network = network;
      if (network !== 'up' && radio.stream) radio.stream.isCut = true;
      if (wasDown && network !== 'down') radio.playback.noteNewNetwork();
    },
    handOver() {
      if (radio.stream) radio.stream.isCut = true;
      if (radio.network !== 'down') radio.playback.noteNewNetwork();
    },

    async pass(ms, tickMs = 100) {
      for (let left = ms; left > 0; left -= tickMs) {
        await Promise.resolve();
        radio.now += tickMs;
        const { stream } = radio;
        if (stream && isFlowing(stream) && !radio.system) stream.position += tickMs / 1000;
        radio.playback.tick();
      }
      await Promise.resolve();
    },
  };

  const isFlowing = ({ url, isCut, hasFailed }) =>
    !isCut && !hasFailed && (radio.health.get(url) ?? 'ok') === 'ok';
  const load = (content, stream) =>
    Object.assign(radio, { content, stream, system: undefined, hasTicks: content === 'waiting' });
  const request = (signal, answer) => {
    if (radio.network !== 'tunnel') return answer();
    radio.openRequests.add(signal);
    signal.addEventListener('abort', () => radio.openRequests.delete(signal));
    return new Promise(() => {});
  };

  radio.playback = new Playback({
    now: () => radio.now,
    isOnline: () => radio.network !== 'down',
    onHeard: (seconds) => (radio.secondsHeard += seconds),
    addresses: new AddressBook(
      { read: (key) => memory.get(key), write: (key, value) => memory.set(key, value) },
      () => radio.quality,
    ),
    access: {
      playerSource: (_station, { url }, signal) =>
        url.endsWith('.pls')
          ? request(signal, () =>
              radio.network === 'down' || radio.health.get(url) === 'refuses'
                ? Promise.reject(new Error('no playlist'))
                : Promise.resolve({ uri: url }),
            )
          : { uri: url },
      anythingAnswers: (_address, signal) =>
        request(signal, () => Promise.resolve(radio.network === 'up')),
    },
    output: {
      connect({ uri: url }) {
        radio.connections.push({ url, at: radio.now });
        const hasFailed = radio.network === 'down' || radio.health.get(url) === 'refuses';
        load('stream', { url, position: 0, hasFailed, isCut: radio.network !== 'up' });
        radio.hasTicks = true;
      },
      wait: () => load('waiting'),
      park: () => load('parked'),
      release: () => load('nothing'),
      setStreamSilent: (isSilent) => (radio.hasTicks = isSilent),
      read: () => ({
        condition: radio.system ?? (radio.stream?.hasFailed ? 'failed' : 'normal'),
        position: radio.stream?.position ?? 0,
      }),
    },
  });
  return radio;
}
