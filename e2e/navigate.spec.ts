import { expect, test } from "./support/fixtures";

function readArrowDeg(page) {
  return page
    .getByTestId("navigate-arrow")
    .evaluate(({ style }) => Math.round(Number(/rotate\((.+)deg/.exec(style.transform)[1])));
}

test.beforeEach(async ({ app }) => {
  await app.open({ scenario: "sample-hunt", field: { headingDeg: 359 } });
  await app.openList("Waypoints");
  await app.getControl("textbox", "Search waypoints").fill("Truck");
  await app.tap(/^Truck/);
  await app.tap("Navigate");
});

test("the arrow points at the target and turns the short way through north", async ({
  app,
  page,
}) => {
  await expect(app.getText("318° NW")).toBeVisible();
  await app.checkScreen("navigate");
  await expect.poll(async () => ((await readArrowDeg(page)) + 360) % 360).toBe(319);
  const initialDeg = await readArrowDeg(page);
  await app.simulate("field", { headingDeg: 1 });
  await expect.poll(() => readArrowDeg(page)).toBe(initialDeg - 2);
});

test("the distance is live, with the screen awake, until I am within the fix's accuracy", async ({
  app,
}) => {
  await expect(app.getText("411 m")).toBeVisible();
  await app.expectActivity({ wakeLockCount: 1, gpsWatchCount: 1, compassWatchCount: 1 });
  await app.walk(406, 318);
  await expect(app.getText("You’re there")).toBeVisible();
  await app.checkScreen("navigate-arrived");
  await app.tap("Done");
  await app.expectActivity({ wakeLockCount: 0 });
});

test("a poor compass and a lost fix are reported instead of a confident arrow", async ({
  app,
  page,
}) => {
  await app.simulate("field", { compass: "poor" });
  await expect(app.getText("The compass is unsure")).toBeVisible();
  await app.checkScreen("navigate-poor-compass");
  await app.simulate("field", { accuracyM: null });
  await app.simulate("phone", { clockOffsetMs: 11_000 });
  await expect(app.getText("No GPS fix")).toBeVisible();
  await expect(page.getByTestId("navigate-arrow")).toBeHidden();
  await app.checkScreen("navigate-no-fix");
});
