import type { PlayerStatus } from '@greek-radio/domain/models/player-message';
import type { VideoResult } from '@greek-radio/domain/models/video';
import { createStore } from 'zustand';
import { logFailure } from '@/core/platform/event-log';
import { PageLink } from './page-link';
import { neighbour, shuffled, type VideoQueue } from './video-queue';
import { VideoRecovery } from './video-recovery';

/** This many broken videos in a row point to their host, which skipping will not mend. */
const MAX_SKIPS_IN_A_ROW = 5;
/** A video that has played this far from where it was loaded has got over its failure. */
const RECOVERED_AFTER_SECONDS = 2;

interface VideoState extends Pick<PlayerStatus, 'embedded' | 'position' | 'duration'> {
  /** `waiting` is for the connection. */
  state: PlayerStatus['state'] | 'waiting';
  /** Whether the page shows a frame of this video. */
  hasPicture: boolean;
  /** Absent while the player is closed. */
  video?: VideoResult;
  queue: VideoQueue;
  page?: PageLink;
}

interface SessionPorts {
  /** Silences whatever else is sounding, and then calls `start`, unless the viewer declines. */
  withSound(start: () => void): void;
  /** Rejects unless the backend gives a proper answer. */
  checkConnection(): Promise<unknown>;
  onSkipped(video: VideoResult): void;
}

const AT_START = { embedded: false, position: 0, duration: 0, hasPicture: false };

export const isRunning = ({ state }: VideoState): boolean =>
  state === 'loading' || state === 'playing' || state === 'waiting';

/** The video player's rules. The page only plays what it is told to. */
export class VideoSession {
  readonly store = createStore<VideoState>(() => ({
    ...AT_START,
    state: 'idle',
    queue: { list: 'videos', videos: [] },
  }));
  /** What the viewer last asked for. The page's reports lag behind it. */
  private wantsSound = false;
  /** The position that the page was given with the video. Absent while it doesn't hold it. */
  private loadedFrom?: number;
  /** The way past a broken video. One that the viewer chose is not skipped. */
  private skipStep?: 1 | -1;
  private skipsInARow = 0;
  private readonly recovery = new VideoRecovery({
    checkConnection: () => this.ports.checkConnection(),
    reload: () => this.load(),
    onWaiting: () => this.store.setState({ state: 'waiting' }),
    onWaitedTooLong: () => this.store.setState({ state: 'failed' }),
    onBroken: () => this.skip(),
  });

  constructor(private readonly ports: SessionPorts) {}

  /** Loads the page ahead of the first tap. */
  warmUp(): void {
    if (!this.now.page) this.openPage();
  }

  /** Gives up a page that shows nothing. */
  coolDown(): void {
    if (this.now.video) return;
    this.now.page?.end();
    this.store.setState({ page: undefined });
  }

  /** The video that is open already goes on from where it is. */
  play(video: VideoResult, queue: VideoQueue): void {
    if (video.videoId === this.now.video?.videoId) return this.resume();
    this.store.setState({ queue });
    this.start(video);
  }

  playAll(queue: VideoQueue): void {
    this.store.setState({ queue });
    this.start(queue.videos[0], 1);
  }

  /** Takes a list's present videos as the queue. A shuffled one stays shuffled. */
  follow(queue: VideoQueue): void {
    const { isShuffled, videos } = this.now.queue;
    this.store.setState({ queue: isShuffled ? shuffled(queue, videos) : queue });
  }

  next(): void {
    this.start(neighbour(this.now, 1), 1);
  }

  previous(): void {
    this.start(neighbour(this.now, -1), -1);
  }

  pause(): void {
    this.wantsSound = false;
    this.recovery.reset();
    if (!isRunning(this.now)) return;
    this.now.page?.send({ type: 'pause' });
    this.store.setState({ state: 'paused' });
  }

  /** Goes on after a pause or a failure, and starts again after the end. */
  resume(): void {
    if (this.now.state === 'playing' || this.now.state === 'loading') return;
    if (this.now.state === 'ended') return this.start(this.now.video);
    this.withSound(() => {
      if (this.loadedFrom === undefined) return this.load();
      this.now.page?.send({ type: 'play' });
      this.store.setState({ state: 'loading' });
    });
  }

  seek(position: number): void {
    const { page, state } = this.now;
    page?.send({ type: 'seek', seconds: position });
    this.store.setState({ position, state: state === 'ended' ? 'paused' : state });
  }

  /** The network is back. A download that began on the old one may never say that it is dead. */
  noteOnline(): void {
    if (this.now.state === 'waiting' || this.now.state === 'loading') this.load();
  }

  /** A page that is ready stays, for the next tap. */
  close(): void {
    const { page } = this.now;
    this.recovery.reset();
    this.store.setState({ ...AT_START, state: 'idle', video: undefined });
    if (page?.isReady) page.send({ type: 'stop' });
    else this.coolDown();
  }

  private get now(): VideoState {
    return this.store.getState();
  }

  private withSound(start: () => void): void {
    this.ports.withSound(() => {
      this.wantsSound = true;
      this.recovery.reset();
      start();
    });
  }

  private start(video: VideoResult | undefined, skipStep?: 1 | -1, skipsInARow = 0): void {
    if (!video) return;
    this.withSound(() => {
      this.skipStep = skipStep;
      this.skipsInARow = skipsInARow;
      this.store.setState({ ...AT_START, state: 'loading', video });
      this.load();
    });
  }

  private load(): void {
    const { video, page, position, duration } = this.now;
    if (!video) return;
    // A live stream has no place to return to.
    const from = duration > 0 ? position : 0;
    this.recovery.cancel();
    this.loadedFrom = from;
    if (!page && from === 0) this.openPage(video.videoId);
    else (page ?? this.openPage()).send({ type: 'load', videoId: video.videoId, from });
    this.store.setState({ state: 'loading', hasPicture: false });
  }

  private openPage(videoId?: string): PageLink {
    const page = new PageLink(videoId, {
      onStatus: (status) => this.hear(status),
      onLost: (cause) => {
        this.store.setState({ page: undefined });
        this.noteFailure(cause);
      },
    });
    this.store.setState({ page });
    return page;
  }

  private hear({ videoId, state, embedded, position, duration, cause }: PlayerStatus): void {
    const { video, page, hasPicture } = this.now;
    if (videoId !== video?.videoId || state === 'idle' || this.loadedFrom === undefined) return;
    if (state === 'failed') return this.noteFailure(cause);
    // Only the app starts the sound: a headset's Play must not set it going over the radio.
    if (!this.wantsSound && (state === 'playing' || state === 'loading')) {
      return page?.send({ type: 'pause' });
    }
    const hasJustEnded = state === 'ended' && this.now.state !== 'ended';
    // Until the page has opened the video, it knows less of the viewer's place than we do.
    const place = duration > 0 || state === 'playing' ? { position, duration } : {};
    this.store.setState({
      state,
      embedded,
      ...place,
      hasPicture: hasPicture || state === 'playing',
    });
    if (state === 'playing' && Math.abs(position - this.loadedFrom) > RECOVERED_AFTER_SECONDS) {
      this.recovery.reset();
    }
    if (hasJustEnded && this.wantsSound) this.next();
  }

  /** One that was paused is loaded again by the next Play. */
  private noteFailure(cause: string | undefined): void {
    logFailure('The video player', cause);
    this.loadedFrom = undefined;
    this.store.setState({ hasPicture: false });
    if (this.now.state !== 'playing' && this.now.state !== 'loading') return;
    this.store.setState({ state: 'loading' });
    this.recovery.noteFailure();
  }

  private skip(): void {
    const { video } = this.now;
    const following = this.skipStep && neighbour(this.now, this.skipStep);
    this.store.setState({ state: 'failed' });
    if (!video || !following || this.skipsInARow >= MAX_SKIPS_IN_A_ROW) return;
    this.ports.onSkipped(video);
    this.start(following, this.skipStep, this.skipsInARow + 1);
  }
}
