// Two processes on one embedded database lose data silently, so its folder is locked.
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../errors';

/** The kernel holds the lock, so it ends with the process, however that ends. Returns the way to unlock. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a+');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new OperatorError(
    `Another server is already using ${folder}. Stop it first, or choose another DATA_DIR. ` +
      'Several servers need PostgreSQL (DATABASE_URL).',
  );
}
