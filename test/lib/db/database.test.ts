import { NewerSchemaError, openDatabase } from '@/lib/db/database';
import { upsertEnrollment } from '@/lib/db/enrollments';
import { MIGRATIONS } from '@/lib/db/migrations';
import { createEnrollment } from '@/lib/domain/enrollment';
import { createFreeDraft } from '@/test/fixtures/drafts';
import { seedDatabase } from '@/test/fixtures/seed';
import { createMemoryConnection, dumpTables } from '@/test/support/sql-js';

async function openSeededConnection() {
  const connection = await createMemoryConnection();
  const database = await openDatabase(connection);
  await seedDatabase(connection, { drafts: [createFreeDraft()] });
  return { connection, database, tablesBefore: await dumpTables(connection) };
}

describe('migration', () => {
  it('runs only the new entries and keeps the rows', async () => {
    const { connection, tablesBefore } = await openSeededConnection();

    await openDatabase(connection, [...MIGRATIONS, 'CREATE TABLE added (id TEXT)']);

    expect(await dumpTables(connection)).toEqual({ ...tablesBefore, added: [] });
  });

  it('changes nothing when a later entry fails', async () => {
    const { connection, tablesBefore } = await openSeededConnection();

    const opening = openDatabase(connection, [
      ...MIGRATIONS,
      'DELETE FROM sessions',
      'INVALID SQL',
    ]);

    await expect(opening).rejects.toThrow('syntax error');
    expect(await dumpTables(connection)).toEqual(tablesBefore);
  });

  it('refuses a newer schema and deletes nothing', async () => {
    const { connection, tablesBefore } = await openSeededConnection();
    await connection.execAsync('PRAGMA user_version = 99');

    await expect(openDatabase(connection)).rejects.toThrow(NewerSchemaError);
    expect(await dumpTables(connection)).toEqual(tablesBefore);
  });
});

it('commits a transaction that overlaps a failing one', async () => {
  const { connection, database } = await openSeededConnection();

  await Promise.allSettled([
    database.runTransaction((sql) => sql.execAsync('INVALID SQL')),
    database.runTransaction((sql) => sql.execAsync('UPDATE settings SET prep_sec = 10')),
  ]);

  expect((await dumpTables(connection)).settings).toMatchObject([{ prep_sec: 10 }]);
});

it('allows only one active enrollment', async () => {
  const { connection } = await openSeededConnection();
  await upsertEnrollment(connection, createEnrollment('first', 'beginner-30', 0));

  const insertion = upsertEnrollment(connection, createEnrollment('second', 'advanced-30', 0));

  await expect(insertion).rejects.toThrow('UNIQUE constraint failed: enrollments.status');
});
