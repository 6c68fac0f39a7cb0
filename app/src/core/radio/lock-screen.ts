import type { Track } from '@greek-radio/domain/models/now-playing';
import type { AudioMetadata } from 'expo-audio';
import { statusLine, type PlayerText } from '@/locales/player';
import type { PlaybackState } from './playback-state';

/** The song over the station, or the station over what is wrong. Undefined before any play. */
export function lockScreenDetails(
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
