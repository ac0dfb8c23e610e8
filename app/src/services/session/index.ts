import type { SignIn } from '@exam-results/core/contract';
import { useSession } from '../../store';
import { clearFiles } from '../device/files';
import { readToken, saveToken } from '../device/tokenVault';
import { ME_KEY, queryClient } from '../queryClient';
import { clearDevice } from './clearDevice';
import { restoreSavedCache, startSavingCache } from './savedCache';

export { CACHE_DAYS, clearDevice } from './clearDevice';

/** At launch: picks up the stored session, or finishes a clearing that was cut short. */
export async function resumeSession(): Promise<void> {
  const token = await readToken().catch(() => null);
  if (token === null) {
    await clearDevice('everything');
  } else {
    // A workbook is still here if the app was closed in the middle of an upload.
    await clearFiles('picked').catch(() => undefined);
    const restored = await restoreSavedCache().catch(() => false);
    useSession.setState({ token });
    startSavingCache(token);
    await clearDevice(restored ? 'expired' : 'data');
  }
  useSession.setState({ ready: true });
}

/** On returning to the app: the cache may have expired, or another browser tab may have signed out or in. */
export async function recheckSession(): Promise<void> {
  const { token } = useSession.getState();
  if (token === null) return;
  await clearDevice('expired');
  const stored = await readToken().catch(() => token);
  if (stored !== token && useSession.getState().token === token)
    await clearDevice('everything', 'sessionEnded');
}

export async function beginSession({ token, user }: SignIn): Promise<void> {
  await clearDevice('everything');
  await saveToken(token);
  startSavingCache(token);
  queryClient.setQueryData(ME_KEY, user);
  useSession.setState({ token });
}
