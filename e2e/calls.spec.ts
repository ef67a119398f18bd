import { expect, recordRequests, test } from "./support/fixtures";

const AUDIO_URL = /\/calls\/.+\/audio/;
const FREE_CALL = "Whitetail Contact grunt";

test.use({ expectsFailedRequests: true });

function readAudio(page) {
  return page.evaluate(() => {
    const { currentTime = 0, paused = true } = document.querySelector("audio") ?? {};
    return { currentTime, paused };
  });
}

const readPositionSec = async (page) => (await readAudio(page)).currentTime;

async function openCalls(app) {
  await app.open();
  await app.openTab("Calls");
}

async function playFreeCall(app) {
  await app.tap(/^Contact grunt/);
  await app.tap("Play");
  await app.tap("Play out loud");
}

test("acceptance 11, locked call: the Paywall opens and no audio is requested", async ({
  app,
  page,
}) => {
  const audioRequests = recordRequests(page, AUDIO_URL);
  await openCalls(app);
  await app.getButton(/^Contact grunt/).waitFor();
  await app.checkScreen("calls");
  await app.tap("Elk", "tab");
  await app.tap(/^Cow mew/);
  await expect(app.getSheet()).toContainText("This call is part of the Premium library.");
  await app.tap("Close");
  await expect(page.getByTestId("call-player")).toBeHidden();
  expect(audioRequests).toEqual([]);
});

test("nothing plays until Play is pressed and the notice accepted", async ({ app, page }) => {
  const audioRequests = recordRequests(page, AUDIO_URL);
  await openCalls(app);
  await app.tap("Elk", "tab");
  await app.tap(/^Bugle Elk/);
  await expect(app.getText("Synthesised cadence guide")).toBeVisible();
  await app.getControl("slider", "Position").click();
  await app.checkScreen("calls-player");
  await app.tap("Play");
  await expect(app.getText("illegal in some places")).toBeVisible();
  await app.checkScreen("calls-notice");
  await app.tap("Stay quiet");
  expect(audioRequests).toEqual([]);
});

test("playback advances, seeks and loops, and stops on leaving the tab", async ({ app, page }) => {
  await openCalls(app);
  await app.tap(/^Contact grunt/);
  await app.tap("Loop", "switch");
  await app.tap("Play");
  await app.tap("Play out loud");
  await expect.poll(() => readPositionSec(page), { intervals: [50] }).toBeGreaterThan(0.2);
  await app.tap("Pause");
  await app.getControl("slider", "Position").click({ position: { x: 280, y: 32 } });
  const positionsSec = await page.evaluateHandle(() => {
    const positions = [];
    document.addEventListener(
      "timeupdate",
      ({ target }) => positions.push(target.currentTime),
      true,
    );
    return positions;
  });
  await app.tap("Play");
  const hasLooped = (positions) => positions.some((position) => position < positions[0]);
  await page.waitForFunction(hasLooped, positionsSec);
  expect((await positionsSec.jsonValue())[0]).toBeGreaterThan(3);
  expect(await readAudio(page)).toMatchObject({ paused: false });
  await app.openTab("Settings");
  await expect.poll(() => readAudio(page)).toMatchObject({ paused: true });
});

test("a downloaded call plays with the server unreachable", async ({ app, page, context }) => {
  await openCalls(app);
  await app.tap(`Download ${FREE_CALL}`);
  await app.getButton(`Remove download of ${FREE_CALL}`).waitFor();
  await app.reload();
  await context.setOffline(true);
  await app.openTab("Calls");
  await playFreeCall(app);
  await expect.poll(() => readPositionSec(page)).toBeGreaterThan(0.2);
  await app.tap("Elk", "tab");
  await app.tap(/^Bugle Elk/);
  await expect(app.getText("It needs a signal to play")).toBeVisible();
  await app.checkScreen("calls-offline");
});

test("a new version replaces the entry and its downloaded file", async ({ app, page }) => {
  await openCalls(app);
  await app.tap(`Download ${FREE_CALL}`);
  await app.getButton(`Remove download of ${FREE_CALL}`).waitFor();
  await page.route("**/calls/catalog", async (route) => {
    const [first, ...others] = await (await route.fetch()).json();
    await route.fulfill({ json: [{ ...first, title: "Soft grunt", version: 2 }, ...others] });
  });
  await app.openTab("Settings");
  await app.openTab("Calls");
  await expect(app.getButton("Remove download of Whitetail Soft grunt")).toBeVisible();
  const listFiles = async () => (await (await caches.open("clips")).keys()).map(({ url }) => url);
  await expect.poll(() => page.evaluate(listFiles)).toEqual([expect.stringContaining(".v2.mp3")]);
});

test("a download that is cut halfway doesn't count", async ({ app, page }) => {
  await openCalls(app);
  await page.route(AUDIO_URL, async (route) => {
    const body = await (await route.fetch()).body();
    await route.fulfill({ body: body.subarray(0, body.length / 2) });
  });
  await app.tap(`Download ${FREE_CALL}`);
  await expect(app.getText("Download failed")).toBeVisible();
  await expect(app.getButton(`Download ${FREE_CALL}`)).toBeVisible();
});

test("a failed stream shows an error, and Retry plays it", async ({ app, page }) => {
  await openCalls(app);
  await page.route(AUDIO_URL, (route) => route.fulfill({ status: 503 }));
  await playFreeCall(app);
  await expect(app.getText("Couldn’t play this call")).toBeVisible();
  await app.checkScreen("calls-failed");
  await page.unrouteAll();
  await app.tap("Retry");
  await expect.poll(() => readPositionSec(page)).toBeGreaterThan(0.2);
});

test("with no catalog yet, the screen says to connect once", async ({ app }) => {
  await app.open({ phone: { hasSignal: false } });
  await app.openTab("Calls");
  await expect(app.getText("Connect once to load the library.")).toBeVisible();
  await app.checkScreen("calls-empty");
});
