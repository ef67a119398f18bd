import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createSqliteService } from "../../../test/sqlite";
import { readStoredData } from "../../../test/stored-data";
import { createTestApp } from "../../../test/test-app";
import { createKeyValueStore } from "../../../test/test-services";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../../test/fixtures");

test.each(readdirSync(FIXTURE_DIRECTORY))("what release %s stored opens whole", async (version) => {
  const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, version, fileName));
  const keyValues = createKeyValueStore(JSON.parse(readFixture("key-values.json")));
  const app = await createTestApp({
    database: await createSqliteService(readFixture("spoorlight.db")),
    preferences: keyValues,
    secureStore: keyValues,
  });
  expect(await readStoredData(app)).toMatchObject(JSON.parse(readFixture("expected.json")));
});
