import closeIcon from '@iconify-icons/ic/round-close';
import refreshIcon from '@iconify-icons/ic/round-refresh';
import { useIsFetching } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { EITHER_CHART } from '@/core/videos/videos';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { IconButton } from '@/views/controls/icon-button';
import { useVideoPlayer } from '@/views/videos/video-player';

/** For the app bar. Refresh is there for those who can't pull the list. */
export function ChartActions(): ReactNode {
  const { videos } = useServices();
  const player = useVideoPlayer();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const { loading } = useText(commonText);
  const isPlayerOpen = useStore(player.session.store, ({ video }) => video !== undefined);
  const isRefreshing = useIsFetching(EITHER_CHART) > 0;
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
    <IconButton glyph={refreshIcon} label={text.refresh} onPress={() => videos.refreshCharts()} />
  );
}
