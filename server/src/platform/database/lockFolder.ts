import Database from 'better-sqlite3';
import {join} from 'node:path';

import {StartError} from '../config';

/**
 * Two servers on one SQLite database would not hear each other's messages. The lock is that of an
 * empty database, which the system frees however the process ends. Returns what unlocks it.
 */
export function lockFolder(dataDir: string) {
  const lock = new Database(join(dataDir, 'lock'), {timeout: 0});
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (!(
      error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY'
    ))
      throw error;
    throw new StartError(
      `Another Staffroom is using ${dataDir}. Stop it, or set another DATA_DIR. Several nodes need PostgreSQL`,
    );
  }
  return () => void lock.close();
}
