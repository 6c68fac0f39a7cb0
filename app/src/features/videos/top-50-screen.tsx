import type { ReactNode } from 'react';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { useVideoPlayer } from '@/views/videos/video-player';
import { Chart } from './chart/chart';
import { ChartActions } from './chart/chart-actions';
import { PlayerScreen } from './player-screen';

export function Top50Screen(): ReactNode {
  const { top50 } = useText(videosText);
  const player = useVideoPlayer();
  return (
    <PlayerScreen title={top50} actions={<ChartActions />} onTunedIn={() => player.close()}>
      <Chart />
    </PlayerScreen>
  );
}
