import type { Track } from '@greek-radio/domain/models/now-playing';
import type { AudioMetadata } from 'expo-audio';
import type { Settings } from '@/core/settings/settings';
import { playerText, statusLine, type PlayerText } from '@/locales/player';
import type { Playback } from './playback';
import type { PlaybackState } from './playback-state';
import type { ExpoRadioOutput } from './player/expo-radio-output';
import { LockScreenArtwork } from './player/lock-screen-artwork';
import type { Titles } from './titles/titles';

interface Parts {
  playback: Playback;
  radioOutput: ExpoRadioOutput;
  settings: Settings;
  titles: Titles;
}

export function keepLockScreenCurrent({ playback, radioOutput, settings, titles }: Parts): void {
  const show = (): void => {
    const { track } = titles.store.getState();
    const details = lockScreenDetails(playback.store.getState(), track, settings.text(playerText));
    if (!details) return;
    radioOutput.showOnLockScreen({ ...details, artworkUrl: artwork.addressOf(details.artworkUrl) });
  };
  const artwork = new LockScreenArtwork(show);
  playback.store.subscribe(show);
  titles.store.subscribe(show);
}

/** The song over the station, or the station over what is wrong. Undefined before any play. */
function lockScreenDetails(
  state: PlaybackState,
  track: Track | null,
  text: PlayerText,
): AudioMetadata | undefined {
  const { station, startedAt } = state;
  if (!station || !startedAt) return undefined;
  const status = statusLine(state, text);
  const artworkUrl = station.logoUrl;
  if (status || !track) return { title: station.name, artist: status ?? text.live, artworkUrl };
  return {
    title: track.title ?? track.rawTitle,
    artist: track.artist ? `${track.artist} · ${station.name}` : station.name,
    artworkUrl,
  };
}
