import { StationSearch } from '@greek-radio/domain/matching/station-search';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { worldStationsQuery } from '@/core/stations/world-stations';
import { useServices } from '@/core/use-services';

/** Small enough to fit in a frame on a phone. */
const STATIONS_PER_SLICE = 100;

/** Curated and world stations, indexed in slices so that typing never waits. Absent until then. */
export function useStationIndex(): StationSearch | undefined {
  const curated = useStore(useServices().catalogue.store, (state) => state.stations);
  const { data: world, isPending } = useQuery(worldStationsQuery);
  const [ready, setReady] = useState<StationSearch>();

  useEffect(() => {
    if (isPending) return;
    const index = new StationSearch([...curated, ...(world ?? [])]);
    let timer = setTimeout(function buildSlice() {
      if (index.build(STATIONS_PER_SLICE)) setReady(index);
      else timer = setTimeout(buildSlice);
    });
    return () => clearTimeout(timer);
  }, [curated, world, isPending]);

  return ready;
}
