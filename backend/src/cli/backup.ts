// The backup and restore commands.

import { restoreBackup, writeBackup } from '../db/backup';
import { withDatabase } from '../db/open';

export async function backup(file: string): Promise<void> {
  await withDatabase((db) => writeBackup(db, file));
  console.log(`Backed up to ${file}`);
}

export async function restore(file: string): Promise<void> {
  await withDatabase((db) => restoreBackup(db, file));
  console.log(`Restored from ${file}`);
}
