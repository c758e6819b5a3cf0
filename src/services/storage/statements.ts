import type { SqlDatabase, SqlValue } from './SqlDatabase';

/** Keeps the parameter count of a statement far below SQLite's limit of 32,766. */
const MAX_ROWS_PER_STATEMENT = 100;

export function formatPlaceholders(valueCount: number): string {
  return `(${Array(valueCount).fill('?').join(', ')})`;
}

/**
 * Inserts `rows`, whose keys are column names, or updates those whose primary key exists.
 * `INSERT OR REPLACE` would delete the old row, and the deletion would cascade.
 */
export async function upsertRows(
  database: SqlDatabase,
  table: string,
  rows: Record<string, SqlValue>[],
) {
  const columns = Object.keys(rows[0] ?? {});
  const assignments = columns.map((column) => `${column} = excluded.${column}`);

  // Each statement costs three calls into native code, so the rows go in batches.
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + MAX_ROWS_PER_STATEMENT);
    await database.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => formatPlaceholders(columns.length)).join(', ')}
       ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
