import type { Query } from '@tanstack/react-query';
import {
  SIGNED_OUT,
  chooseExamType,
  hideToast,
  useSession,
  type Farewell,
} from '../../store';
import { clearFiles } from '../device/files';
import { forgetToken, readToken } from '../device/tokenVault';
import { ME_KEY, queryClient } from '../queryClient';
import { inTurn, removeSavedCache, startSavingCache } from './savedCache';

export const CACHE_DAYS = 30;
const CACHE_MS = CACHE_DAYS * 24 * 60 * 60 * 1000;

/**
 * - `everything`: the cache, all files and the token. For signing out, a deleted account and a 401.
 * - `data`: the files that the app made and every cached answer but the account itself. For deleted
 *   results or reports. A workbook being uploaded stays: it is the teacher's, and not the server's.
 * - `expired`: the answers not refreshed for 30 days and, if there are any, the files that the app made.
 */
type Scope = 'everything' | 'data' | 'expired';

let session = new AbortController();

/** Aborts when the session ends, and with it every request in flight. */
export function sessionSignal(): AbortSignal {
  return session.signal;
}

const DOOMED: Record<'data' | 'expired', (query: Query) => boolean> = {
  data: query => query.queryKey[0] !== ME_KEY[0],
  expired: ({ state }) =>
    state.data !== undefined && Date.now() - state.dataUpdatedAt > CACHE_MS,
};

/** A token that another browser tab has stored since belongs to a later sign-in, and stays. */
async function forgetOwnToken(own: string | null): Promise<void> {
  const stored = own && (await readToken().catch(() => null));
  if (stored === null || stored === own) await forgetToken();
}

function endSession(farewell: Farewell | null): void {
  session.abort();
  session = new AbortController();
  useSession.setState({ ...SIGNED_OUT, farewell });
  queryClient.clear();
  chooseExamType(null);
  hideToast();
}

/** Cancels the reads in flight. What is on screen is fetched again; the rest goes, keys and all. */
function dropAnswers(predicate: (query: Query) => boolean): void {
  const { token } = useSession.getState();
  const doomed = new Set(queryClient.getQueryCache().findAll({ predicate }));
  const among = (query: Query): boolean => doomed.has(query);
  queryClient.removeQueries({
    predicate: query => among(query) && query.getObserversCount() === 0,
  });
  void queryClient.resetQueries({ predicate: among });
  if (token !== null) startSavingCache(token);
  void queryClient.invalidateQueries({ queryKey: ME_KEY });
}

/**
 * The one function that makes the device forget. Memory is cleared before it first yields, and
 * neither a request nor a save that began earlier can put anything back.
 */
export async function clearDevice(
  scope: Scope,
  farewell: Farewell | null = null,
): Promise<void> {
  if (
    scope === 'expired' &&
    !queryClient.getQueryCache().getAll().some(DOOMED.expired)
  )
    return;
  const { token } = useSession.getState();
  // The token goes first: a launch without one finishes whatever a crash cut short.
  const removals =
    scope === 'everything'
      ? [
          inTurn(() => forgetOwnToken(token)),
          inTurn(() => clearFiles('picked')),
        ]
      : [];
  removals.push(
    removeSavedCache(),
    inTurn(() => clearFiles('made')),
  );
  if (scope === 'everything') endSession(farewell);
  else dropAnswers(DOOMED[scope]);
  // One store failing must not spare the others.
  await Promise.allSettled(removals);
}
