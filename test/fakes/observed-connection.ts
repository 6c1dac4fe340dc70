import type { SqlConnection, SqlValue } from '@/lib/services/types';

/** Wraps a real connection to count its statements and rows, and to inject failures. */
export class ObservedConnection implements SqlConnection {
  statementCount = 0;
  rowCount = 0;

  private readonly connection: SqlConnection;
  private failingPattern: RegExp | null = null;
  private failingStatementNumber: number | null = null;

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  /** Every statement that matches pattern throws; null ends that. */
  failStatements(pattern: RegExp | null): void {
    this.failingPattern = pattern;
  }

  /** Makes one statement throw; 1 is the next statement. */
  failStatementNumber(statementNumber: number): void {
    this.failingStatementNumber = this.statementCount + statementNumber;
  }

  async execAsync(sql: string): Promise<void> {
    this.observeStatement(sql);
    await this.connection.execAsync(sql);
  }

  async runAsync(sql: string, params: SqlValue[]): Promise<unknown> {
    this.observeStatement(sql);
    return this.connection.runAsync(sql, params);
  }

  async getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    this.observeStatement(sql);
    const rows = await this.connection.getAllAsync<Row>(sql, params);
    this.rowCount += rows.length;
    return rows;
  }

  closeAsync(): Promise<void> {
    return this.connection.closeAsync();
  }

  private observeStatement(sql: string): void {
    this.statementCount += 1;
    if (this.statementCount === this.failingStatementNumber || this.failingPattern?.test(sql)) {
      throw new Error(`injected failure in statement: ${sql.trim().slice(0, 40)}`);
    }
  }
}
