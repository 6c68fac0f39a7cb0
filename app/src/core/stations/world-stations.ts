import type { Station } from '@greek-radio/domain/models/station';
import { queryOptions } from '@tanstack/react-query';
import { readWorldList } from './read-world-list';

/** The bundled world stations, read on first use. */
export const worldStationsQuery = queryOptions({
  queryKey: ['world-stations'],
  queryFn: async () => (await readWorldList()) as readonly Station[],
  staleTime: Infinity,
  gcTime: Infinity,
});
