import type { Me } from '@exam-results/core/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import { ME_KEY, queryClient } from '../../services/queryClient';
import { clearDevice } from '../../services/session';

export function useDeleteResults(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/me/results'),
    onSuccess() {
      queryClient.setQueryData<Me>(
        ME_KEY,
        me => me && { ...me, examTypes: [] },
      );
      return clearDevice('data');
    },
  });
}
