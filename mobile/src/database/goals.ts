import { gte } from 'drizzle-orm';
import type { Goals } from '../domain/goals';
import type { Database } from './database';
import { definePreparedQuery } from './prepared-query';
import { goalHistory } from './schema';

const getGoalHistoryQuery = definePreparedQuery((database) =>
  database.select().from(goalHistory).orderBy(goalHistory.effectiveDate).prepare(),
);

export function listGoalHistory(database: Database): Goals[] {
  return getGoalHistoryQuery(database).all();
}

/** Puts `goals` in force from their date on, replacing later rows left by a change of time zone. */
export function saveGoals(database: Database, goals: Goals): void {
  database.transaction((transaction) => {
    transaction.delete(goalHistory).where(gte(goalHistory.effectiveDate, goals.effectiveDate)).run();
    transaction.insert(goalHistory).values(goals).run();
  });
}
