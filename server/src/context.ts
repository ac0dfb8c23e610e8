import type { Mailer } from './adapters/mail';
import type { LanguageModel } from './adapters/model/languageModel';
import type { Workbooks } from './adapters/workbook';
import type { Database } from './db/database';
import type { Clock } from './time';

/** Everything outside the features that they use. The command line and the tests supply it. */
export interface Context {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  workbooks: Workbooks;
  /** Null when the institution has set up no model. */
  model: LanguageModel | null;
}

/** Enough for work that only touches stored data. */
export type Store = Pick<Context, 'db' | 'clock'>;
