import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/core/use-services';

/**
 * A chart or a video search, from the device while that is fresh. When the backend fails, `data`
 * still holds the last answer, beside `isError`.
 */
export function useSavedQuery<Row>(
  options: UseQueryOptions<Row[]>,
  enabled = true,
): UseQueryResult<Row[]> {
  const { isSuccess: isRestored } = useQuery({ ...useServices().videos.savedLists(), enabled });
  return useQuery({ ...options, enabled: enabled && isRestored });
}
