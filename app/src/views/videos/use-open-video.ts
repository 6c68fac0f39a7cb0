import type { VideoResult } from '@greek-radio/domain/models/video';
import { router } from 'expo-router';
import { useServices } from '@/core/use-services';
import { useVideoPlayer, type VideoPlayer } from './video-player';

/** A video that is known starts with the tap, and loads while its screen is drawn. */
function open(player: VideoPlayer, params: Record<string, string>, video?: VideoResult): void {
  player.withSound(() => {
    if (video) player.session.play(video, { list: 'artist', videos: [video] });
    // In a browser the page shares our thread, and would get its order only after the drawing.
    setTimeout(() => router.navigate({ pathname: '/video', params }));
  });
}

export function useWatchVideo(): (video: VideoResult) => void {
  const player = useVideoPlayer();
  return (video) => open(player, { id: video.videoId }, video);
}

/** Opens the player on the video of the song that a radio title names. */
export function useWatchSong(): (rawTitle: string) => void {
  const { queries, videos } = useServices();
  const player = useVideoPlayer();
  return (song) => {
    const known = queries.getQueryData<VideoResult[]>(videos.matches('song', song).queryKey);
    open(player, { song }, known?.[0]);
  };
}
