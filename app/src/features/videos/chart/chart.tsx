import closeIcon from '@iconify-icons/ic/round-close';
import offlineIcon from '@iconify-icons/ic/round-cloud-off';
import refreshIcon from '@iconify-icons/ic/round-refresh';
import videoIcon from '@iconify-icons/ic/round-smart-display';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, AppState, ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { EmptyState } from '@/views/controls/empty-state';
import { IconButton } from '@/views/controls/icon-button';
import { NoticeStrip } from '@/views/controls/notice-strip';
import type { VideoPlayer } from '../video-player/use-video-player';
import { ChartList } from './chart-list';
import { ChartPlaceholder } from './chart-placeholder';

interface Props {
  player: VideoPlayer;
}

/** Renews an old chart on opening and on return to the app, and a failed one with the network. */
function useFreshChart(): void {
  const { videos, network } = useServices();
  useEffect(() => {
    const freshen = (): void => void videos.refreshChartIfStale();
    freshen();
    const appState = AppState.addEventListener('change', (now) => now === 'active' && freshen());
    const unsubscribe = network.store.subscribe(({ online }, before) => {
      const hasFailed = videos.chart.getState().download === 'failed';
      if (online && !before.online && hasFailed) void videos.refreshChart();
    });
    return () => {
      appState.remove();
      unsubscribe();
    };
  }, [network, videos]);
}

/** The Top 50 in every state: loading, failed, empty, saved or fresh. */
export function Chart({ player }: Props): ReactNode {
  const { videos, network } = useServices();
  const text = useText(videosText);
  const common = useText(commonText);
  const entries = useStore(videos.chart, (chart) => chart.entries);
  const hasFailed = useStore(videos.chart, (chart) => chart.download === 'failed');
  const isOnline = useStore(network.store, ({ online }) => online);
  const retry = { label: common.retry, run: () => void videos.refreshChart() };
  useFreshChart();

  if (!entries && !hasFailed) return <ChartPlaceholder />;
  if (!entries?.length) {
    return (
      <ScrollView>
        {hasFailed ? (
          <EmptyState glyph={offlineIcon} text={text.chartFailed} action={retry} />
        ) : (
          <EmptyState glyph={videoIcon} text={text.noVideos} action={retry} />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      {(hasFailed || !isOnline) && (
        <NoticeStrip text={isOnline ? text.refreshFailed : text.offlineChart} />
      )}
      <ChartList entries={entries} session={player.session} />
    </>
  );
}

/** For the app bar. Refresh is there for those who can't pull the list. */
export function ChartActions({ player }: Props): ReactNode {
  const { videos } = useServices();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const { loading } = useText(commonText);
  const isPlayerOpen = useStore(player.session.store, ({ video }) => video !== undefined);
  const isRefreshing = useStore(videos.chart, (chart) => chart.download === 'running');
  if (isPlayerOpen) {
    return <IconButton glyph={closeIcon} label={text.closePlayer} onPress={() => player.close()} />;
  }
  if (isRefreshing) {
    return (
      <ActivityIndicator
        aria-label={loading}
        color={colors.primary}
        style={{ width: TOUCH_TARGET }}
      />
    );
  }
  return (
    <IconButton glyph={refreshIcon} label={text.refresh} onPress={() => videos.refreshChart()} />
  );
}
