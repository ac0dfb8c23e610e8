import type {
  AccountPatch,
  Confirmation,
  NewSection,
  Section,
  User,
} from '@exam-results/core/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';

type Write<Answer, Input> = UseMutationResult<Answer, Error, Input>;

/** Any of these writes can change any list, so each ends only once the open lists show it. */
function useWrite<Answer, Input>(
  mutationFn: (input: Input) => Promise<Answer>,
): Write<Answer, Input> {
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

/** The server applies a preview once, however often it is confirmed. */
export function useConfirmUpload(
  previewId: string,
): Write<Confirmation, { acceptLoss: boolean }> {
  return useWrite(body => api.post(`/uploads/${previewId}/confirm`, { body }));
}

export function useUndoUpload(uploadId: string): Write<unknown, void> {
  return useWrite(() => api.post(`/uploads/${uploadId}/undo`));
}

export function useRemoveExam(examId: string): Write<unknown, void> {
  return useWrite(() => api.post(`/exams/${examId}/remove`));
}

/** Without `id`, creates one. */
function save<Answer>(
  collection: string,
  id: string | undefined,
  body: unknown,
): Promise<Answer> {
  return id === undefined
    ? api.post(collection, { body })
    : api.patch(`${collection}/${id}`, { body });
}

export function useSaveAccount(accountId?: string): Write<User, AccountPatch> {
  return useWrite(body => save('/accounts', accountId, body));
}

export function useSaveSection(sectionId?: string): Write<Section, NewSection> {
  return useWrite(body => save('/sections', sectionId, body));
}
