import type { Station } from '@greek-radio/domain/models/station';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';

/** The stations that are playing each song now, by `songId`. Empty while that can't be known. */
export function useSongsOnAir(enabled = true): ReadonlyMap<string, readonly Station[]> {
  const { catalogue, network, videos } = useServices();
  const byId = useStore(catalogue.store, (state) => state.byId);
  const isOnline = useStore(network.store, ({ online }) => online);
  const { data, isError } = useQuery({
    ...videos.songsOnAir(),
    enabled: useIsFocused() && enabled,
  });
  const songs = isOnline && !isError ? data : undefined;
  return useMemo(
    () =>
      new Map(
        songs?.map(({ songId, stationIds }) => [
          songId,
          stationIds.flatMap((id) => byId.get(id) ?? []),
        ]),
      ),
    [byId, songs],
  );
}

/** Of those that are playing a song, the listener's own station, or else the first. */
export function useStationToName(stations: readonly Station[] = []): Station | undefined {
  return useStore(
    useServices().playback.store,
    ({ station }) => stations.find(({ id }) => id === station?.id) ?? stations[0],
  );
}
