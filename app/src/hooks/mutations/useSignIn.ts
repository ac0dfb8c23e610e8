import type { SignIn, VerifyRequest } from '@exam-results/core/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import { beginSession } from '../../services/session';

export function useSignIn(): UseMutationResult<void, Error, VerifyRequest> {
  return useMutation({
    mutationFn: async body =>
      beginSession(await api.post<SignIn>('/auth/verify', { body })),
  });
}
