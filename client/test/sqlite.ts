import initSqlJs from "sql.js";

const sqlModule = initSqlJs();

/** A DatabaseService on real SQLite, in memory. `fileBytes` is an existing database file. */
export async function createSqliteService(fileBytes?: Uint8Array) {
  const sqlite = new (await sqlModule).Database(fileBytes);
  const connection = {
    async execute(sql) {
      sqlite.exec(sql);
    },
    async run(sql, parameters) {
      sqlite.run(sql, parameters);
    },
    async query(sql, parameters = []) {
      const statement = sqlite.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
  return {
    connection,
    openConnection: async () => connection,
    /** Closes and reopens the file, which resets pragmas. */
    exportFile: () => sqlite.export(),
  };
}
