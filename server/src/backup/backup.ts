import { existsSync, renameSync } from 'node:fs';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { SetupError } from '../errors';
import { dropPreviews, previewKeys } from '../features/uploads/queries';
import { inScratchFile, rework } from './scratch';

/** Copies one snapshot of a SQLite database to a new file, without waiting previews or sign-in codes. */
export async function backUp(
  live: Database,
  file: string,
  workerFile: URL,
): Promise<void> {
  if (existsSync(file))
    throw new SetupError(
      `${file} already exists. Choose a new name for the backup.`,
    );
  await inScratchFile(`${file}.partial`, async scratch => {
    await sql`vacuum into ${scratch}`.execute(live.direct);
    await rework(scratch, workerFile, async db => {
      await dropPreviews(db, await previewKeys(db, {}));
      await db.deleteFrom('sign_in_codes').execute();
      await db.deleteFrom('unknown_address_tries').execute();
    });
    renameSync(scratch, file);
  });
}
