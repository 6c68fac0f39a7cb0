import offlineIcon from '@iconify-icons/ic/round-cloud-off';
import nothingIcon from '@iconify-icons/ic/round-search-off';
import { useMemo, type ReactNode } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { searchText } from '@/locales/search';
import { useText } from '@/locales/use-text';
import { EmptyState, LoadingState } from '@/views/controls/empty-state';
import { NoticeStrip } from '@/views/controls/notice-strip';
import { StationListView, TAPS_PASS_KEYBOARD } from '@/views/stations/station-list-view';
import { VideoRow } from '@/views/videos/video-row';
import { SongRow } from './song-row';
import type { Search, Segment } from './use-search';

interface Props {
  search: Search;
  segment: Segment;
}

export function SearchResults({ search, segment }: Props): ReactNode {
  const text = useText(searchText);
  const { query, stations, playing, videos } = search;
  const found = segment === 'stations' ? stations.items : playing.items;
  const list = useMemo(
    () => ({ id: `search/${segment}/${query}`, stations: found ?? [] }),
    [segment, query, found],
  );

  if (!search[segment].items?.length) {
    return (
      <ScrollView {...TAPS_PASS_KEYBOARD}>
        <NoResults search={search} segment={segment} />
      </ScrollView>
    );
  }
  switch (segment) {
    case 'stations':
      return <StationListView list={list} />;
    case 'playing':
      return (
        <FlatList
          key={list.id}
          data={playing.items}
          renderItem={({ item }) => <SongRow result={item} list={list} />}
          ListHeaderComponent={search.isSweeping ? <NoticeStrip text={text.sweeping} /> : undefined}
          {...TAPS_PASS_KEYBOARD}
        />
      );
    case 'videos':
      return (
        <ScrollView key={list.id} {...TAPS_PASS_KEYBOARD}>
          {videos.items?.map((video) => (
            <VideoRow key={video.videoId} video={video} />
          ))}
        </ScrollView>
      );
  }
}

/** Why a segment has no rows. "Nothing matches" is said only of a finished search. */
function NoResults({ search, segment }: Props): ReactNode {
  const text = useText(searchText);
  const common = useText(commonText);
  const online = useStore(useServices().network.store, (state) => state.online);
  const { items, hasFailed } = search[segment];

  if (hasFailed) {
    const reason = online ? text.failed : text.needsConnection;
    const action = { label: common.retry, run: search.retry };
    return <EmptyState glyph={offlineIcon} text={reason} action={action} />;
  }
  if (!items) return <LoadingState />;
  if (segment === 'playing' && search.isSweeping) {
    return (
      <>
        <NoticeStrip text={text.sweeping} />
        <LoadingState />
      </>
    );
  }
  return <EmptyState glyph={nothingIcon} text={text.nothingFound[segment]} />;
}
