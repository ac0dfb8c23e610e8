import { openWorkbooks } from '../adapters/workbook';
import type { Settings } from '../config';
import type { Context, Store } from '../context';
import { openDatabase } from '../db/open';
import { clockIn } from '../time';
import { SQLITE_WORKER, WORKBOOK_WORKER } from './bundle';

export async function withStore<T>(
  settings: Settings,
  work: (store: Store) => Promise<T>,
): Promise<T> {
  const db = await openDatabase(settings, SQLITE_WORKER);
  return work({ db, clock: clockIn(settings.TIME_ZONE) }).finally(() =>
    db.close(),
  );
}

export function withContext(
  settings: Settings,
  adapters: Pick<Context, 'mailer' | 'model'>,
  work: (context: Context) => Promise<void>,
): Promise<void> {
  return withStore(settings, store => {
    const workbooks = openWorkbooks(WORKBOOK_WORKER);
    return work({ ...store, ...adapters, workbooks }).finally(() =>
      workbooks.close(),
    );
  });
}
