import { setTimeout as sleep } from 'node:timers/promises';
import type { Store } from './context';
import { forgetOldSignIns } from './features/auth/service';
import { forgetOldGenerations } from './features/coach/quota';
import { askForWipe, wipe } from './features/erasure/wipe';
import {
  dropPreviews,
  previewCutoff,
  previewKeys,
} from './features/uploads/queries';

/** Deletions within one pause share a compaction, and each is off the disk well inside 10 seconds. */
const PAUSE_MS = 2000;
const ROUNDS_BETWEEN_FORGETTING = 300;

export async function dropExpiredPreviews({ db, clock }: Store): Promise<void> {
  const expired = { madeBy: previewCutoff(clock) };
  if ((await previewKeys(db.direct, expired)).length === 0) return;
  await db.write(async tx => {
    await dropPreviews(tx, await previewKeys(tx, expired));
    await askForWipe(tx);
  });
}

/** Drops expired previews, takes what was deleted out of SQLite's files, and keeps its log short. */
export async function tidy(store: Store): Promise<void> {
  await dropExpiredPreviews(store);
  // Compacting PostgreSQL locks its tables, so there the operator chooses the time.
  if (store.db.engine === 'sqlite') await wipe(store.db, 'if asked');
  await store.db.checkpoint();
}

function forgetOldRecords({ db, clock }: Store): Promise<void> {
  return db.write(async tx => {
    await forgetOldSignIns(tx, clock);
    await forgetOldGenerations(tx, clock);
  });
}

/** Tidies now and every few seconds; a round that fails is made up by the next. Returns how to stop. */
export async function keepHouse(
  store: Store,
  onError: (error: unknown) => void,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  await tidy(store).catch(onError);
  async function rounds(): Promise<void> {
    for (let round = 0; !stopping.signal.aborted; round++) {
      await sleep(PAUSE_MS, null, { signal: stopping.signal }).catch(
        () => null,
      );
      await tidy(store).catch(onError);
      if (round % ROUNDS_BETWEEN_FORGETTING === 0)
        await forgetOldRecords(store).catch(onError);
    }
  }
  const running = rounds();
  return () => {
    stopping.abort();
    return running;
  };
}
