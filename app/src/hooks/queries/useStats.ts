import type { ExamType } from '@exam-results/core/constants';
import type { Stats } from '@exam-results/core/contract';
import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';

function statsQuery(
  type: ExamType | undefined,
  studentId?: string,
): UseQueryOptions<Stats> {
  const owner = studentId === undefined ? '/me' : `/students/${studentId}`;
  return {
    queryKey: ['stats', owner, type],
    enabled: type !== undefined,
    queryFn: ({ signal }) =>
      api.get<Stats>(`${owner}/stats`, {
        params: { type, details: true },
        signal,
      }),
  };
}

/**
 * One snapshot of an exam type: the graph, the averages and every exam's detail, so that no two
 * screens can disagree. Without `studentId`, the signed-in student's.
 */
export function useStats(
  type: ExamType | undefined,
  studentId?: string,
): UseQueryResult<Stats> {
  return useQuery(statsQuery(type, studentId));
}

/** Keeps every type on the device, so that switching is instant and works offline. */
export function useStatsAhead(
  types: readonly ExamType[],
  studentId?: string,
): void {
  useQueries({
    queries: types.map(type => ({
      ...statsQuery(type, studentId),
      notifyOnChangeProps: [],
    })),
  });
}
