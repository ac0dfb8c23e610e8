import type { Me } from '@exam-results/core/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import { ME_KEY, queryClient } from '../../services/queryClient';
import { clearDevice } from '../../services/session';

/** Withdrawing consent deletes the reports, so the device forgets them and their PDFs too. */
export function useSetConsent(): UseMutationResult<Me, Error, boolean> {
  return useMutation({
    mutationFn: aiConsent =>
      api.put<Me>('/me/consent', { body: { aiConsent } }),
    async onSuccess(me) {
      await queryClient.cancelQueries({ queryKey: ME_KEY });
      queryClient.setQueryData<Me>(ME_KEY, known => known && me);
      if (!me.aiConsent) await clearDevice('data');
    },
  });
}
