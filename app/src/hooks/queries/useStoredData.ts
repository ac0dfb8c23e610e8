import type { StoredData } from '@exam-results/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api';

/** What a deletion would take. Never cached: a confirmation shows the counts of this moment. */
export function useStoredData(): UseQueryResult<StoredData> {
  return useQuery({
    queryKey: ['storedData'],
    queryFn: ({ signal }) => api.get<StoredData>('/me/stored-data', { signal }),
    gcTime: 0,
    meta: { saved: false },
  });
}
