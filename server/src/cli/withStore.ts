import type { Settings } from '../config';
import type { Store } from '../context';
import { openDatabase } from '../db/open';
import { clockIn } from '../time';
import { SQLITE_WORKER } from './bundle';

export async function withStore<T>(
  settings: Settings,
  work: (store: Store) => Promise<T>,
): Promise<T> {
  const db = await openDatabase(settings, SQLITE_WORKER);
  return work({ db, clock: clockIn(settings.TIME_ZONE) }).finally(() =>
    db.close(),
  );
}
