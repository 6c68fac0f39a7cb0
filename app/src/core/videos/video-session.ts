import type { PlayerStatus } from '@greek-radio/domain/models/player-message';
import type { VideoResult } from '@greek-radio/domain/models/video';
import { createStore } from 'zustand';
import { PageLink } from './page-link';

/** This many failures in a row point to the connection, which skipping will not mend. */
const MAX_SKIPS_IN_A_ROW = 5;

interface VideoState extends Omit<PlayerStatus, 'key' | 'videoId'> {
  /** Absent while the player is closed. */
  video?: VideoResult;
  /** What next and previous follow. */
  queue: readonly VideoResult[];
  page?: PageLink;
}

interface SessionPorts {
  /** Silences whatever else is sounding. */
  takeSound(): void;
  onSkipped(video: VideoResult): void;
}

const AT_START = { embedded: false, position: 0, duration: 0 };

export const isRunning = ({ state }: VideoState): boolean =>
  state === 'loading' || state === 'playing';

/** A video that is not in the queue leads to the queue's first. */
export function neighbour({ video, queue }: VideoState, step: 1 | -1): VideoResult | undefined {
  return queue[queue.findIndex(({ videoId }) => videoId === video?.videoId) + step];
}

/** The video player's rules. The page only plays what it is told to. */
export class VideoSession {
  readonly store = createStore<VideoState>(() => ({ ...AT_START, state: 'idle', queue: [] }));
  /** What the viewer last asked for. The page's reports lag behind it. */
  private wantsSound = false;
  private skipsFailures = false;
  private skipsInARow = 0;

  constructor(private readonly ports: SessionPorts) {}

  /** Loads the page ahead of the first tap. */
  warmUp(): void {
    if (!this.now.page) this.openPage();
  }

  play(video: VideoResult, queue: readonly VideoResult[]): void {
    this.skipsFailures = false;
    this.follow(queue);
    this.start(video);
  }

  /** Plays a list from its top, skipping the videos that fail. */
  playAll(queue: readonly VideoResult[]): void {
    this.skipsFailures = true;
    this.skipsInARow = 0;
    this.follow(queue);
    this.start(queue[0]);
  }

  follow(queue: readonly VideoResult[]): void {
    this.store.setState({ queue });
  }

  next(): void {
    this.start(neighbour(this.now, 1));
  }

  previous(): void {
    this.start(neighbour(this.now, -1));
  }

  pause(): void {
    this.wantsSound = false;
    if (!isRunning(this.now)) return;
    this.now.page?.send({ type: 'pause' });
    this.store.setState({ state: 'paused' });
  }

  /** Goes on after a pause, and starts again after the end or a failure. */
  resume(): void {
    const { state, page, video } = this.now;
    if (state !== 'paused' || !page) return this.start(video);
    this.takeSound();
    page.send({ type: 'play' });
    this.store.setState({ state: 'loading' });
  }

  seek(seconds: number): void {
    const { page, duration, state } = this.now;
    const position = Math.min(Math.max(seconds, 0), duration);
    page?.send({ type: 'seek', seconds: position });
    this.store.setState({ position, state: state === 'ended' ? 'paused' : state });
  }

  /** A page that is ready stays, for the next tap. */
  close(): void {
    if (this.now.page?.isReady) this.now.page.send({ type: 'stop' });
    else this.dropPage();
    this.store.setState({ ...AT_START, state: 'idle', video: undefined });
  }

  dropPage(): void {
    this.now.page?.end();
    this.store.setState({ page: undefined });
  }

  private get now(): VideoState {
    return this.store.getState();
  }

  private takeSound(): void {
    this.ports.takeSound();
    this.wantsSound = true;
  }

  private start(video: VideoResult | undefined): void {
    if (!video) return;
    const { page } = this.now;
    this.takeSound();
    if (page?.isReady) page.send({ type: 'load', videoId: video.videoId });
    else this.openPage(video.videoId);
    this.store.setState({ ...AT_START, state: 'loading', video });
  }

  private openPage(videoId?: string): void {
    this.now.page?.end();
    const page = new PageLink(videoId, {
      onStatus: (status) => this.hear(status),
      onLost: () => {
        this.store.setState({ page: undefined, state: this.now.video ? 'failed' : 'idle' });
      },
    });
    this.store.setState({ page });
  }

  private hear({ videoId, state, embedded, position, duration }: PlayerStatus): void {
    const { video, page } = this.now;
    if (!video || videoId !== video.videoId || state === 'idle') return;
    // Only the app starts the sound: a headset's Play must not set it going over the radio.
    if (!this.wantsSound && (state === 'playing' || state === 'loading')) {
      return page?.send({ type: 'pause' });
    }
    const isNews = state !== this.now.state && this.wantsSound;
    this.store.setState({ state, embedded, position, duration });
    if (state === 'playing') this.skipsInARow = 0;
    if (state === 'ended' && isNews) this.next();
    if (state === 'failed' && isNews) this.skip(video);
  }

  private skip(failed: VideoResult): void {
    if (!this.skipsFailures || !neighbour(this.now, 1)) return;
    if (++this.skipsInARow > MAX_SKIPS_IN_A_ROW) return;
    this.ports.onSkipped(failed);
    this.next();
  }
}
