// A player and its sinks on a simulated clock. It keeps every frame that it has played.
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';

/** It starts, and starts again after running dry, with this much in hand. */
const START_SECONDS = 1;

export class SimulatedPlayer {
  /** 'released', 'waiting', 'parked' or 'loaded'. */
  content = 'released';
  /** 'work', 'missing', 'refuse' or 'are-never-read'. */
  sinksDo = 'work';
  isPausedBySystem = false;
  heard = [];
  openSinks = new Set();
  /** The longest that it has held without playing, in seconds. */
  mostHeld = 0;

  constructor(network, { isPhone = true } = {}) {
    Object.assign(this, { network, isPhone });
  }

  sinks = {
    carries: () => true,
    open: ({ onReady, onError }) => {
      if (this.sinksDo === 'missing') throw new Error('No such module');
      const source = newSource();
      const sink = {
        write: ({ bytes, seconds }) => {
          if (this.sinksDo !== 'are-never-read') source.add(bytes);
          source.written += seconds;
          this.mostHeld = Math.max(this.mostHeld, source.written - source.position);
        },
        ...(this.isPhone && { finish: () => (source.isComplete = true) }),
        secondsPlayed: (position) => position,
        close: () => this.openSinks.delete(sink),
        announce: () => {
          sink.announce = undefined;
          if (this.sinksDo === 'refuse') onError(new Error('Permission denied'));
          else onReady(source);
        },
      };
      this.openSinks.add(sink);
      return sink;
    },
  };

  output = {
    wait: () => this.load('waiting'),
    park: () => this.load('parked'),
    release: () => this.load('released'),
    connect: ({ uri }) => this.load('loaded', typeof uri === 'string' ? this.download(uri) : uri),
    read: () => {
      const { position = 0, frames = [], isComplete, error, isRunning } = this.source ?? {};
      const reading = { position, isLoaded: position > 0 || frames.length > 0 };
      if (this.isPausedBySystem) return { ...reading, condition: 'paused' };
      if (error) return { ...reading, condition: 'failed', cause: error };
      if (isComplete && frames.length === 0) return { ...reading, condition: 'ended' };
      return { ...reading, condition: isRunning ? 'normal' : 'buffering' };
    },
  };

  get isDirect() {
    return Boolean(this.source?.close);
  }

  load(content, source) {
    this.source?.close?.();
    Object.assign(this, { content, source, isPausedBySystem: false });
  }

  download(url) {
    // Whatever the format, the player's own reading of it is a broadcast like any other.
    const source = newSource();
    this.givenUrl = url;
    source.close = this.network.request(
      this.network.server(url).playsAs ?? url,
      { byPlayer: true },
      {
        onHead: (status) => status === 200 || (source.error = `Status ${status}`),
        onBytes: source.add,
        onEnd: (how) =>
          how === 'closed' ? (source.isComplete = true) : (source.error = 'Source error'),
      },
    );
    return source;
  }

  /** Returns the seconds of sound. */
  advance(seconds) {
    for (const sink of this.openSinks) sink.announce?.();
    const { source } = this;
    if (!source || source.error || this.isPausedBySystem) return 0;
    source.isRunning ||= source.isComplete || source.held - source.position >= START_SECONDS;
    if (!source.isRunning) return 0;

    const played = Math.min(seconds, source.held - source.position);
    source.position += played;
    while (source.frames[0]?.endsAt <= source.position + 1e-6)
      this.heard.push(source.frames.shift());
    source.isRunning = played === seconds;
    return played;
  }
}

function newSource() {
  const reader = new FrameReader();
  const source = { frames: [], held: 0, written: 0, position: 0 };
  source.add = (bytes) => {
    for (const frame of reader.push(bytes)) {
      source.held += frame.seconds;
      source.frames.push(Object.assign(frame, { endsAt: source.held }));
    }
  };
  return source;
}
