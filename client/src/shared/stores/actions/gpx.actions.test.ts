import {
  answerPrompt,
  createTestApp,
  dropWaypoint,
  dropWaypoints,
  getSheet,
  getTrails,
  getWaypoints,
  markBloodAt,
} from "../../../../test/test-app";
import { HOME } from "../../../../test/test-services";
import { commitImport, saveGpx, startImport } from "./gpx.actions";
import { startRecovery } from "./recovery.actions";
import { deleteTrail } from "./trail.actions";

let source;
let target;

beforeEach(async () => {
  let bytes;
  const documents = {
    saveFile: async (_fileName, text) => Boolean((bytes = Buffer.from(text))),
    pickFile: async () => ({
      name: "trail.gpx",
      byteCount: bytes.length,
      readBytes: async () => bytes,
    }),
  };
  [source, target] = [await createTestApp({ documents }), await createTestApp({ documents })];
  await dropWaypoint(source, { kind: "stand" });
  await startRecovery(source, await dropWaypoint(source, { kind: "shot" }));
  await markBloodAt(source, HOME);
  await saveGpx(source, getTrails(source)[0]);
});

async function importFile() {
  await startImport(target);
  await commitImport(target, getSheet(target).file, "stand");
}

test("one trail's file holds its points and its shot, and no other waypoint", async () => {
  await importFile();
  expect(getWaypoints(target)).toEqual(getWaypoints(source).slice(1));
  expect(getTrails(target)).toEqual(getTrails(source));
});

test("a second import adds nothing", async () => {
  await importFile();
  await importFile();
  expect(getWaypoints(target)).toHaveLength(2);
});

test("a trail that was deleted without its points comes back with them", async () => {
  await importFile();
  await answerPrompt(
    target.stores.dialog,
    deleteTrail(target, getTrails(target)[0]),
    "keep_points",
  );
  await importFile();
  expect(getWaypoints(target)).toEqual(getWaypoints(source).slice(1));
});

test("a file that would pass the free limit by one adds neither points nor trail", async () => {
  await dropWaypoints(target, 9);
  await answerPrompt(target.stores.paywall, importFile(), null);
  expect([getWaypoints(target).length, getTrails(target).length]).toEqual([9, 0]);
});

test("a file over 20 MB is refused without being read", async () => {
  const readBytes = jest.fn();
  target.services.documents.pickFile = async () => ({
    name: "big.gpx",
    byteCount: 21_000_000,
    readBytes,
  });
  const { message } = await answerPrompt(target.stores.dialog, startImport(target), null);
  expect(message).toContain("over 20 MB");
  expect(readBytes).not.toHaveBeenCalled();
});
