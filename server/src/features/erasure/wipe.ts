import type { Database, Queries } from '../../db/database';

/** Notes, inside the deleting transaction, that the files still hold what it deleted. */
export async function askForWipe(db: Queries): Promise<void> {
  await db
    .updateTable('installation')
    .set(eb => ({ wipes_asked: eb('wipes_asked', '+', 1) }))
    .execute();
}

/**
 * Compacts the files, which serves every deletion so far at once. The note is cleared only
 * afterwards, so a crash leaves the job for the next start.
 */
export async function wipe(
  db: Database,
  when: 'always' | 'if asked',
): Promise<void> {
  const { wipes_asked, wipes_done } = await db.direct
    .selectFrom('installation')
    .selectAll()
    .executeTakeFirstOrThrow();
  if (when === 'if asked' && wipes_done >= wipes_asked) return;
  await db.compact();
  await db.write(tx =>
    tx
      .updateTable('installation')
      .set({ wipes_done: wipes_asked })
      .where('wipes_done', '<', wipes_asked)
      .execute(),
  );
}
