import type { ExamType } from '@exam-results/core/constants';
import type {
  Exam,
  List,
  RankedStudent,
  Section,
  StudentAtRisk,
  Upload,
} from '@exam-results/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import type { RequestOptions } from '../../services/api/client';

function useList<T>(
  path: string,
  params?: RequestOptions['params'],
): UseQueryResult<T[]> {
  return useQuery({
    queryKey: ['list', path, params],
    queryFn: async ({ signal }) =>
      (await api.get<List<T>>(path, { params, signal })).items,
  });
}

/** All of a teacher's sections at once, so that filtering by section is instant and works offline. */
export function useRanking(type: ExamType): UseQueryResult<RankedStudent[]> {
  return useList('/teacher/students', { type });
}

export function useRiskList(): UseQueryResult<StudentAtRisk[]> {
  return useList('/teacher/risk');
}

/** A teacher's own uploads, or all of them for an administrator. */
export function useUploads(): UseQueryResult<Upload[]> {
  return useList('/uploads');
}

export function useExams(): UseQueryResult<Exam[]> {
  return useList('/exams');
}

export function useSections(): UseQueryResult<Section[]> {
  return useList('/sections');
}
