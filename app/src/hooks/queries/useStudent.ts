import type { Student } from '@exam-results/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api';

export function useStudent(studentId: string): UseQueryResult<Student> {
  return useQuery({
    queryKey: ['student', studentId],
    queryFn: ({ signal }) =>
      api.get<Student>(`/students/${studentId}`, { signal }),
  });
}
