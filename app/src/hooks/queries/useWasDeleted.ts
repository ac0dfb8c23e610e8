import type { User } from '@exam-results/core/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api, failedWith } from '../../services/api';
import { useSession } from '../../store';

/** For a screen that holds its own copy of an account: after each deletion, asks if it was this one. */
export function useWasDeleted(account: User | undefined): boolean {
  const mark = useSession(state => state.erasureMark);
  const [markAtStart] = useState(mark);
  const [deleted, setDeleted] = useState(false);
  const { data: found } = useQuery({
    queryKey: ['accountExists', account?.id],
    enabled: mark !== markAtStart && !deleted,
    queryFn: account
      ? ({ signal }) =>
          api.get<User>(`/accounts/${account.id}`, { signal }).then(
            () => true,
            (error: unknown) => {
              if (failedWith(error, 'not_found')) return false;
              throw error;
            },
          )
      : skipToken,
    gcTime: 0,
    meta: { saved: false },
  });
  // The answer itself goes with the next deletion.
  if (found === false && !deleted) setDeleted(true);
  return deleted;
}
