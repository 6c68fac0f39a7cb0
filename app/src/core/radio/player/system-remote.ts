import {
  createAudioPlaylist,
  type AudioMetadata,
  type AudioPlayer,
  type AudioPlaylist,
} from 'expo-audio';
import { Platform } from 'react-native';
import { logFailure } from '@/core/platform/event-log';
import longSilence from '../../../../assets/long-silence.m4a';
import silence from '../../../../assets/silence.wav';
import { platformPlayer } from './platform-player';
import type { Remote, RemotePorts } from './remote';

const IS_ANDROID = Platform.OS === 'android';
/** On Android, Previous only restarts a clip that is 3 s in. iOS pauses for a moment at each loop. */
const CLIP = IS_ANDROID ? silence : longSilence;
const MIDDLE = 1;
const TICK_MS = 250;
/** Long enough for Android to have bound its playback service. */
const SESSION_HANDOVER_MS = 1000;
const CONTROLS = { isLiveStream: true, showNextTrack: true, showPreviousTrack: true };

/**
 * expo-audio passes no button on to JavaScript, and only a playlist has next and previous. So the
 * lock screen is given three silent clips, of which the middle one loops while sound is wanted.
 * What happens to that playlist tells which button was pressed, and its events are the ticks.
 */
export class SystemRemote implements Remote {
  private playlist?: AudioPlaylist;
  private isOn = false;
  /** Since the last review, an event has said that it plays (true) or that it doesn't (false). */
  private lastReport?: boolean;
  private firstRanAt?: number;
  private confirmedAt = -Infinity;
  private stillSince?: number;
  private holder?: AudioPlayer | AudioPlaylist;
  private metadata?: AudioMetadata;

  constructor(private readonly ports: RemotePorts) {}

  start(): void {
    if (this.isOn) return;
    // After a car's Stop, only the system's own Play can prepare it again.
    if (IS_ANDROID && this.playlist && !this.playlist.isLoaded && !this.playlist.isBuffering)
      this.release();
    this.isOn = true;
    this.stillSince = undefined;
    (this.playlist ??= this.createPlaylist()).play();
  }

  /** Nothing resumes after a call, since the library can't tell that the headphones have gone. */
  pause(): void {
    this.isOn = false;
    this.playlist?.pause();
    if (IS_ANDROID) return;
    // iOS resumes what a call interrupted, whatever it was told meanwhile.
    this.release();
    this.playlist = this.createPlaylist();
  }

  /** The first call must come in the foreground: it starts Android's playback service. */
  show(metadata: AudioMetadata): void {
    this.metadata = metadata;
    if (this.holder) this.holder.updateLockScreenMetadata(metadata);
    // Each Android player has a media session, and buttons go to the last that began to play. The
    // sound's player loses its own by holding the lock screen, and being evicted from it.
    else this.giveLockScreenTo(IS_ANDROID ? this.ports.soundPlayer() : this.playlist);
  }

  review(now: number): void {
    const { playlist, lastReport } = this;
    this.lastReport = undefined;
    if (!playlist) return;
    if (!this.isOn) {
      if (lastReport && playlist.playing) this.ports.onCommand('resume');
      return;
    }
    if (lastReport) this.noteRunning(now);
    // iOS may send no event for a pause, and an event may be older than our last command.
    else if (lastReport === false || now - this.confirmedAt > 2 * TICK_MS)
      this.check(playlist, now);

    const isDue = now - (this.firstRanAt ?? now) >= SESSION_HANDOVER_MS;
    if (isDue && this.holder !== this.playlist) this.giveLockScreenTo(this.playlist);
  }

  release(): void {
    this.playlist?.pause();
    this.playlist?.destroy();
    this.playlist?.release();
    this.playlist = this.holder = this.firstRanAt = undefined;
    this.isOn = false;
  }

  private check(playlist: AudioPlaylist, now: number): void {
    const { playing, isBuffering, isLoaded, currentTime, duration } = playlist.currentStatus;
    if (playing) return this.noteRunning(now);
    // A clip that never loaded must not keep the radio from playing.
    if (isBuffering || (!isLoaded && this.firstRanAt === undefined)) {
      this.confirmedAt = now;
      return;
    }
    this.stillSince ??= now;
    const isMidClip = currentTime > 0.1 && currentTime < duration - 0.1;
    if (isMidClip || now - this.stillSince >= platformPlayer.pauseSettlesMs)
      this.ports.onCommand('pause');
  }

  private noteRunning(now: number): void {
    this.firstRanAt ??= now;
    this.confirmedAt = now;
    this.stillSince = undefined;
  }

  private giveLockScreenTo(holder: typeof this.holder): void {
    this.holder = holder;
    try {
      holder?.setActiveForLockScreen(true, this.metadata, CONTROLS);
    } catch (error) {
      logFailure('Taking the lock screen', error);
    }
  }

  private createPlaylist(): AudioPlaylist {
    const sources = [CLIP, CLIP, CLIP];
    const playlist = createAudioPlaylist({ sources, loop: 'single', updateInterval: TICK_MS });
    playlist.skipTo(MIDDLE);
    // Deferred, since an event can come from inside one of our own calls.
    const soon = (work: () => void): void =>
      void Promise.resolve().then(() => playlist === this.playlist && work());

    playlist.addListener('playlistStatusUpdate', (status) =>
      soon(() => {
        if ('error' in status) logFailure('Playing the silent clip', status.error);
        this.lastReport = status.playing;
        this.ports.onTick();
      }),
    );
    playlist.addListener('trackChanged', ({ previousIndex, currentIndex }) =>
      soon(() => {
        if (previousIndex !== MIDDLE) return;
        const { playing, isBuffering } = playlist.currentStatus;
        playlist.skipTo(MIDDLE);
        // iOS goes on after a skip only if it was already audible.
        if (!IS_ANDROID && this.isOn && (playing || isBuffering)) playlist.play();
        this.ports.onCommand(currentIndex > MIDDLE ? 'next' : 'previous');
      }),
    );
    return playlist;
  }
}
