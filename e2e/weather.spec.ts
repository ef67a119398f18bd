import { getCompassPoint } from "@/shared/domain/geo/angles";
import { getBearingDeg } from "@/shared/domain/geo/geodesy";
import { expect, recordRequests, test } from "./support/fixtures";
import { getSourceFeatures } from "./support/map";

const MINUTE_MS = 60_000;

async function openWeather(app, options) {
  await app.open(options);
  await app.openTab("Weather");
  await expect(app.getText(/Updated \d\d:\d\d/)).toBeVisible();
}

async function getConeDirection(page) {
  const ring = (await getSourceFeatures(page, "scent", "scent")).at(-1)?.geometry.coordinates[0];
  if (!ring) return null;
  const [apex, tip] = [ring[0], ring[ring.length >> 1]].map(([lon, lat]) => ({ lat, lon }));
  return getCompassPoint(getBearingDeg(apex, tip));
}

test("acceptance 7, stale weather: a 2 h old snapshot shows offline with its badge", async ({
  app,
}) => {
  await openWeather(app);
  await expect(app.getText("Stale")).toBeHidden();
  await app.simulate("phone", { hasSignal: false, clockOffsetMs: 120 * MINUTE_MS });
  await app.reload();
  await app.openTab("Weather");

  await expect(app.getText("Stale")).toBeVisible();
  await expect(app.getText(/^Wind from/)).toBeVisible();
  await expect(app.getText(/^\d\d:\d\dSunrise$/)).toBeVisible();
  await expect(app.getText(/^\d\d:\d\dSunset$/)).toBeVisible();
  await app.checkScreen("weather-stale");
});

test("acceptance 8, pressure trend: 1016 hPa after 1018 hPa is falling", async ({ app }) => {
  await openWeather(app, { phone: { weather: "calm" } });
  await expect(app.getText("Falling")).toBeHidden();
  await app.checkScreen("weather-calm");
  await app.simulate("phone", { weather: "falling" });
  await app.tap("Refresh");
  await expect(app.getText("1016 hPa")).toBeVisible();
  await expect(app.getText("Falling")).toBeVisible();
});

test("with no snapshot, the sun and the moon still show", async ({ app }) => {
  await app.open({ phone: { hasSignal: false } });
  await app.openTab("Weather");
  await expect(app.getText("No weather yet — connect once to load.")).toBeVisible();
  await expect(app.getText(/Moon · \d+% lit/)).toBeVisible();
  await expect(app.getText(/^\d\d:\d\dSunrise$/)).toBeVisible();
  await app.checkScreen("weather-empty");
});

test("a sign-in page in place of the forecast leaves the last snapshot, marked stale", async ({
  app,
  page,
}) => {
  await openWeather(app);
  await page.route("**/weather?*", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Sign in</h1>" }),
  );
  await app.tap("Refresh");
  await expect(app.getText("Stale")).toBeVisible();
  await expect(app.getText("Wind from NW")).toBeVisible();
});

test("a stand's weather loads with location denied", async ({ app }) => {
  await app.open({ scenario: "sample-hunt", field: { access: "denied" } });
  await app.openTab("Weather");
  await app.checkScreen("weather-no-place");
  await app.tap("Choose a place");
  await app.checkScreen("weather-places");
  await app.tap(/^Creek ladder/);
  await expect(app.getText(/Creek ladder · Updated/)).toBeVisible();
  await expect(app.getText(/Swings to SW around \d\d:00/)).toBeVisible();
  await app.checkScreen("weather");
});

test("ticking every wind ranks a stand first", async ({ app, page }) => {
  await openWeather(app, { scenario: "free-limit" });
  const rows = page.getByTestId("stand-ranking").getByRole("button");
  const secondName = /Oak flat 1|Creek bend 6/.exec(await rows.last().textContent())[0];
  await rows.last().click();
  await app.waitForTapGuard();
  for (const checkbox of await page.getByRole("checkbox").all()) await checkbox.click();
  await app.checkScreen("waypoint-good-winds");
  await app.tap("Close");
  await expect(rows.first()).toContainText(`${secondName}Good wind all sit`);
  await app.checkScreen("weather-stands");
});

test("shooting-hour offsets give a countdown", async ({ app }) => {
  await openWeather(app);
  await app.tap(/^Shooting hours/);
  await app.tap("Start 5 minutes earlier");
  await app.checkScreen("shooting-hours");
  await app.tap("Save");
  await expect(app.getButton(/^Shooting hours/)).toContainText(/(Start|End) in \d+/);
});

test("choosing an hour on the map card swings the scent cone", async ({ app, page }) => {
  await app.openWithMap({ scenario: "sample-hunt" });
  await expect.poll(() => getConeDirection(page)).toBe("SE");
  await app.tap(/^NW \d+ km\/h/);
  await page
    .getByRole("radio", { name: /Wind from SW/ })
    .nth(1)
    .click();
  await expect.poll(() => getConeDirection(page)).toBe("NE");
  await app.checkScreen("map-weather-card");
});

test("the map card refreshes after 30 minutes, and only while it is visible", async ({
  app,
  page,
}) => {
  const requests = recordRequests(page, /\/weather\?/);
  await page.clock.install();
  await app.open({ scenario: "sample-hunt" });
  await expect(page.getByTestId("weather-card")).toContainText("km/h");
  await page.clock.fastForward(28 * MINUTE_MS);
  await app.openTab("Settings");
  await page.clock.fastForward(3 * MINUTE_MS);
  await app.tap("Imperial", "radio");
  expect(requests).toHaveLength(1);
  await app.openTab("Map");
  await expect.poll(() => requests.length).toBe(2);
});
