import { Platform } from 'react-native';
import { FakePlayer } from './fake-player';

const IS_ANDROID = Platform.OS === 'android';

/** expo-audio's playlist, of bundled clips that each loop. */
export class FakePlaylist extends FakePlayer {
  statusEvent = 'playlistStatusUpdate';
  clipSeconds = IS_ANDROID ? 2 : 600;
  currentIndex = 0;

  constructor(system, { sources, loop, updateInterval }) {
    super(system, null, { updateInterval });
    Object.assign(this, { trackCount: sources.length, loop: loop === 'single' });
    this.replace(sources[0]);
  }

  get isLoaded() {
    return this.currentStatus.isLoaded;
  }

  get isBuffering() {
    return this.currentStatus.isBuffering;
  }

  status() {
    const { playing, isBuffering, isLoaded, currentTime, duration } = super.status();
    return { playing, isBuffering, isLoaded, currentTime, duration };
  }

  /** iOS builds its queue again, and goes on only if it was audible. */
  skipTo(currentIndex) {
    if (currentIndex < 0 || currentIndex >= this.trackCount) return;
    const previousIndex = this.currentIndex;
    this.currentIndex = currentIndex;
    if (!IS_ANDROID) this.wantsToPlay = this.isPlaying;
    if (this.state !== 'idle') this.load();
    if (currentIndex !== previousIndex) this.emit({ previousIndex, currentIndex }, 'trackChanged');
    this.emit();
  }

  destroy() {
    this.clearLockScreenControls();
  }
}
