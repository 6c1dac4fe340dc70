import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/lib/services/types';

let sqlJs;

/** Real SQLite in memory. Closing keeps the data, as a file would. */
export async function createMemoryConnection(): Promise<
  SqlConnection & { exportFile(): Uint8Array }
> {
  sqlJs ??= await initSqlJs();
  const database = new sqlJs.Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    async getAllAsync(sql, params) {
      const statement = database.prepare(sql, params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    closeAsync: async () => undefined,
    exportFile: () => database.export(),
  };
}

/** Every row of every table. */
export async function dumpTables(connection: SqlConnection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const dump = {};
  for (const { name } of tables)
    dump[name] = await connection.getAllAsync(`SELECT * FROM ${name}`, []);
  return dump;
}
