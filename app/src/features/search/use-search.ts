import type { StationOnAir } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import type { VideoResult } from '@greek-radio/domain/models/video';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { useStationIndex } from './use-station-index';

const MIN_CHARACTERS = 2;
const DEBOUNCE_MS = 300;
const REFRESH_MS = 10_000;
const REFRESH_WHILE_SWEEPING_MS = 2000;

/** One segment's results. With no `items` it is loading, or has failed if it offers a `retry`. */
export interface Outcome<Item> {
  items?: readonly Item[];
  retry?(): void;
}

export interface Search {
  /** What the results are for. Empty while too little is typed. */
  query: string;
  stations: Outcome<Station>;
  playing: Outcome<StationOnAir>;
  videos: Outcome<VideoResult>;
  isSweeping: boolean;
}

/** Answers are kept by their query, so a late one never replaces a newer one. */
export function useSearch(typed: string): Search {
  const { catalogue, network, onAir, videos } = useServices();
  const query = useSettledQuery(typed);
  const online = useStore(network.store, (state) => state.online);
  const isOpen = useIsFocused() && query !== '';

  const index = useStationIndex();
  const catalogueStatus = useStore(catalogue.store, (state) => state.status);
  const stations = useMemo((): Outcome<Station> => {
    if (catalogueStatus === 'failed') return { retry: () => void catalogue.refresh() };
    return { items: catalogueStatus === 'ready' ? index?.search(query) : undefined };
  }, [catalogue, catalogueStatus, index, query]);

  const song = useQuery({
    queryKey: ['playing', query],
    queryFn: ({ signal }) => onAir.findSong(query, signal),
    enabled: isOpen && online,
    refetchInterval: ({ state }) =>
      !state.error && state.data?.isSweeping ? REFRESH_WHILE_SWEEPING_MS : REFRESH_MS,
    // Songs end, so an answer is not kept for a later search.
    gcTime: 0,
  });
  // The repository has its own cache, which also answers offline.
  const found = useQuery({
    queryKey: ['video-search', query, online],
    queryFn: ({ signal }) => videos.search(query, signal),
    enabled: isOpen,
    gcTime: 0,
  });

  return {
    query,
    stations,
    playing: online ? outcomeOf(song, song.data?.stations) : { retry: () => void song.refetch() },
    videos: outcomeOf(found, found.data),
    isSweeping: online && song.isSuccess && song.data.isSweeping,
  };
}

function outcomeOf<Item>(request: UseQueryResult, items?: readonly Item[]): Outcome<Item> {
  if (!request.isError) return { items };
  return request.isFetching ? {} : { retry: () => void request.refetch() };
}

function useSettledQuery(typed: string): string {
  const wanted = typed.trim().length >= MIN_CHARACTERS ? typed.trim() : '';
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(wanted), wanted ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted]);
  return settled;
}
