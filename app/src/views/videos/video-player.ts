import { createContext, use } from 'react';
import { AppState } from 'react-native';
import type { Services } from '@/core/use-services';
import { VideoSession } from '@/core/videos/video-session';
import { videosText } from '@/locales/videos';
import { RadioBreak } from '@/views/recordings/radio-break';

/** Long enough for a new screen to be drawn first, and to ask for the page that the last one held. */
const WARM_UP_DELAY_MS = 250;

/** The app's one video session, and the terms on which it shares the phone with the radio. */
export class VideoPlayer {
  readonly session: VideoSession;
  private readonly radioBreak: RadioBreak;
  private readonly silence = (): void => this.session.pause();
  private hasSound = false;
  private wishesForPage = 0;
  private warmUpTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: Services) {
    const { settings, toasts, videos } = services;
    this.radioBreak = new RadioBreak(services);
    this.session = new VideoSession({
      withSound: (start) => this.withSound(start),
      checkConnection: () => videos.lookUp(this.session.store.getState().video?.videoId ?? ''),
      onSkipped: ({ title }) => toasts.show({ text: settings.text(videosText).skipped(title) }),
    });
  }

  /** Pauses the radio and calls `start`. During a broadcast recording, the viewer may decline. */
  withSound(start?: () => void, onDeclined?: () => void): void {
    const { recordingGuard, soundFocus } = this.services;
    recordingGuard.ask(() => {
      this.hasSound = true;
      this.radioBreak.begin();
      soundFocus.claim(this.silence);
      start?.();
      // A slow answer can bring the video after the viewer has left.
      if (AppState.currentState === 'background') this.session.pause();
    }, onDeclined);
  }

  /** Offers to resume the radio, if a video paused it. */
  close(): void {
    if (!this.hasSound) return;
    this.hasSound = false;
    this.session.close();
    this.services.soundFocus.release(this.silence);
    this.radioBreak.end();
    this.reviewPageSoon();
  }

  /** Keeps the page loaded for a tap that is likely to come. Returns what withdraws the wish. */
  keepWarm(): () => void {
    this.wishesForPage += 1;
    this.reviewPageSoon();
    return () => {
      this.wishesForPage -= 1;
      this.reviewPageSoon();
    };
  }

  /** Follows the app's coming and going, and the network's. Returns what ends it all. */
  run(): () => void {
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'background') return this.reviewPageSoon();
      this.session.pause();
      // A web view's memory would make the system likelier to end the radio.
      this.session.coolDown();
    });
    const stopWatching = this.services.network.store.subscribe(({ online }, before) => {
      if (!online || before.online) return;
      this.session.noteOnline();
      this.reviewPageSoon();
    });
    return () => {
      appState.remove();
      stopWatching();
      clearTimeout(this.warmUpTimer);
      this.session.close();
      this.session.coolDown();
    };
  }

  private reviewPageSoon(): void {
    clearTimeout(this.warmUpTimer);
    this.warmUpTimer = setTimeout(() => {
      if (this.wishesForPage > 0 && AppState.currentState !== 'background') this.session.warmUp();
      else this.session.coolDown();
    }, WARM_UP_DELAY_MS);
  }
}

export const VideoPlayerContext = createContext<VideoPlayer | undefined>(undefined);

export function useVideoPlayer(): VideoPlayer {
  const player = use(VideoPlayerContext);
  if (!player) throw new Error('useVideoPlayer needs a VideoHost above it');
  return player;
}
