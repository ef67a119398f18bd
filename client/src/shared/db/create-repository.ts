import type { SqlConnection, SqlValue } from "@/shared/interfaces/services/database";

type Column<Entity> = keyof Entity & string;

interface TableDefinition<Entity> {
  name: string;
  key: Column<Entity>;
  /** Every field of `Entity`. A "json" field is stored as JSON text. */
  columns: Record<Column<Entity>, "value" | "json">;
}

export interface Repository<Entity> {
  /** Returns entities in insertion order. */
  list(connection: SqlConnection): Promise<Entity[]>;
  listWhere(connection: SqlConnection, column: Column<Entity>, value: SqlValue): Promise<Entity[]>;
  upsert(connection: SqlConnection, entities: readonly Entity[]): Promise<void>;
  delete(connection: SqlConnection, keys: readonly string[]): Promise<void>;
  deleteAll(connection: SqlConnection): Promise<void>;
}

// Keeps a statement under SQLite's limit of 32,766 parameters.
const ROWS_PER_INSERT = 500;

export function createRepository<Entity>(table: TableDefinition<Entity>): Repository<Entity> {
  const columns = Object.keys(table.columns) as Column<Entity>[];
  const jsonColumns = columns.filter((column) => table.columns[column] === "json");
  const selectSql = `SELECT ${columns.join(", ")} FROM ${table.name}`;
  const rowPlaceholders = `(${columns.map(() => "?").join(", ")})`;
  const assignments = columns
    .filter((column) => column !== table.key)
    .map((column) => `${column} = excluded.${column}`);

  function toParameters(entity: Entity): SqlValue[] {
    return columns.map((column) =>
      table.columns[column] === "json"
        ? JSON.stringify(entity[column])
        : (entity[column] as SqlValue),
    );
  }

  async function selectEntities(
    connection: SqlConnection,
    whereSql: string,
    parameters: SqlValue[],
  ): Promise<Entity[]> {
    const sql = `${selectSql} ${whereSql} ORDER BY rowid`;
    const rows = await connection.query<Record<string, unknown>>(sql, parameters);
    for (const row of rows) {
      for (const column of jsonColumns) row[column] = JSON.parse(row[column] as string);
    }
    return rows as Entity[];
  }

  return {
    list: (connection) => selectEntities(connection, "", []),
    listWhere: (connection, column, value) =>
      selectEntities(connection, `WHERE ${column} = ?`, [value]),

    async upsert(connection, entities) {
      for (let start = 0; start < entities.length; start += ROWS_PER_INSERT) {
        const batch = entities.slice(start, start + ROWS_PER_INSERT);
        await connection.run(
          `INSERT INTO ${table.name} (${columns.join(", ")})
           VALUES ${batch.map(() => rowPlaceholders).join(", ")}
           ON CONFLICT (${table.key}) DO UPDATE SET ${assignments.join(", ")}`,
          batch.flatMap(toParameters),
        );
      }
    },

    async delete(connection, keys) {
      if (keys.length === 0) return;
      await connection.run(
        `DELETE FROM ${table.name} WHERE ${table.key} IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(keys)],
      );
    },

    deleteAll: (connection) => connection.run(`DELETE FROM ${table.name}`, []),
  };
}
