import { SearchIndex } from '@greek-radio/domain/matching/search-index';
import songIcon from '@iconify-icons/ic/round-music-note';
import videoIcon from '@iconify-icons/ic/round-smart-display';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { EmptyState } from '@/views/controls/empty-state';
import { SectionHeading } from '@/views/controls/section-heading';
import { Segments } from '@/views/controls/segments';
import { ChartHeader } from './chart-header';
import { CHART_VIEWS, isSong, viewsOf, type ChartItem } from './chart-item';
import { ChartList } from './chart-list';
import { ChartPlaceholder } from './chart-placeholder';
import { ChartFailure, SavedChartStrip } from './chart-states';
import { useChart } from './use-chart';
import { useChartQueue } from './use-chart-queue';

const NO_ITEMS: readonly ChartItem[] = [];

const shownWords = (item: ChartItem): string[] =>
  isSong(item) ? [item.title, item.artist] : [item.title, item.artist, item.channel];

/** The items that match, still in the chart's order. */
function useFiltered(items: readonly ChartItem[], filter: string): readonly ChartItem[] {
  const index = useMemo(() => new SearchIndex(items, shownWords), [items]);
  return useMemo(
    () => (filter ? index.search(filter).sort((a, b) => a.rank - b.rank) : items),
    [items, filter, index],
  );
}

/** The Top 50's two views, in every state: loading, failed, empty, saved or fresh. */
export function Chart(): ReactNode {
  const { videos } = useServices();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const common = useText(commonText);
  const { view, choose, list } = useChart();
  const { data: items = NO_ITEMS, isError, isPending } = list;
  const [filter, setFilter] = useState('');
  const rows = useFiltered(items, filter.trim());
  const queue = useChartQueue(view ?? 'videos', items, rows);
  if (!view) return <ChartPlaceholder />;

  const whyEmpty = (): ReactNode => {
    if (items.length > 0) {
      const showAll = { label: text.showAll, run: () => setFilter('') };
      return <EmptyState text={text.noMatch(filter.trim())} action={showAll} />;
    }
    if (isPending) return <ChartPlaceholder />;
    if (isError) return <ChartFailure />;
    const retry = { label: common.retry, run: () => void videos.refreshCharts() };
    return view === 'songs' ? (
      <EmptyState glyph={songIcon} text={text.noSongs} detail={text.noSongsDetail} action={retry} />
    ) : (
      <EmptyState glyph={videoIcon} text={text.noVideos} action={retry} />
    );
  };
  const header = (
    <>
      <Segments choices={CHART_VIEWS} names={text.viewNames} chosen={view} onChoose={choose} />
      {items.length > 0 && (
        <ChartHeader
          items={items}
          savedAt={list.dataUpdatedAt}
          queue={queue}
          filter={filter}
          onFilter={setFilter}
        />
      )}
    </>
  );
  const footer = items.length > 0 && (
    <View>
      <SectionHeading>{text.howMade}</SectionHeading>
      <Text variant="bodyMedium" style={[styles.how, { color: colors.onSurfaceVariant }]}>
        {viewsOf(items[0]) === undefined
          ? `${text.howCounted} ${text.whoTakesPart[view]}`
          : text.howByViews}
      </Text>
    </View>
  );

  return (
    <>
      {items.length > 0 && <SavedChartStrip hasFailed={isError} />}
      <ChartList rows={rows} queue={queue} header={header} empty={whyEmpty()} footer={footer} />
    </>
  );
}

const styles = StyleSheet.create({ how: { paddingHorizontal: SCREEN_MARGIN } });
