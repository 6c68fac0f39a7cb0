import { setImmediate as settle } from 'node:timers/promises';
import { Emitter } from '@/core/platform/emitter';
import { Playback } from '@/core/radio/playback';
import { addressesOf } from '@/core/radio/station-access';
import { Titles } from '@/core/radio/titles/titles';
import { originOf, streamNumber } from './broadcast';
import { SimulatedNetwork } from './network';
import { SimulatedPlayer } from './player';

export const urlOf = (id) => `http://${id}.example/live`;
export const station = (id, extra = {}) => ({
  id,
  source: 'curated',
  name: `Station ${id}`,
  streamUrl: urlOf(id),
  country: 'GR',
  genres: [],
  ...extra,
});

/** The playback rules and the feed, with real bytes on a simulated clock, network and player. */
export class SimulatedRadio {
  quality = 'high';
  isOnCellular = false;
  isScreenOff = false;
  playerReadsMore = false;
  bytes = { stream: 0, title: 0 };
  ticks = new Emitter();
  titles = new Titles();
  /** Each state that was shown, as "phase" or "retrying 2". */
  shown = [];
  soundSeconds = 0;
  /** Seconds without sound since the first. */
  gapSeconds = 0;

  constructor(stations = ['a', 'b', 'c'].map((id) => station(id)), { trace, usual, isPhone } = {}) {
    this.list = { id: 'list', stations };
    this.network = new SimulatedNetwork(trace, usual);
    this.player = new SimulatedPlayer(this.network, { isPhone });
    this.feedPorts = {
      now: () => 1_000_000 + Math.round(this.network.now * 1000),
      transport: this.network.transport,
      wantedQuality: () => this.quality,
      access: {
        addresses: addressesOf,
        playerSource: ({ url }) => ({ uri: url }),
        playerReadsMore: () => this.playerReadsMore,
      },
    };
    this.playback = new Playback({
      ...this.feedPorts,
      output: this.player.output,
      sinks: this.player.sinks,
      titles: this.titles,
      backendAnswers: this.network.backendAnswers,
      isOnline: () => !this.network.isDown,
      isOnCellular: () => this.isOnCellular,
      isScreenOff: () => this.isScreenOff,
      onBytes: (kind, count) => (this.bytes[kind] += count),
    });
    this.playback.store.subscribe(({ phase, retry }) =>
      this.shown.push(retry ? `${phase} ${retry}` : phase),
    );
  }

  get state() {
    return this.playback.store.getState();
  }
  get phase() {
    return this.state.phase;
  }
  get title() {
    return this.titles.store.getState().track?.rawTitle;
  }
  get urls() {
    return this.network.requests.map(({ url }) => url);
  }
  get openUrls() {
    return this.network.requests.filter(({ isOpen }) => isOpen).map(({ url }) => url);
  }
  /** How long ago the sound was broadcast. */
  get secondsBehind() {
    return this.network.now - originOf(this.player.heard.at(-1)).liveAt;
  }
  /** Each place where the sound jumped, in seconds: forward over a hole, or back into a repeat. */
  get jumps() {
    const { heard } = this.player;
    return heard
      .slice(1)
      .map((frame, n) => originOf(frame).liveAt - originOf(heard[n]).liveAt - heard[n].seconds)
      .filter((jump) => Math.abs(jump) > 1e-6);
  }

  secondsHeardOf(name) {
    const frames = this.player.heard.filter(
      (frame) => originOf(frame).stream === streamNumber(name),
    );
    return frames.reduce((sum, { seconds }) => sum + seconds, 0);
  }

  isHearing(name) {
    return (
      this.phase === 'playing' && originOf(this.player.heard.at(-1)).stream === streamNumber(name)
    );
  }

  tap(id) {
    this.playback.play(
      this.list.stations.find((one) => one.id === id),
      this.list,
    );
  }

  /** As the system reports it. Connections don't survive. */
  setOnline(isOnline) {
    this.network.isDown = !isOnline;
    if (isOnline) this.playback.noteNewNetwork();
    else this.network.tunnel(0.01, { fatal: true });
  }

  async pass(seconds, step = 0.05) {
    await settle();
    for (let left = Math.round(seconds / step); left > 0; left--) {
      const played = this.player.advance(step);
      if (this.soundSeconds > 0) this.gapSeconds += step - played;
      this.soundSeconds += played;
      this.network.advance(step);
      if (this.network.hasNews) {
        await settle();
        this.network.hasNews = false;
      }
      // A locked phone ticks four times a second.
      if (Math.round(this.network.now / step) % Math.ceil(0.25 / step) > 0) continue;
      this.playback.tick();
      this.ticks.emit();
    }
  }

  /** The seconds until `isDone`, or Infinity if that takes more than `limit`. */
  async timeUntil(isDone, limit = 60, step = 0.05) {
    const from = this.network.now;
    while (!isDone()) {
      if (this.network.now - from > limit) return Infinity;
      await this.pass(step, step);
    }
    return this.network.now - from;
  }
}

/** A radio that has played station `a` for 10 s. */
export async function playing(stations, options) {
  const radio = new SimulatedRadio(stations, options);
  radio.tap('a');
  await radio.pass(10);
  if (radio.phase !== 'playing') throw new Error(`The radio is ${radio.phase}`);
  return radio;
}
