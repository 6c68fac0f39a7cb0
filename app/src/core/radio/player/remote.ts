import type { AudioMetadata, AudioPlayer } from 'expo-audio';

/** Stop, a call, unplugged headphones and another app's sound all arrive as `pause`. */
export type RemoteCommand = 'resume' | 'pause' | 'next' | 'previous';

export interface RemotePorts {
  soundPlayer(): AudioPlayer;
  onCommand(command: RemoteCommand): void;
  onTick(): void;
}

/** The system's own controls: the lock screen, a headset and a car. */
export interface Remote {
  /** Sound is wanted, so they offer Pause, whether or not there is any yet. */
  start(): void;
  pause(): void;
  show(metadata: AudioMetadata): void;
  /** Called on every tick. */
  review(now: number): void;
  release(): void;
}
