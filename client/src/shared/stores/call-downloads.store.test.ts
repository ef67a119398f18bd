import { CALL, stubClipDownload } from "../../../test/calls";
import { createTestApp, restartApp } from "../../../test/test-app";
import { listCalls } from "../domain/calls/library";

const SECOND_VERSION = { ...CALL, version: 2, title: "Location bugle" };

let app;
const getDownloads = () => app.stores.callDownloads.getState();
const getFileNames = () => [...app.device.clipSizes.keys()];
const getListedCalls = () =>
  listCalls(app.stores.callCatalog.getState().catalog, getDownloads().cachedCalls);

async function syncCatalog(catalog) {
  app.services.backend.fetchCallCatalog = async () => catalog;
  await app.stores.callCatalog.getState().syncCatalog();
}

beforeEach(async () => {
  app = await createTestApp();
  stubClipDownload(app);
  await syncCatalog([CALL]);
  await getDownloads().downloadCall(CALL);
});
afterEach(() => jest.useRealTimers());

test("the catalog and the download survive a restart", async () => {
  app = await restartApp(app);
  await Promise.all([app.stores.callCatalog.getState().load(), getDownloads().load()]);
  expect(app.stores.callCatalog.getState().catalog).toEqual([CALL]);
  expect(getDownloads().cachedCalls).toMatchObject([{ callId: CALL.id, bytes: 1000 }]);
});

test("a new version replaces the entry and its file", async () => {
  await syncCatalog([SECOND_VERSION]);
  expect(getListedCalls()).toEqual([SECOND_VERSION]);
  expect(getFileNames()).toEqual(["elk-bugle.v2.mp3"]);
});

test("the old version stays when the new one arrives cut off", async () => {
  stubClipDownload(app, { byteCount: 500 });
  await syncCatalog([SECOND_VERSION]);
  expect(getListedCalls()).toEqual([CALL]);
  expect(getFileNames()).toEqual(["elk-bugle.v1.mp3"]);
});

test("the new version of a clip that is now locked is not requested", async () => {
  stubClipDownload(app);
  await syncCatalog([{ ...SECOND_VERSION, premium: true }]);
  expect(app.services.clipFiles.downloadFile).not.toHaveBeenCalled();
  expect(getListedCalls()).toMatchObject([{ premium: true }]);
});

test("a download that stalls for 20 s fails", async () => {
  jest.useFakeTimers();
  stubClipDownload(app, { isStalled: true });
  const pendingOutcome = getDownloads().downloadCall(SECOND_VERSION);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await pendingOutcome).toBe("failed");
});

test("a partial file from an interrupted download is removed on load", async () => {
  app.device.clipSizes.set("turkey-yelp.v1.mp3", 12);
  await getDownloads().load();
  expect(getFileNames()).toEqual(["elk-bugle.v1.mp3"]);
});

test("a download whose file is gone no longer counts", async () => {
  app.device.clipSizes.clear();
  await getDownloads().load();
  expect(getDownloads().cachedCalls).toEqual([]);
});
