import type { AudioMetadata } from 'expo-audio';
import type { Remote, RemoteCommand, RemotePorts } from './remote';

const COMMANDS: [MediaSessionAction, RemoteCommand][] = [
  ['play', 'resume'],
  ['pause', 'pause'],
  ['stop', 'pause'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
];

/** The browser's media session. Timers run here, so it gives no ticks. */
export class SystemRemote implements Remote {
  private isHeld = false;

  constructor(private readonly ports: RemotePorts) {}

  start(): void {
    this.hold(true);
    navigator.mediaSession.playbackState = 'playing';
  }

  pause(): void {
    navigator.mediaSession.playbackState = 'paused';
  }

  show({ title, artist, artworkUrl }: AudioMetadata): void {
    const artwork = artworkUrl ? [{ src: artworkUrl }] : [];
    navigator.mediaSession.metadata = new MediaMetadata({ title, artist, artwork });
  }

  review(): void {}

  release(): void {
    if (!this.isHeld) return;
    this.hold(false);
    navigator.mediaSession.metadata = null;
    navigator.mediaSession.playbackState = 'none';
  }

  private hold(isHeld: boolean): void {
    this.isHeld = isHeld;
    for (const [action, command] of COMMANDS) {
      navigator.mediaSession.setActionHandler(
        action,
        isHeld ? () => this.ports.onCommand(command) : null,
      );
    }
  }
}
