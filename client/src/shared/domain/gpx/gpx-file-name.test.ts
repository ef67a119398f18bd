import { createGpxFileName } from "./gpx-file-name";

test.each([
  ["Waypoints", "spoorlight-waypoints-2026-11-07.gpx"],
  ["Evening, Nov 7 (2)", "spoorlight-evening-nov-7-2-2026-11-07.gpx"],
  ['../a\\b:c*?"<>|\0', "spoorlight-a-b-c-2026-11-07.gpx"],
  ["Élan Лось", "spoorlight-élan-лось-2026-11-07.gpx"],
  ["🦌", "spoorlight-2026-11-07.gpx"],
  ["a".repeat(300), `spoorlight-${"a".repeat(40)}-2026-11-07.gpx`],
])("createGpxFileName converts %j to %s", (title, expected) => {
  expect(createGpxFileName(title, new Date(2026, 10, 7, 23, 55))).toBe(expected);
});
