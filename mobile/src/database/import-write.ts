import { eq, sql } from 'drizzle-orm';
import type { ImportedEntries } from '../domain/csv/imported-entries';
import type { Database } from './database';
import { insertRows } from './insert-rows';
import { exerciseEntries, mealEntries, weightEntries } from './schema';

interface ImportWrite {
  applyChange: (database: Database) => void;
  revertChange: (database: Database) => void;
}

function deleteRowsById(
  database: Database,
  table: typeof mealEntries | typeof exerciseEntries | typeof weightEntries,
  rows: { id: string }[],
): void {
  const statement = database
    .delete(table)
    .where(eq(table.id, sql.placeholder('id')))
    .prepare();
  for (const { id } of rows) statement.run({ id });
}

/** Gives the entries their IDs, and returns the transactions that add and remove them. */
export function buildImportWrite(entries: ImportedEntries, generateId: () => string): ImportWrite {
  const buildIdentity = (): { id: string; source: 'import' } => ({ id: generateId(), source: 'import' });
  const meals = entries.meals.map((meal) => ({ ...meal, ...buildIdentity() }));
  const exercises = entries.exercises.map((exercise) => ({ ...exercise, ...buildIdentity() }));
  const weights = entries.weights.map((weight) => ({ ...weight, ...buildIdentity(), healthSampleId: null }));
  return {
    applyChange: (database) =>
      database.transaction((transaction) => {
        insertRows(transaction, mealEntries, meals);
        insertRows(transaction, exerciseEntries, exercises);
        insertRows(transaction, weightEntries, weights);
      }),
    revertChange: (database) =>
      database.transaction((transaction) => {
        deleteRowsById(transaction, mealEntries, meals);
        deleteRowsById(transaction, exerciseEntries, exercises);
        deleteRowsById(transaction, weightEntries, weights);
      }),
  };
}
