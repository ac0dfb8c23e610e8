import { openWorkbooks } from '../adapters/workbook';
import type { Settings } from '../config';
import type { Context } from '../context';
import { WORKBOOK_WORKER } from './bundle';
import { withStore } from './withStore';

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
