import type { SqlConnection } from "@/shared/interfaces/services/database";

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execute("BEGIN IMMEDIATE");
    const result = await task();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has rolled back already and ROLLBACK would mask `error`.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
