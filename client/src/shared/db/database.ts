import { createTaskQueue } from "@/shared/domain/task-queue";
import type { DatabaseService, SqlConnection } from "@/shared/interfaces/services/database";
import { applyMigrations, MIGRATIONS } from "./migrations";
import { runInTransaction } from "./transaction";

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/** Serialises all access to the one connection, so no task sees another's open transaction. */
export interface Database {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in a transaction and resolves after the commit. */
  write<Result>(task: Task<Result>): Promise<Result>;
  getSizeBytes(): Promise<number>;
  vacuum(): Promise<void>;
}

// secure_delete zeroes deleted rows. A rollback journal is removed at commit, whereas a
// write-ahead log would keep deleted coordinates until its next checkpoint.
// Every waypoint is read at start-up, which large pages do in fewer file reads.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = DELETE;
  PRAGMA synchronous = EXTRA;
`;

const SIZE_QUERY =
  "SELECT page_count * page_size AS bytes FROM pragma_page_count(), pragma_page_size()";

export async function openDatabase(service: DatabaseService): Promise<Database> {
  const connection = await service.openConnection();
  await connection.execute(CONNECTION_PRAGMAS);
  await applyMigrations(connection, MIGRATIONS);
  const enqueue = createTaskQueue();

  return {
    read: (task) => enqueue(() => task(connection)),
    write: (task) => enqueue(() => runInTransaction(connection, () => task(connection))),
    async getSizeBytes() {
      const [row] = await enqueue(() => connection.query<{ bytes: number }>(SIZE_QUERY));
      return row?.bytes ?? 0;
    },
    vacuum: () => enqueue(() => connection.execute("VACUUM")),
  };
}
