import { randomInt, randomLcg } from "d3-random";
import { createSqliteService } from "../../../test/sqlite";
import { createTestApp, dropWaypoint, getTrails, getWaypoints } from "../../../test/test-app";
import { readWaypointFile } from "../domain/gpx/read-waypoint-file";
import { planDeleteTrail } from "../domain/trails/trails";
import { commitImport } from "../stores/actions/gpx.actions";
import { commitRecords } from "../stores/actions/records.actions";
import { editWaypoint } from "../stores/actions/waypoint.actions";

const GPX = '<gpx version="1.1"><wpt lat="1" lon="2"/><wpt lat="3" lon="4"/></gpx>';
const MAX_STATEMENT_COUNT = 50;

/** A connection that fails every statement after the first `statementCount`, ROLLBACK included. */
function limitStatements(connection, statementCount) {
  let remainingCount = statementCount;
  const guardMethod =
    (method) =>
    async (...args) => {
      remainingCount -= 1;
      if (remainingCount < 0) throw new Error(`Process ended after ${statementCount} statements`);
      return method(...args);
    };
  const { execute, run, query } = connection;
  return { execute: guardMethod(execute), run: guardMethod(run), query: guardMethod(query) };
}

async function runWorkload(app) {
  for (const policy of ["keep_points", "delete_points"]) {
    await dropWaypoint(app, { kind: "first_blood" });
    await dropWaypoint(app, { kind: "last_blood" });
    await editWaypoint(app, getWaypoints(app)[0]?.id, () => ({ note: policy }));
    await commitRecords(app, (records) => planDeleteTrail(records, records.trails[0]?.id, policy));
    await commitImport(app, readWaypointFile(new TextEncoder().encode(GPX)), "stand");
  }
}

const sampleCount = randomInt.source(randomLcg(0.9))(MAX_STATEMENT_COUNT);

test("after a cut at any of 100 seeded statements, the file holds exactly what was confirmed", async () => {
  for (let runIndex = 0; runIndex < 100; runIndex += 1) {
    const sqlite = await createSqliteService();
    const connection = limitStatements(sqlite.connection, sampleCount());
    // A cut during the migration keeps the app from starting.
    const app = await createTestApp({ database: { openConnection: async () => connection } }).catch(
      () => null,
    );
    if (app) await runWorkload(app);

    // SQLite does this from the journal when a process ended inside a transaction.
    await sqlite.connection.execute("SAVEPOINT restart; ROLLBACK");
    const restarted = await createTestApp({
      database: await createSqliteService(sqlite.exportFile()),
    });
    expect(getWaypoints(restarted)).toEqual(app ? getWaypoints(app) : []);
    expect(getTrails(restarted)).toEqual(app ? getTrails(app) : []);
  }
});
