import { rmSync } from "node:fs";
import path from "node:path";
import { CATALOG, CLIP_CONTENT, createCallsDirectory } from "../../../test/calls-fixture";
import { startApi } from "../../../test/test-servers";

const AUDIO_PATH = "/calls/elk-bugle/audio";

let api;
beforeEach(async () => {
  api = await startApi();
});

test("GET /calls/catalog returns the catalog as an array", async () => {
  const response = await api.get("/calls/catalog");

  expect(await response.json()).toEqual(CATALOG);
});

describe("GET /calls/:id/audio", () => {
  test("returns the clip with its length", async () => {
    const response = await api.get(AUDIO_PATH);

    expect(response.headers.get("content-length")).toBe("10");
    expect(await response.text()).toBe(CLIP_CONTENT);
  });

  test.each([
    ["elk-bugle", "audio/mpeg"],
    ["elk-bark", "audio/mp4"],
  ])("serves %s as %s", async (id, contentType) => {
    const { headers } = await api.get(`/calls/${id}/audio`);

    expect(headers.get("content-type")).toBe(contentType);
  });

  test.each([
    ["bytes=0-1", "bytes 0-1/10", "01"],
    ["bytes=7-", "bytes 7-9/10", "789"],
    ["bytes=-2", "bytes 8-9/10", "89"],
  ])("serves the range %s", async (range, expectedRange, expectedContent) => {
    const response = await api.get(AUDIO_PATH, { range });

    expect(response.status).toBe(206);
    expect(response.headers.get("content-range")).toBe(expectedRange);
    expect(await response.text()).toBe(expectedContent);
  });

  test("returns 416 with the clip's length for a range beyond its end", async () => {
    const response = await api.get(AUDIO_PATH, { range: "bytes=10-" });

    expect(response.status).toBe(416);
    expect(response.headers.get("content-range")).toBe("bytes */10");
  });

  test("returns 304 for a matching ETag", async () => {
    const etag = (await api.get(AUDIO_PATH)).headers.get("etag");

    // Without an explicit Cache-Control, fetch adds no-cache to a conditional request.
    const response = await api.get(AUDIO_PATH, {
      "if-none-match": etag,
      "cache-control": "max-age=0",
    });

    expect(response.status).toBe(304);
  });

  test.each(["elk-mew", "catalog.json", "elk-bugle.mp3", "__proto__", "%00", "a".repeat(101)])(
    "returns 404 for the id %s",
    async (id) => {
      expect((await api.get(`/calls/${id}/audio`)).status).toBe(404);
    },
  );

  test("returns 404 for an id that is a path to a clip in another directory", async () => {
    const id = encodeURIComponent(`../${path.basename(createCallsDirectory())}/elk-bugle`);

    expect((await api.get(`/calls/${id}/audio`)).status).toBe(404);
  });

  test("returns 404 for a clip that was deleted after startup", async () => {
    rmSync(path.join(api.config.callsDirectory, "elk-bugle.mp3"));

    expect((await api.get(AUDIO_PATH)).status).toBe(404);
  });
});
