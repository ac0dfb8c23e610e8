import type { CoachState } from '@exam-results/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api';

export const COACH_KEY = ['coach'] as const;

/** Whether there is a model, and how many generations are left. Asking reaches no model. */
export function useCoachState(): UseQueryResult<CoachState> {
  return useQuery({
    queryKey: [...COACH_KEY, 'state'],
    queryFn: ({ signal }) => api.get<CoachState>('/me/coach', { signal }),
  });
}
