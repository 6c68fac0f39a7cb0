import type { ReactNode } from 'react';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { Chart, ChartActions } from './chart/chart';
import { PlayerScreen } from './player-screen';
import { useVideoPlayer } from './video-player/use-video-player';

export function Top50Screen(): ReactNode {
  const { top50 } = useText(videosText);
  const player = useVideoPlayer();
  return (
    <PlayerScreen
      title={top50}
      actions={<ChartActions player={player} />}
      session={player.session}
      onTunedIn={() => player.close()}
    >
      <Chart player={player} />
    </PlayerScreen>
  );
}
