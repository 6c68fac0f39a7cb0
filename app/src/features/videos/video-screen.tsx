import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { goBack } from '@/views/frame/go-back';
import { Chart, ChartActions } from './chart/chart';
import { PlayerScreen } from './player-screen';
import { useVideoPlayer } from './video-player/use-video-player';
import { SongVideos } from './song-videos';

/** Plays the video that the route names, by `id` or by a radio title in `song`. */
export function VideoScreen(): ReactNode {
  const { id, song } = useLocalSearchParams();
  const { videos } = useServices();
  const text = useText(videosText);
  const player = useVideoPlayer();
  // The chart opens under the player, so that the video goes on.
  const [showsChart, setShowsChart] = useState(false);

  useEffect(() => player.takeSound(), [player]);
  useEffect(() => {
    if (!showsChart) return;
    const follow = (): void => player.session.follow(videos.chart.getState().entries ?? []);
    follow();
    return videos.chart.subscribe(({ entries }, before) => entries && !before.entries && follow());
  }, [player, showsChart, videos]);

  return (
    <PlayerScreen
      title={showsChart ? text.top50 : text.video}
      actions={showsChart && <ChartActions player={player} />}
      session={player.session}
      onTunedIn={showsChart ? () => player.close() : goBack}
    >
      {showsChart ? (
        <Chart player={player} />
      ) : (
        <SongVideos
          videoId={id?.toString()}
          song={song?.toString()}
          player={player}
          onOpenChart={() => setShowsChart(true)}
        />
      )}
    </PlayerScreen>
  );
}
