import { router } from 'expo-router';

const watchSong = (rawTitle: string): void =>
  router.navigate({ pathname: '/video', params: { song: rawTitle } });

/** Opens the player on the video of the song that a radio title names. */
export function useWatchSong(): (rawTitle: string) => void {
  return watchSong;
}
