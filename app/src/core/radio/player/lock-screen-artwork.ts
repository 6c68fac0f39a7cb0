import { Image } from 'expo-image';
import { logged } from '@/core/platform/event-log';
import { platformPlayer } from './platform-player';

/** The address under which the lock screen gets a station's logo. */
export class LockScreenArtwork {
  private logoUrl?: string;
  private fileUrl?: string;

  constructor(private readonly onLoaded: () => void) {}

  /** Where a file is needed, undefined until the logo has loaded, and for one that doesn't. */
  addressOf(logoUrl: string | undefined): string | undefined {
    if (!platformPlayer.needsArtworkFile) return logoUrl;
    if (logoUrl !== this.logoUrl) {
      this.logoUrl = logoUrl;
      this.fileUrl = undefined;
      if (logoUrl) this.load(logoUrl).catch(logged('Loading the logo for the lock screen'));
    }
    return this.fileUrl;
  }

  private async load(logoUrl: string): Promise<void> {
    await Image.prefetch(logoUrl, 'disk');
    const path = await Image.getCachePathAsync(logoUrl);
    if (!path || logoUrl !== this.logoUrl) return;
    this.fileUrl = `file://${path}`;
    this.onLoaded();
  }
}
