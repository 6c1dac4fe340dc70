import pLimit from 'p-limit';

import { getItem } from '@/lib/domain/arrays';
import type { SqlConnection } from '@/lib/services/types';

import { MIGRATIONS } from './migrations';

// cache_size is in KiB when negative. 16 MiB holds the indexes of ten years of sessions.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -16384;
`;

type Operation<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * One connection behind one queue: overlapping transactions on an expo-sqlite connection roll each
 * other back, and a read between their statements would see uncommitted rows.
 */
export interface Database {
  /** Runs operation with exclusive use of the connection, outside a transaction. */
  run<Result>(operation: Operation<Result>): Promise<Result>;
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
}

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} is newer than supported version ${supportedVersion}`);
  }
}

async function runInTransaction<Result>(
  sql: SqlConnection,
  operation: Operation<Result>,
): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as SQLITE_FULL. ROLLBACK then fails too,
    // and the first error is the one to report.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function initializeSchema(sql: SqlConnection, migrations: readonly string[]): Promise<void> {
  const rows = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = getItem(rows, 0).user_version;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }

  await sql.execAsync(CONNECTION_PRAGMAS);
  if (storedVersion === migrations.length) return;
  await runInTransaction(sql, async () => {
    for (const migration of migrations.slice(storedVersion)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Migrates the schema. On failure it closes the connection and leaves the data unchanged. */
export async function openDatabase(
  sql: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  try {
    await initializeSchema(sql, migrations);
  } catch (error) {
    await sql.closeAsync();
    throw error;
  }
  const enqueue = pLimit(1);
  return {
    run: (operation) => enqueue(() => operation(sql)),
    runTransaction: (operation) => enqueue(() => runInTransaction(sql, operation)),
  };
}
