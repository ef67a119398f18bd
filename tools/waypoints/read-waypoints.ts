// Prints the waypoints that importing FILE into an empty app would add. Notices go to stderr.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { formatCount } from "@/shared/domain/format/numbers";
import { planImport } from "@/shared/domain/gpx/plan-import";
import { assertImportSize, readWaypointFile } from "@/shared/domain/gpx/read-waypoint-file";
import { WAYPOINT_KINDS } from "@/shared/interfaces/waypoint";

const USAGE = `Usage: npm run -s waypoints:read -- FILE [--kind ${WAYPOINT_KINDS.join("|")}]`;

function printWaypoints(): void {
  const { values, positionals } = parseArgs({
    options: { kind: { type: "string", default: "stand" } },
    allowPositionals: true,
  });
  const [fileName] = positionals;
  const fallbackKind = WAYPOINT_KINDS.find((kind) => kind === values.kind);
  if (!fileName || positionals.length > 1 || !fallbackKind) throw new Error(USAGE);

  // npm runs scripts in the project root and stores the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", fileName);
  assertImportSize(statSync(filePath).size);
  const { records, unmappedCount, notices } = planImport(readWaypointFile(readFileSync(filePath)), {
    existing: { waypoints: [], trails: [] },
    fallbackKind,
    now: new Date(),
  });

  const waypoints = records.waypoints.map(({ kind, lat, lon, note }) => ({ kind, lat, lon, note }));
  console.log(JSON.stringify(waypoints, null, 2));
  for (const { text } of notices) console.error(text);
  if (unmappedCount > 0) {
    console.error(
      `${formatCount(unmappedCount, "waypoint")} had no known symbol and took the kind ${fallbackKind}`,
    );
  }
}

try {
  printWaypoints();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
