import { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { findLayoutProblems } from "./support/layout-audit";

test("damaged preferences are reported, and every waypoint is still there", async ({
  app,
  page,
}) => {
  await app.open({ scenario: "free-limit" });
  await page.addInitScript(() => localStorage.setItem("spoorlight.preferences", "{damaged"));
  await app.reload();
  await expect(app.getText("Some settings were damaged")).toBeVisible();
  await expect(app.getText("10/10")).toBeVisible();
});

test("a database that can't be opened is reported", async ({ app, context, phoneDefaults }) => {
  await app.open();
  // The first page holds the only lock on the file.
  const secondApp = new AppDriver(await context.newPage(), phoneDefaults);
  await secondApp.page.goto("/");
  await expect(secondApp.getText("Can’t open your records")).toBeVisible();
  await secondApp.checkScreen("database-error");
});

test("the layout check finds a small target, an unnamed control and clipped text", async ({
  page,
}) => {
  await page.setContent(`<main class="phone">
    <div role="button" style="width: 64px; height: 44px">Small</div>
    <div role="button" style="width: 64px; height: 64px"></div>
    <div style="width: 20px; overflow: hidden">Clipped</div></main>`);
  expect(await page.evaluate(findLayoutProblems)).toEqual([
    "target of 64 × 44: Small",
    expect.stringContaining("no accessible name"),
    "clipped text: Clipped",
  ]);
});
