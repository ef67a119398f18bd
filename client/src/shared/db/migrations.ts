import type { SqlConnection } from "@/shared/interfaces/services/database";
import { INITIAL_SCHEMA } from "./migrations/001-initial-schema";
import { runInTransaction } from "./transaction";

/** Append only: entry N takes `user_version` from N to N + 1. Never edit a released entry. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export class NewerSchemaError extends Error {}

export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>("PRAGMA user_version");
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `Database user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  for (const [offset, sql] of migrations.slice(storedVersion).entries()) {
    await runInTransaction(connection, async () => {
      await connection.execute(sql);
      await connection.execute(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
