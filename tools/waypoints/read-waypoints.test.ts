import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directory = mkdtempSync(path.join(tmpdir(), "spoorlight-waypoints-"));
afterAll(() => rmSync(directory, { recursive: true }));

function runCommand(content) {
  const filePath = path.join(directory, "MY PINS.GPX");
  writeFileSync(filePath, content);
  const script = require.resolve("./read-waypoints.ts");
  return spawnSync(process.execPath, ["--import", "tsx", script, filePath], { encoding: "utf8" });
}

describe("waypoints:read", () => {
  test("prints only the JSON array to stdout", () => {
    const { status, stdout } = runCommand(
      '<gpx><wpt lat="45.5" lon="-93.25"><name>Gate</name><sym>Truck</sym></wpt><trk/></gpx>',
    );

    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toEqual([{ kind: "vehicle", lat: 45.5, lon: -93.25, note: "Gate" }]);
  });

  test("exits with code 1 and the app's message for an unreadable file", () => {
    expect(runCommand("")).toMatchObject({
      status: 1,
      stdout: "",
      stderr: "This file is empty. Export it again.\n",
    });
  });
});
