import { createSqliteService } from "../../../test/sqlite";
import { openDatabase } from "./database";
import { applyMigrations, NewerSchemaError } from "./migrations";

const FIRST = "CREATE TABLE first (id)";
const SECOND = "CREATE TABLE second (id)";

const listTables = (connection) => connection.query("SELECT name FROM sqlite_schema");

test("only migrations after the stored version run", async () => {
  const { connection } = await createSqliteService();
  await applyMigrations(connection, [FIRST]);
  await applyMigrations(connection, [FIRST, SECOND]);
  expect(await listTables(connection)).toEqual([{ name: "first" }, { name: "second" }]);
});

test("a migration that fails halfway changes neither the schema nor the version", async () => {
  const { connection } = await createSqliteService();
  await expect(applyMigrations(connection, [FIRST, `${SECOND}; NOT SQL`])).rejects.toThrow(
    /syntax/,
  );
  expect(await listTables(connection)).toEqual([{ name: "first" }]);
  expect(await connection.query("PRAGMA user_version")).toEqual([{ user_version: 1 }]);
});

test("a database from a newer release is refused", async () => {
  const service = await createSqliteService();
  await service.connection.execute("PRAGMA user_version = 99");
  await expect(openDatabase(service)).rejects.toThrow(NewerSchemaError);
});

test("a file that can't be opened is reported and not recreated", async () => {
  const service = await createSqliteService(new Uint8Array(4096).fill(7));
  await expect(openDatabase(service)).rejects.toThrow(/not a database/);
  await expect(listTables(service.connection)).rejects.toThrow(/not a database/);
});
