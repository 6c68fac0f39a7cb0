import offlineIcon from '@iconify-icons/ic/round-cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { EmptyState } from '@/views/controls/empty-state';
import { NoticeStrip } from '@/views/controls/notice-strip';

/** Says why the chart under it is a saved one, if it is. */
export function SavedChartStrip({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const text = useText(videosText);
  const isOnline = useStore(useServices().network.store, ({ online }) => online);
  if (isOnline && !hasFailed) return null;
  return <NoticeStrip text={isOnline ? text.refreshFailed : text.offlineChart} />;
}

/** For a first download that failed. */
export function ChartFailure(): ReactNode {
  const { videos } = useServices();
  const { chartFailed } = useText(videosText);
  const action = { label: useText(commonText).retry, run: () => void videos.refreshCharts() };
  return <EmptyState glyph={offlineIcon} text={chartFailed} action={action} />;
}
