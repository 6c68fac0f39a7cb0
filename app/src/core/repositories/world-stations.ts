import type { Station } from '@greek-radio/domain/models/station';
import { queryOptions } from '@tanstack/react-query';

/** The bundled world stations. They are read on first use, and a browser downloads them then. */
export const worldStationsQuery = queryOptions({
  queryKey: ['world-stations'],
  queryFn: async () =>
    (await import('../../../../data/world-stations.json')).default as readonly Station[],
  staleTime: Infinity,
  gcTime: Infinity,
});
