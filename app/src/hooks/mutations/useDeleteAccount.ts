import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, failedWith } from '../../services/api';
import { clearDevice } from '../../services/session';
import { useSession } from '../../store';

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => clearDevice('everything', 'accountDeleted'),
    onError(error) {
      if (failedWith(error, 'unreachable'))
        useSession.setState({ deletionUnanswered: true });
    },
  });
}
