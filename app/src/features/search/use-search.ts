import type { StationOnAir } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import type { VideoResult } from '@greek-radio/domain/models/video';
import { MAX_SONG_SEARCH_LENGTH } from '@greek-radio/domain/request-limits';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { useStationIndex } from './use-station-index';

const MIN_CHARACTERS = 2;
const DEBOUNCE_MS = 300;
/** What is left of an emoji that was cut through, which no address can hold. */
const HALF_A_CHARACTER = /[\ud800-\udbff]$/;

export const SEGMENTS = ['stations', 'playing', 'videos'] as const;
export type Segment = (typeof SEGMENTS)[number];

/** One segment's results. With no `items` it is loading, unless it has failed. */
interface Outcome<Item> {
  items?: readonly Item[];
  hasFailed?: boolean;
}

export interface Search {
  /** What the results are for. Empty while too little is typed. */
  query: string;
  stations: Outcome<Station>;
  playing: Outcome<StationOnAir>;
  videos: Outcome<VideoResult>;
  isSweeping: boolean;
  /** Asks again for all that failed, in whichever segment. */
  retry(): void;
}

/** Answers are kept by their query, so a late one never replaces a newer one. */
export function useSearch(typed: string): Search {
  const { catalogue, network, onAir, queries, videos } = useServices();
  const query = useSettledQuery(typed);
  const online = useStore(network.store, (state) => state.online);
  const isOpen = useIsFocused() && query !== '';

  const index = useStationIndex();
  const catalogueStatus = useStore(catalogue.store, (state) => state.status);
  const stations = useMemo((): Outcome<Station> => {
    if (catalogueStatus === 'failed') return { hasFailed: true };
    return { items: catalogueStatus === 'ready' ? index?.search(query) : undefined };
  }, [catalogueStatus, index, query]);

  const song = useQuery({ ...onAir.stationsPlaying(query), enabled: isOpen && online });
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
    playing: online ? outcomeOf(song, song.data?.stations) : { hasFailed: true },
    videos: outcomeOf(found, found.data),
    isSweeping: online && song.isSuccess && song.data.isSweeping,
    retry: () =>
      void queries.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
      }),
  };
}

function outcomeOf<Item>(request: UseQueryResult, items?: readonly Item[]): Outcome<Item> {
  return request.isError ? { hasFailed: !request.isFetching } : { items };
}

function useSettledQuery(typed: string): string {
  const text = typed.trim().slice(0, MAX_SONG_SEARCH_LENGTH).replace(HALF_A_CHARACTER, '');
  const wanted = text.length >= MIN_CHARACTERS ? text : '';
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(wanted), wanted ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted]);
  return settled;
}
