import { SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

/**
 * Keeps one statement for each SQL text. Drizzle prepares a statement for every query and never
 * finalizes it, and Android does not free unfinalized statements.
 */
export class StatementCachingDatabase extends SQLiteDatabase {
  private readonly statementsBySource = new Map<string, SQLiteStatement>();

  constructor({ databasePath, options, nativeDatabase }: SQLiteDatabase) {
    super(databasePath, options, nativeDatabase);
  }

  override prepareSync(source: string): SQLiteStatement {
    const statement = this.statementsBySource.get(source) ?? super.prepareSync(source);
    this.statementsBySource.set(source, statement);
    return statement;
  }
}
